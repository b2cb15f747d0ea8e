import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import type { Folder } from '@/notebook/document/details';
import { sortFolders, withDistinctNames } from '@/notebook/listing';
import { nameKey } from '@/notebook/names';
import { useLibrary } from '@/store/library';

export interface FolderChoice {
  folderId: string | null;
  /** Stands for `folderId` where null will not do. */
  value: string;
  label: string;
  icon: IconName;
}

export const UNFILED = 'unfiled';

/** These stand beside the folders in the strip. */
const RESERVED_NAMES = ['library.all', 'library.unfiled'] as const;

/** The folders as they are shown: in order, and no two named alike. */
export function useFolders(): Folder[] {
  const { t } = useTranslation();
  const folders = useLibrary((library) => library.folders);
  return useMemo(() => {
    const reserved = RESERVED_NAMES.map((key) => t(key));
    return sortFolders(withDistinctNames(folders, reserved));
  }, [folders, t]);
}

/** Gives a function that says why a new folder, or the one with `ownId`, cannot take a name. */
export function useFolderNameClash(ownId?: string) {
  const { t } = useTranslation();
  const others = useFolders().filter(({ id }) => id !== ownId);
  const taken = [...RESERVED_NAMES.map((key) => t(key)), ...others.map(({ name }) => name)];
  return (typed: string) => {
    const name = taken.find((other) => nameKey(other) === nameKey(typed));
    return name === undefined ? undefined : t('library.nameTaken', { name });
  };
}

/** Everywhere that a document can be put. */
export function useFolderChoices(): FolderChoice[] {
  const { t } = useTranslation();
  return [
    { folderId: null, value: UNFILED, label: t('library.unfiled'), icon: 'file-tray-outline' },
    ...useFolders().map(({ id, name }): FolderChoice => ({
      folderId: id,
      value: id,
      label: name,
      icon: 'folder-outline',
    })),
  ];
}
