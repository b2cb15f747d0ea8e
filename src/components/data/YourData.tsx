import { useTranslation } from 'react-i18next';
import { Label } from '@/components/common/Label';

/** The rows of the "Your data" section in Settings. */
export function YourData() {
  const { t } = useTranslation();
  return <Label testID="data-place">{t('data.place.device')}</Label>;
}
