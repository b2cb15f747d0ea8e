import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { cleanFolderName } from '@/notebook/names';
import { createFolder } from '@/store/library';
import { showToast } from '@/store/toast';
import { NameForm } from '../NameForm';
import { useFolderNameClash } from './useFolderChoices';

/** The header's width, at the usual text size, that holds both its title and this button's name. */
const WIDTH_FOR_NAME = 350;

export function NewFolderButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const clashOf = useFolderNameClash();
  const { width, fontScale } = useWindowDimensions();
  const button = {
    icon: 'folder-outline',
    label: t('library.newFolder'),
    testID: 'library-new-folder',
    onPress: () => setOpen(true),
  } as const;

  function announce(name: string) {
    setOpen(false);
    showToast(t('library.folderCreated', { name: cleanFolderName(name) }));
  }

  return (
    <>
      {width / fontScale >= WIDTH_FOR_NAME ? (
        <Chip {...button} />
      ) : (
        <IconButton outlined {...button} />
      )}
      {open && (
        <Dialog holdsTyping title={t('library.newFolder')} onClose={() => setOpen(false)}>
          <NameForm
            kind="folder"
            testID="folder"
            clashOf={clashOf}
            save={createFolder}
            onSaved={(_id, name) => announce(name)}
          />
        </Dialog>
      )}
    </>
  );
}
