import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/dialogs/ConfirmDialog';
import { Label } from '@/components/common/Label';
import { eraseEverything, useDataJob } from '@/store/backup';

interface EraseEverythingProps {
  /** Its progress and outcome show under "Your data", which this brings into view. */
  onStart: () => void;
}

export function EraseEverything({ onStart }: EraseEverythingProps) {
  const { t } = useTranslation();
  const busy = useDataJob(({ job }) => job !== null);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Label variant="small" color="quietText">
        {t('data.eraseSummary')}
      </Label>
      <Button
        disabled={busy}
        look="destructive"
        icon="trash-outline"
        label={t('data.erase')}
        testID="data-erase"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={t('data.eraseTitle')}
          message={t('data.eraseWarning')}
          confirmLabel={t('data.erase')}
          onClose={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            onStart();
            void eraseEverything();
          }}
        />
      )}
    </>
  );
}
