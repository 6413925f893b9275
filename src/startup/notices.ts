import type { TaskStore } from '@/state';
import { FILE_NOTICES, MENDS, type Notice, type SmallRecord } from '@/storage';
import * as v from 'valibot';

const NOTICE = v.union([
  v.object({ kind: v.picklist(FILE_NOTICES) }),
  v.object({ kind: v.picklist(MENDS), count: v.number(), id: v.string() }),
]);

/** What recovery has to tell the user. It outlasts a restart, until it is dismissed. */
export const NOTICES: SmallRecord<{ unread: readonly Notice[] }> = {
  key: 'notices',
  schema: v.object({ unread: v.array(NOTICE) }),
  initial: { unread: [] },
};

const topicOf = (notice: Notice) => ('count' in notice ? notice.kind : 'file');

/** Each takes the place of an older one on the same topic. */
export function addNotices(store: TaskStore, notices: readonly Notice[]): void {
  const topics = notices.map(topicOf);
  store.record(NOTICES).setState(({ unread }) => ({
    unread: notices.concat(unread.filter((older) => !topics.includes(topicOf(older)))),
  }));
}
