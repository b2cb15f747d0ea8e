import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DRAWING_WIDTH } from '@/book/drawingMeasures';
import type { Figure } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { BookText } from './BookText';
import { Drawing } from './Drawing';
import { Glyph } from './Glyph';
import { useSurface } from './surface';
import { textLength } from './textUnits';

interface FigureViewProps {
  figure: Figure;
}

export function FigureView({ figure }: FigureViewProps) {
  const { t } = useTranslation();
  const { enlargeFigure } = useSurface();
  const { description, caption } = figure;
  const frame = { aspectRatio: DRAWING_WIDTH / figure.height };
  const picture = (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Drawing figure={figure} />
    </View>
  );
  return (
    <View role="figure" testID="figure" style={styles.figure}>
      {enlargeFigure ? (
        <Tappable
          testID="figure-enlarge"
          aria-label={t('learn.enlargeFigure', { description })}
          onPress={() => enlargeFigure(figure)}
          style={frame}
        >
          {picture}
        </Tappable>
      ) : (
        <View accessible role="img" aria-label={description} style={frame}>
          {picture}
        </View>
      )}
      <BookText variant="small" color="muted" style={styles.caption}>
        {caption}
      </BookText>
      {enlargeFigure && (
        // The picture is the same control to a keyboard or a screen reader.
        <Tappable
          aria-hidden
          tabIndex={-1}
          testID="figure-enlarge-icon"
          onPress={() => enlargeFigure(figure)}
          style={styles.icon}
        >
          <Glyph name="enlarge" color="muted" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: textLength(460),
    gap: 10,
    paddingVertical: 12,
  },
  icon: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  caption: { textAlign: 'center', paddingHorizontal: 22 },
});
