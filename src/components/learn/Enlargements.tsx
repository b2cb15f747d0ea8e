import { StyleSheet, View } from 'react-native';
import { DRAWING_WIDTH } from '@/book/silhouette/measures';
import type { Arrangement, Figure, Structure } from '@/book/types';
import { ZoomableView } from '@/components/common/ZoomableView';
import { StructureDiagram } from './diagram/StructureDiagram';
import { FullScreen } from './FullScreen';
import { Drawing } from './page/Drawing';
import { useBookColors } from './page/surface';

const MARGIN = 8;
const FIGURE_WIDTH = 480;
const DIAGRAM_WIDTH = 820;

interface EnlargedFigureProps {
  figure: Figure;
  onClose: () => void;
}

export function EnlargedFigure({ figure, onClose }: EnlargedFigureProps) {
  const backgroundColor = useBookColors().paper;
  return (
    <FullScreen title={figure.caption} onClose={onClose}>
      <ZoomableView contentWidth={FIGURE_WIDTH + 2 * MARGIN} testID="figure-viewer">
        <View style={[styles.sheet, { backgroundColor }]}>
          <View
            accessible
            role="img"
            aria-label={figure.description}
            style={{ height: (FIGURE_WIDTH * figure.height) / DRAWING_WIDTH }}
          >
            <Drawing figure={figure} />
          </View>
        </View>
      </ZoomableView>
    </FullScreen>
  );
}

interface EnlargedDiagramProps {
  title: string;
  structure: Structure;
  arrangement: Arrangement;
  onClose: () => void;
}

export function EnlargedDiagram({ title, onClose, ...diagram }: EnlargedDiagramProps) {
  const backgroundColor = useBookColors().paper;
  return (
    <FullScreen title={title} onClose={onClose}>
      <ZoomableView opening="fit" contentWidth={DIAGRAM_WIDTH + 2 * MARGIN} testID="diagram-viewer">
        <View style={[styles.sheet, { backgroundColor }]}>
          <StructureDiagram {...diagram} />
        </View>
      </ZoomableView>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: MARGIN },
});
