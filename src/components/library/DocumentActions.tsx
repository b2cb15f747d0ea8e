import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Confirmation } from '@/components/common/dialogs/ConfirmDialog';
import { Label } from '@/components/common/Label';
import { MenuRow } from '@/components/common/MenuRow';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { DocumentInfo } from '@/notebook/document/details';
import { KEPT_DAYS } from '@/storage';
import { sendEditableCopy } from '@/store/backup';
import { changeDocument, duplicateDocument } from '@/store/library';
import { showToast } from '@/store/toast';
import { deleteWithUndo } from '@/store/trash';
import { RenameForm } from './RenameDialog';
import { useFolderChoices, type FolderChoice } from './folders/useFolderChoices';

interface DocumentActionsProps {
  document: DocumentInfo;
  onShowVersions: (documentId: string) => void;
  onClose: () => void;
}

/** Every step is in one sheet, since iOS may refuse to present one while another is leaving. */
export function DocumentActions({ document, onShowVersions, onClose }: DocumentActionsProps) {
  const { t } = useTranslation();
  const choices = useFolderChoices();
  const [step, setStep] = useState<'menu' | 'rename' | 'move' | 'delete'>('menu');
  const [sending, setSending] = useState(false);
  const titles = {
    menu: document.title,
    rename: t('library.renameDocument'),
    move: t('library.move'),
    delete: t('library.deleteQuestion', { name: document.title }),
  };

  async function move({ folderId, label }: FolderChoice) {
    onClose();
    if (folderId === document.folderId) return;
    if (await changeDocument(document.id, { folderId })) {
      showToast(t('library.moved', { name: label }));
    }
  }

  async function duplicate() {
    onClose();
    const copy = await duplicateDocument(document.id);
    if (copy) showToast(t('library.duplicated', { name: copy.title }));
  }

  function send() {
    onClose();
    void sendEditableCopy(document.id);
  }

  function remove() {
    onClose();
    void deleteWithUndo(document);
  }

  return (
    <Dialog
      title={titles[step]}
      holdsTyping={step === 'rename'}
      makeWayFor={sending ? send : undefined}
      onClose={onClose}
    >
      {step === 'menu' && (
        <View>
          <MenuRow
            icon="pencil-outline"
            label={t('library.rename')}
            testID="document-rename"
            onPress={() => setStep('rename')}
          />
          <MenuRow
            icon="folder-outline"
            label={t('library.move')}
            testID="document-move"
            onPress={() => setStep('move')}
          />
          <MenuRow
            icon="copy-outline"
            label={t('library.duplicate')}
            testID="document-duplicate"
            onPress={() => void duplicate()}
          />
          <MenuRow
            icon="paper-plane-outline"
            label={t('data.sendCopy')}
            testID="document-send"
            onPress={() => setSending(true)}
          />
          <MenuRow
            icon="time-outline"
            label={t('recovery.versions.title')}
            testID="document-versions"
            onPress={() => {
              onClose();
              onShowVersions(document.id);
            }}
          />
          <MenuRow
            destructive
            icon="trash-outline"
            label={t('library.deleteDocument')}
            testID="document-delete"
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && <RenameForm document={document} onClose={onClose} />}
      {step === 'move' && (
        <View role="radiogroup" aria-label={t('library.folders')}>
          {choices.map((choice) => (
            <MenuRow
              key={choice.value}
              role="radio"
              icon={choice.icon}
              label={choice.label}
              testID="move-target"
              ticked={choice.folderId === document.folderId}
              onPress={() => void move(choice)}
            />
          ))}
        </View>
      )}
      {step === 'move' && choices.length === 1 && (
        <Label variant="small" color="quietText">
          {t('library.noFolders')}
        </Label>
      )}
      {step === 'delete' && (
        <Confirmation
          message={t('recovery.deleted.question', { days: KEPT_DAYS })}
          confirmLabel={t('library.deleteDocument')}
          onClose={onClose}
          onConfirm={remove}
        />
      )}
    </Dialog>
  );
}
