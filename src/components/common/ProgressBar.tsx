import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';

interface ProgressBarProps {
  label: string;
  percent: number;
  testID: string;
}

/** Takes the free width of a row. */
export function ProgressBar({ label, percent, testID }: ProgressBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, minWidth: 40, maxWidth: 320, height: 6, borderRadius: 3, overflow: 'hidden' },
  done: { height: '100%' },
});
