import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { IconButton } from '@/components/common/IconButton';
import { useShortcuts } from '@/gestures/useShortcuts';
import { blockBounds } from '@/notebook/text/layout';
import { movedBlock, widenedBlock } from '@/notebook/editor/textBlocks';
import { selectionFrame } from '@/notebook/tools/selection';
import { switchKeyboard } from '@/store/tools';
import { BlockHandle } from './BlockHandle';
import { PinnedControls } from './PinnedControls';

interface MarkControlsProps {
  canvas: InkCanvas;
}

/** The controls that float by the selection, or by the block that is being typed. */
export function MarkControls({ canvas }: MarkControlsProps) {
  const { t } = useTranslation();
  const { editor, viewport } = canvas;
  const selection = useStore(editor.status, (status) => status.selection);
  const block = useStore(editor.status, (status) => status.typing?.block);
  const deleteSelection = () => editor.deleteSelection();
  useShortcuts({
    'mod+Enter': () => {
      switchKeyboard(true);
      canvas.typeInView();
    },
    ...((selection || block) && { Escape: () => editor.deselect() }),
    ...(selection && { Delete: deleteSelection, Backspace: deleteSelection }),
  });

  if (block) {
    return (
      <PinnedControls viewport={viewport} beside={blockBounds(block)} count={3}>
        <IconButton
          icon="trash-outline"
          testID="text-delete"
          label={t('editor.deleteText')}
          // Android keeps Tab for moving the focus, and the next space must not press this.
          focusable={false}
          onPress={() => editor.deleteBlock()}
        />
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
      </PinnedControls>
    );
  }
  return (
    selection && (
      <PinnedControls viewport={viewport} beside={selectionFrame(selection)} count={1}>
        <IconButton
          icon="trash-outline"
          testID="selection-delete"
          label={t('editor.deleteSelection')}
          onPress={deleteSelection}
        />
      </PinnedControls>
    )
  );
}
