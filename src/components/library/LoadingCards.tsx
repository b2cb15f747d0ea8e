import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardStyle } from '@/components/common/useCardStyle';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { CardGrid } from './CardGrid';
import { PREVIEW_ASPECT } from './DocumentCard';

const BLANKS = Array.from({ length: 6 }, (_, index) => ({ id: String(index) }));

export function LoadingCards() {
  const { t } = useTranslation();
  const card = useCardStyle();
  const shade = { backgroundColor: usePalette().well };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('library.loading')}
      testID="library-loading"
      style={styles.area}
    >
      <CardGrid
        data={BLANKS}
        renderCard={() => (
          <View style={[card, styles.blank]}>
            <View style={[shade, styles.preview]} />
            <View style={[shade, styles.line]} />
            <View style={[shade, styles.line, styles.short]} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingTop: TOUCH_TARGET },
  blank: { overflow: 'hidden', gap: 14, paddingBottom: 16 },
  preview: { aspectRatio: PREVIEW_ASPECT },
  line: { height: 14, marginHorizontal: 12, borderRadius: 7 },
  short: { width: '45%' },
});
