import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arrangement } from '@/book/types';
import { PanelScrollView } from '@/components/common/PanelScrollView';
import { SPACING } from '@/theme/metrics';
import { DiagramNotes } from '../diagram/DiagramNotes';
import { ParagraphLesson } from '../diagram/ParagraphLesson';
import { SilhouetteMap } from '../diagram/SilhouetteMap';
import { SurfaceContext } from '../page/surface';
import { StepControls } from '../steps/StepControls';
import { useSteps } from '../steps/useSteps';
import { ParagraphStrip } from './ParagraphStrip';
import { PlanActions, type PagePlan } from './PlanActions';

const NARROW = { magnify: 0.94 };

interface PanelLessonProps {
  arrangement: Arrangement;
  paragraph: number;
  onShow: (paragraph: number) => void;
  plan: PagePlan;
  /** Stands above the rest, and scrolls with it. */
  children: ReactNode;
}

/** One paragraph at a time, and under it the whole shape. */
export function PanelLesson({ arrangement, paragraph, onShow, plan, children }: PanelLessonProps) {
  const { number, total, step, scrollRef } = useSteps(arrangement, paragraph, onShow);
  return (
    <>
      {/* The key brings the children into view when they appear. */}
      <PanelScrollView key={String(!children)} ref={scrollRef}>
        {children}
        <ParagraphStrip rows={arrangement.rows} shown={number} onShow={onShow} />
        <View testID="structure-diagram" style={styles.lesson}>
          <PlanActions plan={plan} arrangement={arrangement} number={number} />
          <SurfaceContext value={NARROW}>
            <ParagraphLesson arrangement={arrangement} number={number} />
            <View style={styles.shape}>
              <SilhouetteMap
                arrangement={arrangement}
                lit={number}
                linkTo={(chosen) => ({ onPress: () => onShow(chosen) })}
              />
              <DiagramNotes arrangement={arrangement} />
            </View>
          </SurfaceContext>
        </View>
      </PanelScrollView>
      <StepControls testID="panel" number={number} total={total} onStep={step} />
    </>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: 8, padding: SPACING, paddingTop: 0 },
  shape: { paddingTop: SPACING },
});
