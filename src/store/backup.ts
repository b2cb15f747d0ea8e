import { create } from 'zustand';
import { i18n } from '@/i18n';
import { saveFile } from '@/platform/sharing/saveFile';
import { windows } from '@/platform/windows/windows';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { pickFile } from '@/platform/sharing/pickFile';
import {
  backupOf,
  checkBackup,
  deviceLibrary,
  restore,
  scan,
  StorageError,
  type Progress,
  type Restored,
} from '@/storage';
import { backgroundSlices } from '@/platform/scheduling/timeSlices';
import { loadLibrary, showLibrary } from './library';
import { clearPersistedStores } from './persistedStore';
import { useSettings } from './settings';
import { matchSyncSetting } from './sync';

type Task = 'backUp' | 'check' | 'restore' | 'erase';

interface Outcome {
  message: string;
  failed: boolean;
}

interface DataState {
  /** What is under way. It goes on if the writer leaves Settings. */
  job: { task: Task; percent: number } | null;
  outcome: Outcome | null;
}

export const useDataJob = create<DataState>(() => ({ job: null, outcome: null }));

const done = (message: string): Outcome => ({ message, failed: false });
const failed = (message: string): Outcome => ({ message, failed: true });

function progressOf(task: Task): Progress {
  const report = (share: number) => {
    const job = { task, percent: Math.round(share * 100) };
    const shown = useDataJob.getState().job;
    if (shown?.task !== task || shown.percent !== job.percent) useDataJob.setState({ job });
  };
  report(0);
  return { report, pause: backgroundSlices() };
}

function explain(error: unknown, task: Task): string {
  if (isOutOfSpace(error))
    return i18n.t(task === 'restore' ? 'data.full.restore' : 'data.full.backUp');
  if (error instanceof StorageError && task === 'erase') return i18n.t('data.eraseElsewhere');
  if (error instanceof StorageError && task !== 'restore')
    return i18n.t(`data.errors.${error.reason}`);
  return i18n.t(`data.failed.${task}`);
}

async function run(task: Task, work: (progress: Progress) => Promise<Outcome | null>) {
  if (useDataJob.getState().job) return;
  useDataJob.setState({ outcome: null });
  const outcome = await work(progressOf(task)).catch((error: unknown) =>
    failed(explain(error, useDataJob.getState().job?.task ?? task)),
  );
  showLibrary();
  useDataJob.setState({ job: null, outcome });
}

/** Local, like the dates that the writer sees. */
function today(): string {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export const backUp = () =>
  run('backUp', async (progress) => {
    await loadLibrary();
    // Another window may have added to it, and a failed load must not pass for an empty library.
    await scan(deviceLibrary);
    let count = 0;
    const result = await saveFile({
      name: `Essay Notebook ${today()}.essaybackup`,
      mimeType: 'application/octet-stream',
      chunks: backupOf(deviceLibrary, progress, () => count++),
    });
    if (result === 'cancelled') return null;
    return count > 0 ? failed(i18n.t('data.leftOut', { count })) : done(i18n.t('data.backedUp'));
  });

function describe(restored: Restored): string {
  const sentences = (['documents', 'folders', 'copies'] as const)
    .filter((kind) => restored[kind] > 0)
    .map((kind) => i18n.t(`data.restored.${kind}`, { count: restored[kind] }));
  return sentences.join(' ') || i18n.t('data.restored.nothing');
}

export const restoreBackup = () =>
  run('check', (progress) =>
    pickFile(async (file) => {
      await loadLibrary();
      await checkBackup(file, progress);
      return done(describe(await restore(deviceLibrary, file, progressOf('restore'))));
    }),
  );

/** Erases this device alone. Sync stops first, so that nothing is deleted from a cloud or returns. */
export const eraseEverything = () =>
  run('erase', async () => {
    const { syncEnabled } = useSettings.getState();
    useSettings.setState({ syncEnabled: false });
    await matchSyncSetting();
    await loadLibrary();
    await deviceLibrary.erase().catch(async (error: unknown) => {
      await scan(deviceLibrary);
      useSettings.setState({ syncEnabled });
      throw error;
    });
    await clearPersistedStores();
    return done(i18n.t('data.erased'));
  });

export const requestPersistence = () => windows.requestPersistence();

export async function bytesStored(): Promise<number> {
  return (await deviceLibrary.files.list()).reduce((sum, { size }) => sum + size, 0);
}
