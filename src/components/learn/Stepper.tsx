import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DRAWING_WIDTH } from '@/book/drawingMeasures';
import type { Arrangement, Structure } from '@/book/types';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { clamp } from '@/geometry/clamp';
import { SPACING } from '@/theme/metrics';
import { DiagramRow } from './diagram/DiagramRow';
import { MarkedParagraph } from './diagram/MarkedParagraph';
import { Repair } from './diagram/Repair';
import { SilhouetteArt } from './diagram/SilhouetteArt';
import { SilhouetteMap } from './diagram/SilhouetteMap';
import { SpineEnd } from './diagram/spine';
import { BookText } from './page/BookText';
import { SurfaceContext, useBookColors } from './page/surface';
import { SwipeArea } from './SwipeArea';
import { useArrowKeys } from './useArrowKeys';

/** Under this width the silhouette's lettering is too small to read. */
const LEGIBLE_WIDTH = 270;
/** Taken by the title bar and the buttons. */
const BARS_HEIGHT = 150;
const PROJECTED = { magnify: 1.2 };
const HANDHELD = {};

interface StepperProps {
  structure: Structure;
  arrangement: Arrangement;
}

/** One paragraph at a time, beside the whole shape with that paragraph lit. */
export function Stepper({ structure, arrangement }: StepperProps) {
  const { t } = useTranslation();
  const rule = { borderColor: useBookColors().faint };
  const { width, height } = useWindowDimensions();
  const [number, setNumber] = useState(1);
  const total = arrangement.rows.length;
  const row = arrangement.rows[number - 1]!;
  const isMain = arrangement === structure.arrangements[0];
  const paragraph = isMain ? arrangement.model.paragraphs[number - 1] : undefined;
  const position = t('learn.position', { number, total });

  const step = useCallback((by: number) => setNumber((at) => clamp(at + by, 1, total)), [total]);
  useArrowKeys(step);
  useEffect(() => AccessibilityInfo.announceForAccessibility(position), [position]);

  const sideBySide = width > height;
  const shape = DRAWING_WIDTH / arrangement.silhouette.height;
  const pictureWidth = sideBySide
    ? Math.min(width * 0.4, (height - BARS_HEIGHT) * shape)
    : Math.min(width - 2 * SPACING, height * (height > 800 ? 0.32 : 0.2) * shape);

  return (
    <>
      <View testID="stepper" style={[styles.fill, sideBySide && styles.across]}>
        <SwipeArea testID="stepper-stage" onStep={step} style={styles.stage}>
          <View style={{ width: pictureWidth, height: pictureWidth / shape }}>
            {pictureWidth < LEGIBLE_WIDTH ? (
              <SilhouetteArt arrangement={arrangement} lit={number} />
            ) : (
              <SilhouetteMap
                arrangement={arrangement}
                lit={number}
                linkTo={(chosen) => ({ onPress: () => setNumber(chosen) })}
              />
            )}
          </View>
        </SwipeArea>
        <ScrollView
          key={number}
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={styles.scroller}
        >
          <SwipeArea testID="stepper-page" onStep={step} style={styles.page}>
            <SurfaceContext value={Math.min(width, height) >= 700 ? PROJECTED : HANDHELD}>
              <View>
                <DiagramRow arrangement={arrangement} row={row} />
                {number === total && <SpineEnd job={row.job} />}
              </View>
              {paragraph && (
                <>
                  <BookText variant="eyebrow" color="muted">
                    {t('learn.toModel')}
                  </BookText>
                  <MarkedParagraph row={row} paragraph={paragraph} />
                  <Repair paragraph={paragraph} />
                </>
              )}
            </SurfaceContext>
          </SwipeArea>
        </ScrollView>
      </View>
      <View style={[styles.controls, rule]}>
        <IconButton
          outlined
          icon="chevron-back"
          label={t('learn.previous')}
          testID="stepper-previous"
          disabled={number === 1}
          onPress={() => step(-1)}
        />
        <Label variant="strong" role="status" testID="stepper-position" style={styles.position}>
          {position}
        </Label>
        <IconButton
          highlighted
          icon="chevron-forward"
          label={t('learn.next')}
          testID="stepper-next"
          disabled={number === total}
          onPress={() => step(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  stage: { alignItems: 'center', justifyContent: 'center', padding: SPACING, paddingTop: 0 },
  scroller: { flexGrow: 1, alignItems: 'center' },
  page: { flexGrow: 1, width: '100%', maxWidth: 900, gap: 14, padding: SPACING },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
    padding: 8,
    borderTopWidth: 1,
  },
  position: { flexShrink: 1, minWidth: 150, textAlign: 'center' },
});
