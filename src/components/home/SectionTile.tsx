import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import { SPACING, typeScale } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { LearnPicture, WritePicture } from './TilePictures';

interface SectionTileProps {
  section: 'learn' | 'write';
  large: boolean;
  /** It has the other tile beside it, and not above or below. */
  inRow: boolean;
  lastOpened: boolean;
  onPress: () => void;
}

export function SectionTile({ section, large, inRow, lastOpened, onPress }: SectionTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const card = useCardStyle();
  // Side by side, the titles stay level whether a summary takes one line or two.
  const twoLines = 2 * typeScale.body.lineHeight * useWindowDimensions().fontScale;
  return (
    <Tappable
      testID={`home-${section}`}
      onPress={onPress}
      style={[
        card,
        styles.tile,
        inRow && styles.half,
        lastOpened && { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
      ]}
    >
      <View
        aria-hidden
        style={[
          styles.picture,
          { backgroundColor: lastOpened ? palette.accentTint : palette.well },
        ]}
      >
        <View style={StyleSheet.absoluteFill}>
          {section === 'learn' ? <LearnPicture /> : <WritePicture />}
        </View>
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
        <Label color="quietText" style={inRow && { minHeight: twoLines }}>
          {t(`common.${section}Summary`)}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, overflow: 'hidden' },
  half: { flexBasis: 0 },
  // Takes the height that the words leave, so that a short window still shows those.
  picture: { flexGrow: 1, minHeight: 64 },
  words: { padding: SPACING, gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
