import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { leaveTip, tipStore, useCheckout } from '@/store/tips';
import type { TipOutcome, TipProduct } from '@/tips/tipStore';
import { SimulatedCheckout } from './SimulatedCheckout';

interface TipDialogProps {
  onClose: () => void;
}

export function TipDialog({ onClose }: TipDialogProps) {
  const { t } = useTranslation();
  const checkout = useCheckout(({ waiting }) => waiting);
  const [products, setProducts] = useState<TipProduct[]>([]);
  const [outcome, setOutcome] = useState<TipOutcome>();
  useEffect(() => {
    void tipStore.products().then(setProducts);
  }, []);

  function step() {
    if (checkout) return <SimulatedCheckout checkout={checkout} />;
    if (outcome === 'purchased') {
      return (
        <>
          <Label role="alert" variant="title" testID="tip-thanks">
            {t('settings.tips.thanks')}
          </Label>
          <Button look="primary" label={t('common.done')} testID="tip-done" onPress={onClose} />
        </>
      );
    }
    return (
      <>
        {products.map(({ id, title, price }) => (
          <Button
            key={id}
            label={t('settings.tips.tier', { title, price })}
            testID="tip-tier"
            onPress={() => void leaveTip(id).then(setOutcome)}
          />
        ))}
        {outcome === 'failed' && (
          <Label role="alert" variant="small" color="danger" testID="tip-failed">
            {t('settings.tips.failed')}
          </Label>
        )}
      </>
    );
  }

  return (
    <Dialog title={t('settings.tips.heading')} onClose={onClose}>
      {tipStore.simulated && <Label color="quietText">{t('settings.tips.simulated')}</Label>}
      {step()}
    </Dialog>
  );
}
