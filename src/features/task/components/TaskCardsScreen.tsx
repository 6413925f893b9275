import {
  Banner,
  EmptyState,
  LargeTitle,
  NavBar,
  Screen,
  SKETCHES,
  Txt,
  useScrolledPastTitle,
} from '@/components';
import type { ComponentProps, ReactNode } from 'react';
import { TaskCards } from './TaskCards';

interface Props extends Pick<ComponentProps<typeof TaskCards>, 'items' | 'slotsFor' | 'onOpen'> {
  title: string;
  subtitle: string;
  color: string;
  empty: { title: string; message: string };
  action?: ReactNode;
}

/** A titled view across all lists, which a row leaves when it is ticked or unticked. */
export function TaskCardsScreen({ title, subtitle, color, empty, action, ...cards }: Props) {
  const hasItems = cards.items.length > 0;
  const [scrolled, onScroll] = useScrolledPastTitle(hasItems);
  const header = (
    <LargeTitle title={title}>
      <Txt variant="label" tone="inkSoft">
        {subtitle}
      </Txt>
    </LargeTitle>
  );
  return (
    <Screen backdrop={<Banner color={color} scrolled={scrolled} />}>
      <NavBar title={title} scrolled={scrolled}>
        {hasItems && action}
      </NavBar>
      {hasItems ? (
        <TaskCards ListHeaderComponent={header} onScroll={onScroll} {...cards} />
      ) : (
        <>
          {header}
          <EmptyState color={color} sketch={SKETCHES.finished} {...empty} />
        </>
      )}
    </Screen>
  );
}
