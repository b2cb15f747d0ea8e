import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useSaving } from '@/store/saving';

export function SavingNotice() {
  const { t } = useTranslation();
  const failure = useSaving((saving) => saving.failure);
  if (!failure) return null;
  return <Notice testID="saving-notice" message={t(`data.savingFailed.${failure}`)} />;
}
