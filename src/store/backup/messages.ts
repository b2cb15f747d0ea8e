import { i18n } from '@/i18n';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { isPickerBusy } from '@/platform/sharing/isPickerBusy';
import { deviceLibrary, StorageError } from '@/storage';
import { withSpaceHint } from '../trashSize';

const MOST_NAMES = 200;

/** Empty for a deleted item. */
export function nameOf(id: string): string {
  const details = deviceLibrary.entries.get(id)?.details;
  if (details?.kind === 'document') return details.title;
  return details?.kind === 'folder' ? details.name : '';
}

type Trouble = 'leftOut' | 'damaged' | 'unsavedElsewhere' | 'partial' | 'missing' | 'wholeHere';

/** A sentence that names the documents in some trouble, or none if there are none. */
export function naming(trouble: Trouble, titles: readonly string[]): string[] {
  const count = titles.length;
  const names = titles.slice(0, MOST_NAMES).map((name) => i18n.t('data.quoted', { name }));
  if (count > MOST_NAMES) names.push(i18n.t('data.andMore', { count: count - MOST_NAMES }));
  return count > 0 ? [i18n.t(`data.naming.${trouble}`, { count, names: names.join(', ') })] : [];
}

export function whatToDo(error: unknown, action: 'backUp' | 'read' | 'send' | 'restore'): string {
  return isOutOfSpace(error)
    ? withSpaceHint(i18n.t(`data.full.${action}`))
    : i18n.t(`data.failed.${action}`);
}

export function explain(error: unknown, action: 'backUp' | 'read' | 'send'): string {
  if (isPickerBusy(error)) return i18n.t('data.pickerBusy');
  if (error instanceof StorageError) return i18n.t(`data.errors.${error.reason}`);
  return whatToDo(error, action);
}
