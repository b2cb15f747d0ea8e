import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { RAISED_SHADOW, SPACING, typeScale } from '@/theme/metrics';

const HEIGHT = 56;
/** What a list leaves free at its foot, above the safe area. */
export const newButtonClearance = (fontScale: number) =>
  Math.max(HEIGHT, typeScale.strong.lineHeight * fontScale + SPACING) + 2 * SPACING;

interface NewButtonProps {
  onPress: () => void;
}

export function NewButton({ onPress }: NewButtonProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Button
      look="primary"
      icon="add"
      label={t('library.new')}
      aria-label={t('library.newDocument')}
      testID="library-new"
      style={[styles.floating, { bottom: bottom + SPACING }]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: SPACING,
    minHeight: HEIGHT,
    paddingLeft: 20,
    paddingRight: 24,
    borderRadius: HEIGHT / 2,
    boxShadow: RAISED_SHADOW,
  },
});
