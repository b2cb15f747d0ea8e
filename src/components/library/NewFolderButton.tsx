import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/Dialog';
import { cleanFolderName } from '@/notebook/names';
import { createFolder } from '@/store/library';
import { showToast } from '@/store/toast';
import { NameForm } from './NameForm';

export function NewFolderButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function announce(name: string) {
    setOpen(false);
    showToast(t('library.folderCreated', { name: cleanFolderName(name) }));
  }

  return (
    <>
      <Chip
        icon="folder-outline"
        label={t('library.newFolder')}
        testID="library-new-folder"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog holdsTyping title={t('library.newFolder')} onClose={() => setOpen(false)}>
          <NameForm
            kind="folder"
            testID="folder"
            save={createFolder}
            onSaved={(_id, name) => announce(name)}
          />
        </Dialog>
      )}
    </>
  );
}
