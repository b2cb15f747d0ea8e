import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import {
  backUp,
  homeScreen,
  reportUnfinishedRestore,
  restoreBackup,
  useDataJob,
  whileSettingsShown,
} from '@/store/backup';
import { HomeScreenSteps } from './HomeScreenSteps';
import { JobProgress } from './JobProgress';
import { StorageFacts } from './StorageFacts';

/** The rows of the "Your data" section in Settings. */
export function YourData() {
  const { t } = useTranslation();
  const busy = useDataJob(({ job }) => job !== null);
  const outcome = useDataJob((data) => data.outcome);
  useEffect(() => {
    void reportUnfinishedRestore();
    return whileSettingsShown();
  }, []);
  const shared = { disabled: busy, style: styles.action };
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
      </View>
      <JobProgress testID="data-progress" />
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
      <Label testID="data-scope" variant="small" color="quietText">
        {t('data.scope')}
      </Label>
      {homeScreen() === 'notAdded' && (
        <>
          <Label variant="strong" role="heading" aria-level={3}>
            {t('data.homeScreen.title')}
          </Label>
          <HomeScreenSteps />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
