import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { LearnPicture, WritePicture } from './TilePictures';

interface SectionTileProps {
  section: 'learn' | 'write';
  large: boolean;
  lastOpened: boolean;
  onPress: () => void;
}

export function SectionTile({ section, large, lastOpened, onPress }: SectionTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const card = useCardStyle();
  return (
    <Tappable
      testID={`home-${section}`}
      onPress={onPress}
      style={[
        card,
        styles.tile,
        large && styles.half,
        lastOpened && { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
      ]}
    >
      <View
        aria-hidden
        style={[
          large ? styles.tallPicture : styles.shortPicture,
          { backgroundColor: lastOpened ? palette.accentTint : palette.well },
        ]}
      >
        {section === 'learn' ? <LearnPicture /> : <WritePicture />}
      </View>
      <View style={styles.words}>
        <View style={styles.titleRow}>
          <Label variant={large ? 'display' : 'title'}>{t(`common.${section}`)}</Label>
          {lastOpened && (
            <Label variant="section" color="accentText">
              {t('common.lastOpened')}
            </Label>
          )}
        </View>
        <Label color="quietText">{t(`common.${section}Summary`)}</Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  half: { flex: 1 },
  tallPicture: { width: '100%', aspectRatio: 1.1 },
  shortPicture: { height: 160 },
  words: { padding: SPACING, gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
