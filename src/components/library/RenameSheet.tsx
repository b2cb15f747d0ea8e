import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import type { DocumentInfo } from '@/notebook/document';
import { changeDocument } from '@/store/library';
import { NameForm } from './NameForm';

interface RenameProps {
  document: DocumentInfo;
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

export function RenameSheet({ document, onClose }: RenameProps) {
  const { t } = useTranslation();
  return (
    <Sheet holdsTyping title={t('library.renameDocument')} onClose={onClose}>
      <RenameForm document={document} onClose={onClose} />
    </Sheet>
  );
}
