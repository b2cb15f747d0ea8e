import { create } from 'zustand';
import { backgroundSlices } from '@/platform/scheduling/timeSlices';
import { deviceLibrary, forgetUnfinishedRestore, type Progress } from '@/storage';
import { showLibrary } from '../library';

type Task = 'backUp' | 'restore' | 'erase';

export interface Outcome {
  message: string;
  failed: boolean;
  /** Of a restore that stopped. It is shown, also after a restart, until it is dismissed. */
  unfinished?: boolean;
}

interface DataState {
  /** What is under way. It goes on if the writer leaves Settings. */
  job: { task: Task; percent: number } | null;
  outcome: Outcome | null;
  /** Settings shows the job and its outcome while it is open, and the Library otherwise. */
  settingsShown: boolean;
}

export const useDataJob = create<DataState>(() => ({
  job: null,
  outcome: null,
  settingsShown: false,
}));

export const done = (message: string): Outcome => ({ message, failed: false });
export const failed = (message: string): Outcome => ({ message, failed: true });

/** Waiting for a picker is no job, so one that never answers blocks nothing. */
export function startJob(task: Task): Progress {
  const report = (share: number) => {
    const job = { task, percent: Math.round(share * 100) };
    const shown = useDataJob.getState().job;
    if (shown?.task !== task || shown.percent !== job.percent) useDataJob.setState({ job });
  };
  report(0);
  return { report, pause: backgroundSlices() };
}

export const endJob = () => useDataJob.setState({ job: null });

/** Runs `work` unless a job is under way, and shows its outcome. Null stands for canceling. */
export async function showOutcomeOf(work: () => Promise<Outcome | null>): Promise<void> {
  const { job, outcome: before } = useDataJob.getState();
  if (job) return;
  useDataJob.setState({ outcome: null });
  const outcome = (await work()) ?? (before?.unfinished ? before : null);
  showLibrary();
  useDataJob.setState({ job: null, outcome });
}

export function dismissOutcome(): void {
  if (useDataJob.getState().outcome?.unfinished)
    forgetUnfinishedRestore(deviceLibrary).catch(() => {});
  useDataJob.setState({ outcome: null });
}

/** Call the returned function on leaving. An outcome has then been seen, and goes. */
export function whileSettingsShown(): () => void {
  useDataJob.setState({ settingsShown: true });
  return () =>
    useDataJob.setState(({ outcome }) => ({
      settingsShown: false,
      outcome: outcome?.unfinished ? outcome : null,
    }));
}
