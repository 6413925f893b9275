/** Long enough for the change to be painted first. */
export const AFTER_PAINT_MS = 16;

/** Runs `work` soon after each request, never twice at once, and once for any number of requests. */
export function createWorkQueue(work: () => Promise<boolean>) {
  let wanted = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<boolean> | undefined;

  async function drain(): Promise<boolean> {
    let succeeded = true;
    try {
      while (wanted) {
        wanted = false;
        if (!(await work())) succeeded = false;
      }
    } finally {
      running = undefined;
    }
    return succeeded;
  }

  /** Starts now. Resolves, once nothing is waiting, to whether every run succeeded. */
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
