import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { SectionTile } from '@/components/home/SectionTile';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/store/settings';
import { SPACING, WIDE_WINDOW } from '@/theme/metrics';

/** At the usual text size. A taller window leaves space around the tiles. */
const TILES_HEIGHT = 552;

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const lastSection = useSettings((settings) => settings.lastSection);
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const inRow = width / textScale >= Math.min(WIDE_WINDOW, height);
  const large = Math.min(width, height) >= WIDE_WINDOW;
  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView contentContainerStyle={styles.scroller}>
        <View style={[styles.column, large && styles.roomy]}>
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
          <View
            testID="home-tiles"
            style={[
              styles.tiles,
              inRow && styles.sideBySide,
              { maxHeight: TILES_HEIGHT * textScale },
            ]}
          >
            <SectionTile
              section="learn"
              large={large}
              inRow={inRow}
              lastOpened={lastSection === 'learn'}
              onPress={() => navigation.navigate('Shelves')}
            />
            <SectionTile
              section="write"
              large={large}
              inRow={inRow}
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
  scroller: { flexGrow: 1, alignItems: 'center', padding: SPACING },
  column: { flexGrow: 1, justifyContent: 'center', width: '100%', maxWidth: 960, gap: SPACING },
  roomy: { gap: 32, padding: SPACING },
  masthead: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
  tiles: { flexGrow: 1, gap: SPACING },
  sideBySide: { flexDirection: 'row', gap: 24 },
});
