import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { i18n } from '@/i18n';
import type { DocumentInfo } from '@/notebook/document/details';
import { deleteForGood, deviceLibrary, restoreDocument } from '@/storage';
import { deleteDocument, succeeds, useLibrary } from './library';
import { showToast } from './toast';

type Named = Pick<DocumentInfo, 'id' | 'title' | 'folderId'>;

export async function restoreDeleted({ id, title, folderId }: Named): Promise<void> {
  if (!(await succeeds(() => restoreDocument(deviceLibrary, id)))) return;
  const place = useLibrary.getState().folders.find((folder) => folder.id === folderId);
  const folder = place?.name ?? i18n.t('library.unfiled');
  showToast(i18n.t('recovery.deleted.restored', { name: title, folder }));
}

export async function deleteWithUndo(document: Named): Promise<void> {
  if (!(await deleteDocument(document.id))) return;
  const undo = { label: i18n.t('recovery.undo'), run: () => restoreDeleted(document) };
  showToast(i18n.t('library.deleted', { name: document.title }), undo);
  await impactAsync(ImpactFeedbackStyle.Light);
}

/** One that cannot be deleted is told of, and does not hold up the rest. */
export async function deleteAllForGood(ids: readonly string[]): Promise<void> {
  if (await succeeds(() => deleteForGood(deviceLibrary, ids)))
    showToast(i18n.t('recovery.deleted.goneForGood'));
}
