import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { sortFolders } from '@/notebook/listing';
import { useLibrary } from '@/store/library';

export interface FolderChoice {
  folderId: string | null;
  /** Stands for `folderId` where null will not do. */
  value: string;
  label: string;
  icon: IconName;
}

export const UNFILED = 'unfiled';

/** Everywhere that a document can be put. */
export function useFolderChoices(): FolderChoice[] {
  const { t } = useTranslation();
  const folders = useLibrary((library) => library.folders);
  return [
    { folderId: null, value: UNFILED, label: t('library.unfiled'), icon: 'file-tray-outline' },
    ...sortFolders(folders).map(({ id, name }): FolderChoice => ({
      folderId: id,
      value: id,
      label: name,
      icon: 'folder-outline',
    })),
  ];
}
