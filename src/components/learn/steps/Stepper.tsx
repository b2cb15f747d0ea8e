import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DRAWING_WIDTH, NARROWEST_DRAWING } from '@/book/drawingMeasures';
import type { Arrangement } from '@/book/types';
import { keepStep, useStep } from '@/store/reading';
import { SPACING } from '@/theme/metrics';
import { ParagraphLesson } from '../diagram/ParagraphLesson';
import { SilhouetteMap } from '../diagram/SilhouetteMap';
import { SurfaceContext } from '../page/surface';
import { StepControls } from './StepControls';
import { SwipeArea } from './SwipeArea';
import { useArrowKeys } from './useArrowKeys';
import { useSteps } from './useSteps';

/** Taken by the title bar and the system's bars. */
const BARS_HEIGHT = 100;
/** An upright window no taller than this has no room to hold the drawing above the words. */
const SHORT_WINDOW = 700;
const PROJECTED = { magnify: 1.2 };
const HANDHELD = {};

interface StepperProps {
  chapterId: string;
  arrangement: Arrangement;
}

/** One paragraph at a time, with the whole shape and that paragraph lit. */
export function Stepper({ chapterId, arrangement }: StepperProps) {
  const { width, height } = useWindowDimensions();
  const show = (chosen: number) => keepStep(chapterId, arrangement.id, chosen);
  const stored = useStep(chapterId, arrangement.id);
  const { number, total, step, scrollRef } = useSteps(arrangement, stored, show);
  useArrowKeys(step);

  const sideBySide = width > height;
  const scrollsAway = !sideBySide && height <= SHORT_WINDOW;
  const shape = DRAWING_WIDTH / arrangement.silhouette.height;
  const room = sideBySide
    ? Math.min(width * 0.4, (height - BARS_HEIGHT) * shape)
    : Math.min(width - 2 * SPACING, height * 0.32 * shape);
  const drawing = (
    <View style={{ width: Math.max(room, NARROWEST_DRAWING) }}>
      <SilhouetteMap
        arrangement={arrangement}
        lit={number}
        linkTo={(chosen) => ({ onPress: () => show(chosen) })}
      />
    </View>
  );

  return (
    <View testID="stepper" style={[styles.fill, sideBySide && styles.across]}>
      {!scrollsAway && (
        <SwipeArea testID="stepper-stage" onStep={step} style={styles.stage}>
          {drawing}
        </SwipeArea>
      )}
      <View style={styles.fill}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={styles.scroller}
        >
          <SwipeArea testID="stepper-page" onStep={step} style={styles.page}>
            {scrollsAway && (
              <View testID="stepper-stage" style={styles.inPage}>
                {drawing}
              </View>
            )}
            <SurfaceContext value={Math.min(width, height) >= 700 ? PROJECTED : HANDHELD}>
              <ParagraphLesson arrangement={arrangement} number={number} />
            </SurfaceContext>
          </SwipeArea>
        </ScrollView>
        <StepControls testID="stepper" number={number} total={total} onStep={step} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING,
    paddingBottom: 8,
  },
  inPage: { alignItems: 'center' },
  scroller: { flexGrow: 1, alignItems: 'center' },
  page: { flexGrow: 1, width: '100%', maxWidth: 900, gap: 12, padding: SPACING, paddingTop: 8 },
});
