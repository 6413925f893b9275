import { addDays } from '@/calendar';
import { rowLook, ROWS_ON_A_SCREEN, Sheet, Snackbar, TaskCard, TreeRow, useTreeMetrics } from '@/components';
import { ListScreen } from '@/features/outline';
import { SearchScreen } from '@/features/search';
import { TaskSheet } from '@/features/task';
import { TodayScreen } from '@/features/today';
import { formatDue } from '@/i18n';
import { useTaskStore, useToday } from '@/state';
import { encodeAhead } from '@/storage';
import { useTheme } from '@/theme';
import { listsInOrder, visibleRows, type ListNode } from '@/tree';
import { Fragment, useEffect, useState } from 'react';
import { Rehearsal } from './Rehearsal';

const AFTER_FIRST_SCREEN_MS = 400;

const ignore = () => {};

const CARD = { first: true, last: true, trail: '', fontScale: 1, onToggle: ignore, onOpen: ignore };

type Props = { home: ListNode };

// A list draws no rows until it has been laid out, which a rehearsal never is.
function FirstRows({ home: { list, children } }: Props) {
  const setting = { ...useTreeMetrics(), color: useTheme().shade(list.color), today: useToday() };
  return visibleRows(children, undefined, { limit: ROWS_ON_A_SCREEN }).map((row) => {
    const look = rowLook(row, setting.lastColumn);
    return (
      <Fragment key={row.index}>
        <TreeRow look={look} setting={setting} />
        <TaskCard {...look} {...CARD} list={list} today={setting.today} />
      </Fragment>
    );
  });
}

// Its date wakes the formatters.
function DatedMessage() {
  const today = useToday();
  return <Snackbar message={formatDue(addDays(today, 2), '09:00', today)} duration={0} onExpire={ignore} />;
}

// Components, so that no screen's code is loaded before its turn.
const SCENES = [
  ({ home }: Props) => <ListScreen route={{ params: { listId: home.list.id } }} />,
  FirstRows,
  () => <TodayScreen />,
  ({ home }: Props) => (
    <Sheet open page={{ key: 0, content: <TaskSheet id={home.children[0]!.task.id} /> }} />
  ),
  DatedMessage,
  () => <SearchScreen />,
];

/** Does, while Lists home is being read, what the next screen and the first add and save would wait for. */
export function WorkAhead() {
  const store = useTaskStore();
  useEffect(() => {
    const timer = setTimeout(() => {
      store.measureAhead();
      encodeAhead(store.getState().tree);
    }, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [store]);

  const [home] = useState(() =>
    listsInOrder(store.getState().tree).find(({ children }) => children.length > 0),
  );
  return (
    home && (
      <Rehearsal
        scenes={SCENES.map((Scene, index) => (
          <Scene key={index} home={home} />
        ))}
      />
    )
  );
}
