/** Long enough for the change to be painted first. */
export const AFTER_PAINT_MS = 16;

/** Runs `save` soon after each request, never twice at once, and once for any number of requests. */
export function createSaveQueue(save: () => Promise<boolean>) {
  let wanted = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<boolean> | undefined;

  async function drain(): Promise<boolean> {
    let saved = true;
    while (wanted) {
      wanted = false;
      if (!(await save())) saved = false;
    }
    running = undefined;
    return saved;
  }

  /** Saves now. Resolves, once nothing is waiting, to whether every save succeeded. */
  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    if (wanted) running ??= drain();
    return running ?? Promise.resolve(true);
  }

  function request(): void {
    wanted = true;
    timer ??= setTimeout(flush, AFTER_PAINT_MS);
  }

  return { request, flush };
}
