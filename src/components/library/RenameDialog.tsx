import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { IdentifiedDetails } from '@/notebook/document/details';
import { changeDocument } from '@/store/library';
import { NameForm } from './NameForm';

interface RenameProps {
  document: IdentifiedDetails;
  onClose: () => void;
}

export function RenameForm({ document, onClose }: RenameProps) {
  return (
    <NameForm
      kind="title"
      testID="rename"
      current={document.title}
      save={(title) => changeDocument(document.id, { title })}
      onSaved={onClose}
    />
  );
}

export function RenameDialog({ document, onClose }: RenameProps) {
  const { t } = useTranslation();
  return (
    <Dialog holdsTyping title={t('library.renameDocument')} onClose={onClose}>
      <RenameForm document={document} onClose={onClose} />
    </Dialog>
  );
}
