import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/dialogs/ConfirmDialog';
import type { ScreenProps } from '@/navigation/routes';
import { KEPT_DAYS } from '@/storage';
import { useLibrary } from '@/store/library';
import { deleteWithUndo } from '@/store/trash';
import { LastVersionButton } from './LastVersionButton';

interface UnreadableActionsProps {
  onDelete: () => void;
}

/** What is left to do with the editor's document when it cannot be read. */
export function UnreadableActions({ onDelete }: UnreadableActionsProps) {
  const { t } = useTranslation();
  const { documentId } = useRoute<ScreenProps<'Editor'>['route']>().params;
  const [isAsking, setAsking] = useState(false);
  const document = useLibrary((library) => library.documents.find(({ id }) => id === documentId));
  if (!document) return null;
  return (
    <>
      <LastVersionButton documentId={documentId} />
      <Button
        look="destructive"
        label={t('library.deleteDocument')}
        testID="unavailable-delete"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('library.deleteQuestion', { name: document.title })}
          message={t('recovery.deleted.question', { days: KEPT_DAYS })}
          confirmLabel={t('library.deleteDocument')}
          onClose={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onDelete();
            void deleteWithUndo(document);
          }}
        />
      )}
    </>
  );
}
