import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { AdviceLine } from '@/components/data/AdviceLine';
import { HomeScreenAdvice } from '@/components/data/HomeScreenAdvice';
import { dismissReminder, isReminderDue, useBackupHistory } from '@/store/backup';
import { useSyncStatus } from '@/store/sync';
import { SPACING } from '@/theme/metrics';

function useReminderDue(): boolean {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  // A tablet may keep the app asleep on this screen for weeks.
  useEffect(() => {
    const waking = AppState.addEventListener('change', renderAgain);
    return () => waking.remove();
  }, []);
  return useBackupHistory((history) => isReminderDue(history));
}

interface OnlyCopyLineProps {
  onPress: () => void;
}

/** Says that the writing has no other copy, and after two weeks without a backup, that too. */
export function OnlyCopyLine({ onPress }: OnlyCopyLineProps) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const isDue = useReminderDue();
  if (status === 'syncing' || status === 'upToDate') return <View style={styles.gap} />;
  return (
    <View style={styles.lines}>
      <HomeScreenAdvice />
      <AdviceLine
        testID="library-only-copy"
        message={t(isDue ? 'data.reminder' : 'library.onlyCopy')}
        actionLabel={t(isDue ? 'data.backUp' : 'library.backUp')}
        onPress={onPress}
        onDismiss={isDue ? dismissReminder : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING / 2 },
  lines: { flexShrink: 1 },
});
