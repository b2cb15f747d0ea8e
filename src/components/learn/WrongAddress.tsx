import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

interface WrongAddressProps {
  message: string;
  onToShelves: () => void;
}

export function WrongAddress({ message, onToShelves }: WrongAddressProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="book-outline" message={message}>
      <Button
        look="primary"
        label={t('learn.seeShelves')}
        testID="chapter-to-shelves"
        onPress={onToShelves}
      />
    </EmptyState>
  );
}
