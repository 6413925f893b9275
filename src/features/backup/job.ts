import { create } from 'zustand';
import { runPaced, wait, type Steps } from './steps';

export type Job = 'exporting' | 'checking' | 'importing';

interface JobState {
  readonly job: Job | null;
  /** From 0 to 1, once the job has run long enough to report it. */
  readonly progress: number | null;
}

/** Long enough for the row to show that it is busy before the work holds the thread. */
const FIRST_PAINT_MS = 32;

export const useJob = create<JobState>(() => ({ job: null, progress: null }));

/** One job at a time: while one runs, a request for another is dropped. */
export async function runJob(job: Job, work: () => Promise<void>): Promise<void> {
  if (useJob.getState().job) return;
  useJob.setState({ job });
  try {
    await wait(FIRST_PAINT_MS);
    await work();
  } finally {
    useJob.setState(useJob.getInitialState());
  }
}

export const withProgress = <Result>(steps: Steps<Result>): Promise<Result> =>
  runPaced(steps, (progress) => useJob.setState({ progress }));
