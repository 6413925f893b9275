/** Long work that can pause. It yields how far it has come, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

/** A few milliseconds of work on a phone. */
export const RECORDS_PER_STEP = 250;

const PAINT_EVERY_MS = 100;
const FRAME_MS = 16;

export const wait = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Stops for a frame now and then, so that the screen can paint and take touches. */
export async function runPaced<Result>(
  steps: Steps<Result>,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  let paintedAt = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - paintedAt >= PAINT_EVERY_MS) {
      onProgress(step.value);
      await wait(FRAME_MS);
      paintedAt = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}
