import { buildTree, NO_RECORDS } from '@/tree';
import { decodeText, type Bytes } from './bytes';
import type { DocumentFile } from './documentFile';
import { encodeDocument } from './format';
import type { DataFiles } from './interfaces';
import type { MendContext, Mended } from './mend';
import type { Notice } from './notices';
import { salvage } from './salvage';
import type { Survey } from './survey';

/** What the user can do about a load that halted, other than try again. Load again after each. */
export interface WaysOut {
  /** A whole older copy or, if there is none, what can be read of the others. */
  readonly rescue: {
    readonly kind: 'older' | 'salvage';
    readonly tasks: number;
    accept(): Promise<void>;
  } | null;
  /** The largest of the copies that could not be opened. */
  readonly rawFile: Bytes | null;
  /** Not offered beside a whole copy. */
  readonly startAfresh: (() => Promise<void>) | null;
}

interface Means {
  readonly files: DataFiles;
  readonly file: DocumentFile;
  readonly context: MendContext;
  readonly report: (notices: readonly Notice[]) => void;
}

const NOTHING: Mended = { records: NO_RECORDS, mends: [] };

const countOf = ({ records }: Mended): number => records.tasks.length + records.lists.length;

export async function findWaysOut(
  { good, bad }: Survey,
  { files, file, context, report }: Means,
): Promise<WaysOut> {
  const read = await Promise.all(bad.map(({ name }) => files.readBytes(name).catch(() => null)));
  const remains = read.filter((bytes): bytes is Bytes => Boolean(bytes?.length));
  const rawFile = remains.slice().sort((a, b) => b.length - a.length)[0] ?? null;

  if (good) {
    const accept = () => file.continueFrom(good.name, bad).then(() => report([{ kind: 'openedOlder' }]));
    return {
      rescue: { kind: 'older', tasks: good.records.tasks.length, accept },
      rawFile,
      startAfresh: null,
    };
  }

  const startFrom =
    ({ records, mends }: Mended, kind: 'salvaged' | 'startedAfresh') =>
    async () => {
      await file.saveInPlaceOf(bad, encodeDocument(buildTree(records)));
      report([{ kind }, ...mends]);
    };
  const most = remains
    .map((bytes) => salvage(decodeText(bytes), context))
    .reduce((best, found) => (countOf(found) > countOf(best) ? found : best), NOTHING);
  const tasks = most.records.tasks.length;
  return {
    rescue: most === NOTHING ? null : { kind: 'salvage', tasks, accept: startFrom(most, 'salvaged') },
    rawFile,
    startAfresh: startFrom(NOTHING, 'startedAfresh'),
  };
}
