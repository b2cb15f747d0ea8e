import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DRAWING_WIDTH } from '@/book/drawingMeasures';
import { findArrangement, findFigure } from '@/book/lookups';
import type { Arrangement, Chapter, Figure, Structure } from '@/book/types';
import { ZoomableView } from '@/components/common/ZoomableView';
import { Sharpened } from '@/components/viewport/Sharpened';
import { clamp } from '@/geometry/clamp';
import { StructureDiagram } from './diagram/StructureDiagram';
import { FullScreen } from './FullScreen';
import { Drawing } from './page/Drawing';
import { useBookColors } from './page/surface';
import { Stepper } from './steps/Stepper';

const MARGIN = 8;
const FIGURE_WIDTH = 480;
/** A diagram is laid out narrower than the window, so that fitting it makes it larger. */
const DIAGRAM_WIDTH = { share: 0.75, least: 288, most: 820 };

function ZoomableFigure({ figure }: { figure: Figure }) {
  const backgroundColor = useBookColors().paper;
  return (
    <ZoomableView contentWidth={FIGURE_WIDTH + 2 * MARGIN} testID="figure-viewer">
      <View style={[styles.sheet, { backgroundColor }]}>
        <View
          accessible
          role="img"
          aria-label={figure.description}
          style={{ height: (FIGURE_WIDTH * figure.height) / DRAWING_WIDTH }}
        >
          <Sharpened>
            <Drawing figure={figure} />
          </Sharpened>
        </View>
      </View>
    </ZoomableView>
  );
}

function ZoomableDiagram(diagram: { structure: Structure; arrangement: Arrangement }) {
  const backgroundColor = useBookColors().paper;
  const { share, least, most } = DIAGRAM_WIDTH;
  const [width] = useState(clamp(useWindowDimensions().width * share, least, most));
  return (
    <ZoomableView opening="fit" contentWidth={width + 2 * MARGIN} testID="diagram-viewer">
      <View style={[styles.sheet, { backgroundColor }]}>
        <StructureDiagram {...diagram} alone />
      </View>
    </ZoomableView>
  );
}

/** A view, and the id of the chapter's figure or arrangement that it shows. */
export type EnlargementName = { view: 'figure' | 'diagram' | 'steps'; id: string };

interface EnlargementProps {
  chapter: Chapter;
  name: EnlargementName;
  onClose: () => void;
}

/** One of a chapter's figures or diagrams, on the whole screen. */
export function Enlargement({ chapter, name: { view, id }, onClose }: EnlargementProps) {
  if (view === 'figure') {
    const figure = findFigure(chapter.blocks, id)!;
    return (
      <FullScreen title={figure.caption} onClose={onClose}>
        <ZoomableFigure figure={figure} />
      </FullScreen>
    );
  }
  const arrangement = findArrangement(chapter, id)!;
  return (
    <FullScreen title={`${chapter.title} · ${arrangement.name}`} onClose={onClose}>
      {view === 'steps' ? (
        <Stepper chapterId={chapter.id} arrangement={arrangement} />
      ) : (
        <ZoomableDiagram structure={chapter.structure!} arrangement={arrangement} />
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  sheet: { padding: MARGIN },
});
