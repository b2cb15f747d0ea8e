import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { useTips } from '@/store/tips';
import { TipDialog } from './TipDialog';

export function TipJar() {
  const { t } = useTranslation();
  const tipped = useTips(({ records }) => records.length > 0);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Label color="quietText">{t('settings.tips.summary')}</Label>
      {tipped && <Label testID="tip-remembered">{t('settings.tips.thanks')}</Label>}
      <Button
        icon="heart-outline"
        label={t('settings.tips.open')}
        testID="settings-tip"
        onPress={() => setOpen(true)}
      />
      {open && <TipDialog onClose={() => setOpen(false)} />}
    </>
  );
}
