import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { acknowledgeDamage, useLibrary } from '@/store/library';

interface DamageNoticeProps {
  documentId: string;
}

export function DamageNotice({ documentId }: DamageNoticeProps) {
  const { t } = useTranslation();
  const damaged = useLibrary((library) => library.damagedIds.includes(documentId));
  if (!damaged) return null;
  return (
    <Notice
      testID="damage-notice"
      message={t('data.damaged')}
      action={
        <IconButton
          icon="close"
          label={t('common.close')}
          testID="damage-dismiss"
          onPress={() => void acknowledgeDamage(documentId)}
        />
      }
    />
  );
}
