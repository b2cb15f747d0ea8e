import { windows } from '@/platform/windows/windows';
import { deviceLibrary } from '@/storage';
import { useLibrary } from '../library';
import { noteChanges } from './history';
import { nameOf } from './messages';

/** Keeps track of writing that is in no backup, until the returned function is called. */
export function watchWriting(): () => void {
  let declared = '[]';
  const stops = [
    useLibrary.subscribe(({ status }) => status === 'ready' && noteChanges()),
    // A backup made in another window cannot reach this one's memory, but can say so.
    deviceLibrary.onChange(() => {
      const titles = deviceLibrary.failedIds.map(nameOf).filter(Boolean);
      if (JSON.stringify(titles) === declared) return;
      declared = JSON.stringify(titles);
      windows.declareUnsaved(titles);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
