import {
  Banner,
  EmptyState,
  LargeTitle,
  NavBar,
  Screen,
  SKETCHES,
  Txt,
  useScrolledPastTitle,
  type VirtualListProps,
} from '@/components';
import type { ReactNode } from 'react';

/** What the screen gives its list. */
export type TitledList = Pick<VirtualListProps<unknown>, 'ListHeaderComponent' | 'onOffset'>;

interface Props {
  title: string;
  subtitle: string;
  color: string;
  hasItems: boolean;
  empty: { title: string; message: string };
  action?: ReactNode;
  children: (list: TitledList) => ReactNode;
}

/** A titled view across all lists, which a row leaves when it is ticked or unticked. */
export function TaskCardsScreen({ title, subtitle, color, hasItems, empty, action, children }: Props) {
  const [scrolled, onOffset] = useScrolledPastTitle(hasItems);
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
        children({ ListHeaderComponent: header, onOffset })
      ) : (
        <>
          {header}
          <EmptyState color={color} sketch={SKETCHES.finished} {...empty} />
        </>
      )}
    </Screen>
  );
}
