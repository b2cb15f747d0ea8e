import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Label } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import { backUp, eraseEverything, restoreBackup, useDataJob } from '@/store/backup';
import { StorageFacts } from './StorageFacts';

/** The rows of the "Your data" section in Settings. */
export function YourData() {
  const { t } = useTranslation();
  const { job, outcome } = useDataJob();
  const [confirming, setConfirming] = useState(false);
  useEffect(() => () => useDataJob.setState({ outcome: null }), []);
  const shared = { disabled: job !== null, style: styles.action };
  return (
    <>
      <StorageFacts />
      <View style={styles.actions}>
        <Button
          {...shared}
          icon="archive-outline"
          label={t('data.backUp')}
          testID="data-backup"
          onPress={() => void backUp()}
        />
        <Button
          {...shared}
          icon="arrow-undo-outline"
          label={t('data.restore')}
          testID="data-restore"
          onPress={() => void restoreBackup()}
        />
        <Button
          {...shared}
          look="destructive"
          icon="trash-outline"
          label={t('data.erase')}
          testID="data-erase"
          onPress={() => setConfirming(true)}
        />
      </View>
      {job && (
        <View style={styles.job}>
          <Label variant="small">{t(`data.working.${job.task}`)}</Label>
          <ProgressBar
            label={t(`data.working.${job.task}`)}
            percent={job.percent}
            testID="data-progress"
          />
        </View>
      )}
      {outcome && (
        <Label
          role="alert"
          testID="data-outcome"
          variant="small"
          color={outcome.failed ? 'danger' : 'text'}
        >
          {outcome.message}
        </Label>
      )}
      {confirming && (
        <ConfirmDialog
          title={t('data.eraseTitle')}
          message={t('data.eraseWarning')}
          confirmLabel={t('data.erase')}
          onClose={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            void eraseEverything();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
  job: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
