import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Confirmation } from '@/components/common/dialogs/ConfirmDialog';
import { MenuRow } from '@/components/common/MenuRow';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { Folder } from '@/notebook/document/details';
import { deleteFolder, renameFolder } from '@/store/library';
import { showToast } from '@/store/toast';
import { NameForm } from '../NameForm';
import { useFolderNameClash } from './useFolderChoices';

interface FolderActionsProps {
  folder: Folder;
  onClose: () => void;
}

export function FolderActions({ folder: { id, name }, onClose }: FolderActionsProps) {
  const { t } = useTranslation();
  const clashOf = useFolderNameClash(id);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const titles = {
    menu: name,
    rename: t('library.renameFolder'),
    delete: t('library.deleteQuestion', { name }),
  };

  async function remove() {
    onClose();
    if (await deleteFolder(id)) showToast(t('library.folderDeleted', { name }));
  }

  return (
    <Dialog title={titles[step]} holdsTyping={step === 'rename'} onClose={onClose}>
      {step === 'menu' && (
        <View>
          <MenuRow
            icon="pencil-outline"
            label={t('library.renameFolder')}
            testID="folder-rename"
            onPress={() => setStep('rename')}
          />
          <MenuRow
            destructive
            icon="trash-outline"
            label={t('library.deleteFolder')}
            testID="folder-delete"
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && (
        <NameForm
          kind="folder"
          testID="folder"
          current={name}
          clashOf={clashOf}
          save={(typed) => renameFolder(id, typed)}
          onSaved={onClose}
        />
      )}
      {step === 'delete' && (
        <Confirmation
          message={t('library.deleteFolderWarning')}
          confirmLabel={t('library.deleteFolder')}
          onClose={onClose}
          onConfirm={() => void remove()}
        />
      )}
    </Dialog>
  );
}
