import { useState, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DRAWING_WIDTH, WIDEST_DRAWING } from '@/book/drawingMeasures';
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
const FIGURE_GUTTER = 2;
/** A diagram is laid out narrower than the window, so that fitting it makes it larger. */
const DIAGRAM_WIDTH = { share: 0.75, least: 288, most: 820 };

type Framed = Pick<ComponentProps<typeof ZoomableView>, 'renderFrame'>;

function ZoomableFigure({ figure, renderFrame }: Framed & { figure: Figure }) {
  const backgroundColor = useBookColors().paper;
  return (
    <ZoomableView
      contentWidth={FIGURE_WIDTH}
      gutter={FIGURE_GUTTER}
      renderFrame={renderFrame}
      testID="figure-viewer"
    >
      <View style={{ backgroundColor }}>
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

function ZoomableDiagram({
  renderFrame,
  ...diagram
}: Framed & { structure: Structure; arrangement: Arrangement }) {
  const backgroundColor = useBookColors().paper;
  const { share, least, most } = DIAGRAM_WIDTH;
  const [width] = useState(clamp(useWindowDimensions().width * share, least, most));
  const drawingHeight =
    (Math.min(width, WIDEST_DRAWING) * diagram.arrangement.silhouette.height) / DRAWING_WIDTH;
  return (
    <ZoomableView
      contentWidth={width + 2 * MARGIN}
      pictureHeight={drawingHeight + 3 * MARGIN}
      renderFrame={renderFrame}
      testID="diagram-viewer"
    >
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
  const framed = (title: string): Framed => ({
    renderFrame: (content, zoomControl) => (
      <FullScreen title={title} control={zoomControl} onClose={onClose}>
        {content}
      </FullScreen>
    ),
  });
  if (view === 'figure') {
    const figure = findFigure(chapter.blocks, id)!;
    return <ZoomableFigure figure={figure} {...framed(figure.caption)} />;
  }
  const arrangement = findArrangement(chapter, id)!;
  const title = `${chapter.title} · ${arrangement.name}`;
  return view === 'steps' ? (
    <FullScreen title={title} onClose={onClose}>
      <Stepper chapterId={chapter.id} arrangement={arrangement} />
    </FullScreen>
  ) : (
    <ZoomableDiagram structure={chapter.structure!} arrangement={arrangement} {...framed(title)} />
  );
}

const styles = StyleSheet.create({
  sheet: { padding: MARGIN },
});
