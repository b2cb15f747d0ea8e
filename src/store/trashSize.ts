import { create } from 'zustand';
import { i18n } from '@/i18n';
import { sizeInWords } from '@/i18n/sizeInWords';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { bytesIn, deviceLibrary } from '@/storage';

/** What emptying Recently deleted would free. */
export const useTrashSize = create(() => ({ bytes: 0 }));

const measurements = new TaskQueue();

export const measureTrash = (ids: readonly string[]) =>
  measurements.run(async () =>
    useTrashSize.setState({ bytes: await bytesIn(deviceLibrary, ids).catch(() => 0) }),
  );

/** Follows "Free up space" with how much Recently deleted holds, if anything. */
export function withSpaceHint(message: string, { bytes } = useTrashSize.getState()): string {
  if (bytes === 0) return message;
  return `${message} ${i18n.t('recovery.deleted.space', { size: sizeInWords(bytes) })}`;
}
