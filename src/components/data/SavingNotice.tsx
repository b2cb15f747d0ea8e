import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useLibrary } from '@/store/library';

export function SavingNotice() {
  const { t } = useTranslation();
  const failure = useLibrary((library) => library.saveFailure);
  if (!failure) return null;
  return <Notice testID="saving-notice" message={t(`data.savingFailed.${failure}`)} />;
}
