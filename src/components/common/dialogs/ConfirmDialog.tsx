import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Label } from '../Label';
import { Dialog } from './Dialog';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** The question alone, as a step of a sheet that is already open. */
export function Confirmation({ message, confirmLabel, onConfirm, onClose }: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <>
      <Label color="quietText">{message}</Label>
      <Button label={t('common.cancel')} testID="confirm-cancel" onPress={onClose} />
      <Button look="destructive" label={confirmLabel} testID="confirm-accept" onPress={onConfirm} />
    </>
  );
}

/** Asks before something is destroyed. */
export function ConfirmDialog({ title, ...question }: ConfirmationProps & { title: string }) {
  return (
    <Dialog title={title} onClose={question.onClose}>
      <Confirmation {...question} />
    </Dialog>
  );
}
