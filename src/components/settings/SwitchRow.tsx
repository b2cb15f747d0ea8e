import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { usePalette } from '@/theme/usePalette';

interface SwitchRowProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID: string;
}

/** The whole row is the switch, since React Native's own is smaller than a thumb. */
export function SwitchRow({ label, on, onChange, testID }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      testID={testID}
      style={styles.row}
      onPress={() => onChange(!on)}
    >
      <Label style={styles.caption}>{label}</Label>
      <View
        style={[
          styles.track,
          on && styles.trackOn,
          { backgroundColor: on ? palette.accent : palette.strongLine },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: palette.card }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  caption: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: 12 },
});
