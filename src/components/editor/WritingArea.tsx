import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { PageView } from '@/canvas/PageView';
import type { RulerPose } from '@/canvas/rulerPose';
import { useSystemBack } from '@/components/common/useSystemBack';
import { ViewportFrame } from '@/components/viewport/ViewportFrame';
import type { LiveValue } from '@/gestures/contracts';
import { useShortcuts } from '@/gestures/useShortcuts';
import type { PageStyle } from '@/notebook/paintPage';
import { switchKeyboard, useActiveTools } from '@/store/tools';
import { usePalette } from '@/theme/usePalette';
import { BlockControlsInMargin } from './typing/BlockControls';
import { BlockField } from './typing/BlockField';
import type { OpenBlockProps } from './typing/useBlockInput';
import { WindowField } from './typing/WindowField';
import { RulerView } from './RulerView';
import { SelectionControls } from './SelectionControls';

interface WritingAreaProps extends PageStyle {
  canvas: InkCanvas;
  ruler: LiveValue<RulerPose>;
  /** Whether the page's margin has room for a text block's controls. */
  roomy: boolean;
  typesInWindow: boolean;
}

interface FieldSlotProps extends Pick<WritingAreaProps, 'canvas' | 'pageColor'> {
  Field: ComponentType<OpenBlockProps>;
}

/** A component of its own, so that a key renders nothing but the field. */
function FieldSlot({ Field, canvas, pageColor }: FieldSlotProps) {
  const typing = useStore(canvas.editor.status, (status) => status.typing);
  useSystemBack(typing !== null, () => canvas.editor.deselect());
  useShortcuts({ ...(typing && { Escape: () => canvas.editor.deselect() }) });
  return (
    typing && <Field key={typing.block.id} canvas={canvas} typing={typing} pageColor={pageColor} />
  );
}

export function WritingArea({
  canvas,
  ruler,
  roomy,
  typesInWindow,
  paper,
  pageColor,
}: WritingAreaProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const rulerShown = useActiveTools((tools) => tools.ruler);
  useShortcuts({
    'mod+Enter': () => {
      switchKeyboard(true);
      canvas.typeInView();
    },
  });
  return (
    <View style={styles.area}>
      <ViewportFrame
        testID="editor-canvas"
        label={t('editor.page')}
        viewport={canvas.viewport}
        onPointer={canvas.route}
        controls={
          <>
            <SelectionControls canvas={canvas} />
            {roomy && <BlockControlsInMargin canvas={canvas} />}
          </>
        }
      >
        <PageView source={canvas} paper={paper} pageColor={pageColor} deskColor={palette.desk} />
        {!typesInWindow && <FieldSlot Field={BlockField} canvas={canvas} pageColor={pageColor} />}
        {rulerShown && <RulerView viewport={canvas.viewport} pose={ruler} />}
      </ViewportFrame>
      {typesInWindow && <FieldSlot Field={WindowField} canvas={canvas} pageColor={pageColor} />}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
