import type { DataFiles, ListedFile } from './interfaces';

/** `earlier` is the good copy that stood behind a file that had to be mended. */
export type SetAsideReason = 'damaged' | 'unreadable' | 'newer' | 'earlier';

export interface SetAsideFile extends ListedFile {
  readonly reason: SetAsideReason;
  readonly at: Date;
}

const NAME = /^(damaged|unreadable|newer|earlier)-(\d+)-/;

export type SetAsideFiles = ReturnType<typeof openSetAsideFiles>;

/** Copies of the document that are out of use, and stay until the user deletes them. */
export function openSetAsideFiles(files: DataFiles, now: () => Date) {
  /** Latest first. */
  async function list(): Promise<SetAsideFile[]> {
    const setAside = (await files.list()).flatMap((file) => {
      const [, reason, stamp] = NAME.exec(file.name) ?? [];
      return reason ? [{ ...file, reason: reason as SetAsideReason, at: new Date(Number(stamp)) }] : [];
    });
    return setAside.sort((a, b) => b.at.getTime() - a.at.getTime());
  }

  return {
    list,
    read: (name: string) => files.readBytes(name),
    remove: (name: string) => files.remove(name),

    /** A name that no file has, even if the clock has been put back. */
    async nameFor(name: string, reason: SetAsideReason): Promise<string> {
      const stamps = new Set((await list()).map(({ at }) => at.getTime()));
      let stamp = now().getTime();
      while (stamps.has(stamp)) stamp++;
      return `${reason}-${stamp}-${name}`;
    },
  };
}
