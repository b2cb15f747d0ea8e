import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps) {
  return (
    <View testID="empty-state" style={styles.centre}>
      <Icon name={icon} size={56} color="strongLine" />
      <Label color="quietText" style={styles.words}>
        {message}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING, padding: 32 },
  words: { textAlign: 'center', width: '100%', maxWidth: 420 },
});
