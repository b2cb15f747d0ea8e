import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';

interface DeletedButtonProps {
  onPress: () => void;
}

export function DeletedButton({ onPress }: DeletedButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      outlined
      icon="trash-outline"
      label={t('recovery.deleted.title')}
      testID="library-deleted"
      onPress={onPress}
    />
  );
}
