import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { useCardStyle } from '@/components/common/useCardStyle';
import { SPACING } from '@/theme/metrics';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps) {
  const card = useCardStyle();
  return (
    <View style={[card, styles.group]}>
      <Label variant="strong" role="heading" aria-level={2}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: SPACING, gap: 12 },
});
