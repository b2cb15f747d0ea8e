import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { useLibrary } from '@/store/library';

const STEPS = { empty: ['add', 'open'], written: ['backUp', 'add', 'restore'] } as const;

/** Safari clears a site that is unused for a week, and spares one on the Home Screen. */
export function HomeScreenSteps() {
  const { t } = useTranslation();
  const steps = useLibrary(({ documents }) => STEPS[documents.length > 0 ? 'written' : 'empty']);
  return (
    <View testID="home-screen-steps" style={styles.steps}>
      <Label color="quietText">{t('data.homeScreen.why')}</Label>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Label variant="strong">{index + 1}.</Label>
          <Label style={styles.words}>{t(`data.homeScreen.steps.${step}`)}</Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 8 },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  words: { flex: 1 },
});
