import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Label } from './Label';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is destroyed. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Label color="quietText">{message}</Label>
      <Button label={t('common.cancel')} testID="confirm-cancel" onPress={onClose} />
      <Button look="destructive" label={confirmLabel} testID="confirm-accept" onPress={onConfirm} />
    </Sheet>
  );
}
