import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { sheetDrawer, type DrawSheet } from '@/canvas/thumbnail';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { PageStyle } from '@/notebook/paintPage';
import { SHEET_HEIGHT } from '@/notebook/paper';
import { sheetInView } from '@/viewport/camera/layout';
import { SheetGrid } from './SheetGrid';
import { SheetJump } from './SheetJump';

interface SheetPositionProps {
  canvas: InkCanvas;
  pageStyle: PageStyle;
  onJump?: () => void;
}

/** "Sheet 3 of 12", and the overview that it opens. */
export function SheetPosition({
  canvas: { viewport, draft },
  pageStyle,
  onJump,
}: SheetPositionProps) {
  const { t } = useTranslation();
  const [overview, setOverview] = useState<{ draw: DrawSheet } | null>(null);
  const sheet = useViewportValue(viewport, ({ layout, camera }) => sheetInView(layout, camera), 0);
  const count = useViewportValue(viewport, ({ layout }) => layout.content.height / SHEET_HEIGHT, 1);
  const show = (chosen: number) => {
    onJump?.();
    viewport.send({ type: 'showSheet', sheet: chosen });
    setOverview(null);
  };
  return (
    <>
      <Tappable
        testID="editor-position"
        accessibilityHint={t('editor.goToSheet')}
        aria-haspopup="dialog"
        style={styles.position}
        onPress={() => setOverview({ draw: sheetDrawer(draft, pageStyle) })}
      >
        <Label variant="small" color="quietText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t('editor.position', { sheet: sheet + 1, count })}
        </Label>
      </Tappable>
      {overview && (
        <Dialog
          title={t('editor.goToSheet')}
          onClose={() => setOverview(null)}
          list={
            <SheetGrid
              count={count}
              current={sheet}
              pageColor={pageStyle.pageColor}
              draw={overview.draw}
              onChoose={show}
            />
          }
        >
          <SheetJump count={count} onChoose={show} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  position: { justifyContent: 'center', paddingHorizontal: 10 },
});
