import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface AdviceLineProps {
  message: string;
  actionLabel: string;
  testID: string;
  prominent?: boolean;
  onPress: () => void;
  onDismiss?: () => void;
}

/** A line above the Library's cards that ends in a link. */
export function AdviceLine({
  message,
  actionLabel,
  testID,
  prominent,
  onPress,
  onDismiss,
}: AdviceLineProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.row, prominent && [styles.card, { backgroundColor: palette.accentTint }]]}>
      <Tappable testID={testID} style={styles.words} onPress={onPress}>
        <Label variant="small" color={prominent ? 'text' : 'quietText'}>
          {message}{' '}
          <Label variant="small" color="accentText">
            {actionLabel}
          </Label>
        </Label>
      </Tappable>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('data.dismiss')}
          testID={`${testID}-dismiss`}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: SPACING / 2 },
  card: {
    justifyContent: 'space-between',
    marginTop: SPACING / 2,
    paddingLeft: 12,
    borderRadius: RADIUS,
  },
  words: { flexShrink: 1, justifyContent: 'center', paddingVertical: 8 },
});
