import { create } from 'zustand';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { SyncEngine, type RunningStatus } from '@/sync/engine';
import { localSyncStore } from '@/sync/localSyncStore';
import { deviceLibrary } from '@/storage';
import { backgroundSlices } from '@/platform/scheduling/timeSlices';
import { loadLibrary, useLibrary } from './library';
import { useSettings } from './settings';

type SyncStatus = 'off' | RunningStatus;

const useEngineStatus = create<RunningStatus>(() => 'syncing');
const showStatus = (status: RunningStatus) => useEngineStatus.setState(status, true);

export function useSyncStatus(): SyncStatus {
  const status = useEngineStatus();
  return useSettings((settings) => settings.syncEnabled) ? status : 'off';
}

const switching = new TaskQueue();
let engine: SyncEngine | null = null;

/** Starts or stops the engine to match the setting, and resolves when it has. */
export function matchSyncSetting(): Promise<void> {
  const isWanted = () => useSettings.getState().syncEnabled;
  const stopping = isWanted() ? null : engine?.stop();
  if (stopping) engine = null;
  return switching.run(async () => {
    await stopping;
    if (engine) return;
    showStatus('syncing');
    if (isWanted()) await loadLibrary();
    // A library that could not be listed would look as if it had nothing to send.
    if (!isWanted() || useLibrary.getState().status !== 'ready') return;
    engine = new SyncEngine({
      library: deviceLibrary,
      store: localSyncStore,
      pause: backgroundSlices(),
      onStatus: showStatus,
    });
  });
}

/** Follows the setting until the returned function is called. */
export function followSyncSetting(): () => void {
  void matchSyncSetting();
  const stops = [
    useSettings.subscribe((now, was) => now.syncEnabled !== was.syncEnabled && matchSyncSetting()),
    useLibrary.subscribe(
      (now, was) => now.status === 'ready' && was.status !== 'ready' && matchSyncSetting(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
