import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useDataJob } from '@/store/backup';

interface JobProgressProps {
  testID: string;
  style?: StyleProp<ViewStyle>;
}

export function JobProgress({ testID, style }: JobProgressProps) {
  const { t } = useTranslation();
  const job = useDataJob((data) => data.job);
  if (!job) return null;
  const label = t(`data.working.${job.task}`);
  return (
    <View style={[styles.row, style]}>
      <Label variant="small">{label}</Label>
      <ProgressBar label={label} percent={job.percent} testID={testID} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
