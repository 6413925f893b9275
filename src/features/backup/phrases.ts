import { FREQUENCIES, MAX_INTERVAL } from '@/calendar';
import { excerpt, t } from '@/i18n';
import { OutOfSpace, type Mend } from '@/storage';
import { isBlank, LIMITS, MEGABYTE, oneLine, type Tree } from '@/tree';
import type { BackupField, Culprit, Problem } from './file/format';
import type strings from './locales/en.json';

export interface Explanation {
  readonly title: string;
  readonly cause: string;
}

const EXPECTED: Record<BackupField, keyof typeof strings.expected> = {
  version: 'version',
  exportedAt: 'moment',
  lists: 'records',
  tasks: 'records',
  repeats: 'records',
  id: 'id',
  listId: 'id',
  parentId: 'id',
  repeatId: 'id',
  position: 'number',
  name: 'name',
  color: 'color',
  title: 'title',
  notes: 'notes',
  done: 'flag',
  collapsed: 'flag',
  weekOfMonth: 'weekOfMonth',
  movedFrom: 'day',
  dueDate: 'day',
  dueTime: 'time',
  doneAt: 'moment',
  reminderAt: 'moment',
  createdAt: 'moment',
  updatedAt: 'moment',
  freq: 'freq',
  interval: 'interval',
  weekdays: 'weekdays',
  anchorDay: 'anchorDay',
  anchorMonth: 'anchorMonth',
};

const BOUNDS = {
  ...LIMITS,
  interval: MAX_INTERVAL,
  frequencies: FREQUENCIES.join(', '),
};

/** "48 tasks in 4 lists". */
export const describeSize = ({ tasks, lists }: Tree): string =>
  t('backup.size', { count: lists.size, tasks: t('common.tasks', { count: tasks.size }) });

function describeCulprit(culprit: Culprit | null): string {
  if (!culprit) return t('backup.culprit.file');
  const record = t(`backup.culprit.${culprit.section}`, { place: culprit.index + 1 });
  // Cut first: a refused title can be as long as the file.
  const label = oneLine(culprit.label?.slice(0, LIMITS.title) ?? '');
  return isBlank(label) ? record : t('backup.culprit.labelled', { record, label: excerpt(label) });
}

function describeCause(problem: Problem): string {
  switch (problem.fault) {
    case 'empty':
    case 'notJson':
    case 'garbled':
    case 'otherFormat':
    case 'nothingLeft':
      return t(`backup.cause.${problem.fault}`);
    case 'syntax':
      return t('backup.cause.syntax', { ...problem, reason: t(`backup.syntax.${problem.reason}`) });
    case 'newer':
      return t('backup.cause.newer', { version: problem.version });
    case 'tooLarge':
      // Rounded up, so that a file just over the limit does not seem to be within it.
      return t('backup.cause.tooLarge', { ...BOUNDS, size: Math.ceil((10 * problem.bytes) / MEGABYTE) / 10 });
    case 'tooManyTasks':
      return t('backup.cause.tooManyTasks', { ...BOUNDS, found: problem.count });
    case 'missingField':
    case 'badField':
      return t(`backup.cause.${problem.fault}`, {
        culprit: describeCulprit(problem.culprit),
        field: problem.field,
        expected: t(`backup.expected.${EXPECTED[problem.field]}`, BOUNDS),
      });
    default:
      return t(`backup.cause.${problem.fault}`, { culprit: describeCulprit(problem.culprit) });
  }
}

export const explainProblem = (problem: Problem): Explanation => ({
  title: t('backup.invalid'),
  cause: describeCause(problem),
});

export const describeMend = ({ kind, count, id }: Mend, tree: Tree): string => {
  const title = tree.tasks.get(id)?.task.title;
  const task =
    title === undefined ? t('backup.mend.aTask') : t('backup.mend.task', { title: excerpt(title) });
  return t(`backup.mend.${kind}`, { count, task });
};

const LONGEST_REPORT = 110;

/** Why the device would not write or share a file. */
export function explainFailure(error: unknown): string {
  if (error instanceof OutOfSpace) return t('backup.failure.outOfSpace');
  // Expo wraps the system's own words, and puts them last.
  const report = error instanceof Error ? oneLine(error.message.split('Caused by:').at(-1)!) : '';
  return report
    ? t('backup.failure.reported', { report: excerpt(report, LONGEST_REPORT) })
    : t('backup.failure.unexplained');
}
