import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Icon } from './Icon';
import { Label } from './Label';

interface NoticeProps {
  message: string;
  testID: string;
  action?: ReactNode;
}

/** The thin warning banner. */
export function Notice({ message, testID, action }: NoticeProps) {
  const palette = usePalette();
  return (
    <View
      role="alert"
      testID={testID}
      style={[styles.strip, { backgroundColor: palette.cautionTint }]}
    >
      <Icon name="warning-outline" size={18} color="cautionText" />
      <Label variant="small" color="cautionText" style={styles.words}>
        {message}
      </Label>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACING,
  },
  words: { flexShrink: 1, minWidth: 0, paddingVertical: 8 },
});
