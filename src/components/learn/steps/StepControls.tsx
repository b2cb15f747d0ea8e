import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { SPACING } from '@/theme/metrics';
import { useBookColors } from '../page/surface';

interface StepControlsProps {
  number: number;
  total: number;
  onStep: (by: number) => void;
  /** Begins the name of each control. */
  testID: string;
}

export function StepControls({ number, total, onStep, testID }: StepControlsProps) {
  const { t } = useTranslation();
  const borderColor = useBookColors().faint;
  const position = t('learn.position', { number, total });
  useEffect(() => AccessibilityInfo.announceForAccessibility(position), [position]);
  return (
    <View style={[styles.controls, { borderColor }]}>
      <IconButton
        outlined
        icon="chevron-back"
        label={t('learn.previous')}
        testID={`${testID}-previous`}
        repeatable
        disabled={number === 1}
        onPress={() => onStep(-1)}
      />
      <Label variant="strong" role="status" testID={`${testID}-position`} style={styles.position}>
        {position}
      </Label>
      <IconButton
        highlighted
        icon="chevron-forward"
        label={t('learn.next')}
        testID={`${testID}-next`}
        repeatable
        disabled={number === total}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
    padding: 6,
    borderTopWidth: 1,
  },
  position: { flexShrink: 1, minWidth: 150, textAlign: 'center' },
});
