import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { SectionTile } from '@/components/home/SectionTile';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/store/settings';
import { SPACING, WIDE_WINDOW } from '@/theme/metrics';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const lastSection = useSettings((settings) => settings.lastSection);
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.scroller}>
        <View style={[styles.column, wide && styles.roomy]}>
          <View>
            <View style={styles.masthead}>
              <Label variant="display" role="heading" style={styles.fill}>
                {t('common.appName')}
              </Label>
              <IconButton
                outlined
                icon="settings-outline"
                label={t('common.settings')}
                testID="home-settings"
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
            <Label color="quietText">{t('common.tagline')}</Label>
          </View>
          <View style={[styles.tiles, wide && styles.sideBySide]}>
            <SectionTile
              section="learn"
              large={wide}
              lastOpened={lastSection === 'learn'}
              onPress={() => navigation.navigate('Shelves')}
            />
            <SectionTile
              section="write"
              large={wide}
              lastOpened={lastSection === 'write'}
              onPress={() => navigation.navigate('Library')}
            />
          </View>
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: SPACING },
  column: { width: '100%', maxWidth: 960, gap: SPACING },
  roomy: { gap: 32, padding: SPACING },
  masthead: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
  tiles: { gap: SPACING },
  sideBySide: { flexDirection: 'row', gap: 24 },
});
