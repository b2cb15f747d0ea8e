import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { IconButton } from '@/components/common/IconButton';
import type { Box } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { movedBlock, widenedBlock, withTextBeside } from '@/notebook/editor/textBlocks';
import { TOUCH_TARGET } from '@/theme/metrics';
import { toScreen } from '@/viewport/camera/camera';
import type { ViewportState } from '@/viewport/camera/state';
import { BlockHandle } from './BlockHandle';
import { ControlPill } from '../PinnedControls';

const GAP = 8;
const HEIGHT = 3 * TOUCH_TARGET;

interface BlockControlsProps {
  canvas: InkCanvas;
}

/** The bin and the handles of the block that is being typed, if there is one. */
export const BlockControls = memo(function BlockControls({ canvas }: BlockControlsProps) {
  const { t } = useTranslation();
  const { editor } = canvas;
  const isTyping = useStore(editor.status, (status) => status.typing !== null);
  return (
    isTyping && (
      <>
        <BlockHandle
          canvas={canvas}
          icon="move"
          testID="text-move"
          label={t('editor.moveText')}
          reshape={movedBlock}
        />
        <BlockHandle
          canvas={canvas}
          icon="code"
          testID="text-resize"
          label={t('editor.resizeText')}
          reshape={widenedBlock}
        />
        <IconButton
          icon="trash-outline"
          testID="text-delete"
          label={t('editor.deleteText')}
          // Android keeps Tab for moving the focus, and the next space must not press this.
          focusable={false}
          onPress={() => editor.deleteBlock()}
        />
      </>
    )
  );
});

function UprightPill({ canvas, top, right }: BlockControlsProps & Box) {
  const place = ({ camera, layout }: ViewportState) => {
    'worklet';
    const corner = toScreen(camera, { x: right, y: top });
    return {
      screenX: corner.screenX + GAP,
      screenY: clamp(corner.screenY, GAP, layout.window.height - HEIGHT - GAP),
    };
  };
  return (
    <ControlPill direction="column" follows={canvas.viewport.state} place={place}>
      <BlockControls canvas={canvas} />
    </ControlPill>
  );
}

/** The same to the right of the block, where they cover no text however the page is scrolled. */
export function BlockControlsInMargin({ canvas }: BlockControlsProps) {
  const { status, draft } = canvas.editor;
  const text = useStore(
    status,
    useShallow(({ typing }) => typing && withTextBeside(typing.block, draft.blocks)),
  );
  return text && <UprightPill canvas={canvas} {...text} />;
}
