import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useSyncStatus } from '@/store/sync';
import { SPACING } from '@/theme/metrics';

interface OnlyCopyLineProps {
  onPress: () => void;
}

export function OnlyCopyLine({ onPress }: OnlyCopyLineProps) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  if (status === 'syncing' || status === 'upToDate') return <View style={styles.gap} />;
  return (
    <Tappable testID="library-only-copy" style={styles.line} onPress={onPress}>
      <Label variant="small" color="quietText">
        {t('library.onlyCopy')}{' '}
        <Label variant="small" color="accentText">
          {t('library.backUp')}
        </Label>
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACING / 2 },
  line: { alignSelf: 'flex-start', justifyContent: 'center', marginHorizontal: SPACING / 2 },
});
