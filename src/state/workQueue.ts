/** Long enough for the change to be painted first. */
export const AFTER_PAINT_MS = 16;

/** Requests that keep coming put the work off for no longer than this. */
export const LONGEST_WAIT_MS = 3000;

/** Runs `work` once requests pause, never twice at once, and once for any number of requests. */
export function createWorkQueue(work: () => Promise<boolean>) {
  let wanted = false;
  let due = false;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<boolean> | undefined;

  async function drain(): Promise<boolean> {
    let succeeded = true;
    try {
      while (due) {
        wanted = due = false;
        if (!(await work())) succeeded = false;
      }
    } finally {
      running = undefined;
    }
    return succeeded;
  }

  /** Starts now. Resolves, once all that was asked for so far is done, to whether it succeeded. */
  function flush(): Promise<boolean> {
    clearTimeout(pause);
    clearTimeout(deadline);
    deadline = undefined;
    due = wanted;
    if (due) running ??= drain();
    return running ?? Promise.resolve(true);
  }

  function request(pauseMs = AFTER_PAINT_MS): void {
    wanted = true;
    clearTimeout(pause);
    pause = setTimeout(flush, pauseMs);
    deadline ??= setTimeout(flush, LONGEST_WAIT_MS);
  }

  return { request, flush };
}
