import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Notice } from '@/components/common/Notice';
import { Tappable } from '@/components/common/Tappable';
import { dismissOutcome, reportUnfinishedRestore, useDataJob } from '@/store/backup';
import { showToast } from '@/store/toast';
import { SPACING } from '@/theme/metrics';
import { JobProgress } from './JobProgress';

/** In characters. A longer message, with its many names, would push the documents off a phone. */
const LONGEST_NOTICE = 200;

/** Shows in the Library how a backup or a restore is going, and how it ended. */
export function DataJobNotice() {
  const { t } = useTranslation();
  const settingsShown = useDataJob((data) => data.settingsShown);
  const outcome = useDataJob((data) => (data.settingsShown ? null : data.outcome));
  const [detailsShown, setDetailsShown] = useState(false);
  useEffect(() => {
    if (!settingsShown) void reportUnfinishedRestore();
  }, [settingsShown]);
  useEffect(() => {
    if (!outcome || outcome.failed) return;
    showToast(outcome.message);
    dismissOutcome();
  }, [outcome]);

  if (settingsShown) return null;
  if (!outcome?.failed) return <JobProgress testID="library-progress" style={styles.progress} />;
  const { message } = outcome;
  const isLong = message.length > LONGEST_NOTICE;
  return (
    <>
      <Notice
        testID="library-outcome"
        message={isLong ? message.split('\n')[0]! : message}
        action={
          <>
            {isLong && (
              <Tappable
                testID="outcome-details"
                style={styles.details}
                onPress={() => setDetailsShown(true)}
              >
                <Label variant="small" color="cautionText" style={styles.link}>
                  {t('data.details')}
                </Label>
              </Tappable>
            )}
            <IconButton
              icon="close"
              label={t('data.dismiss')}
              testID="outcome-dismiss"
              onPress={dismissOutcome}
            />
          </>
        }
      />
      {detailsShown && (
        <Dialog title={t('data.details')} onClose={() => setDetailsShown(false)}>
          <Label>{message}</Label>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', paddingHorizontal: SPACING, paddingVertical: 8 },
  details: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
