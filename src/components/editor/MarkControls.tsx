import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { IconButton } from '@/components/common/IconButton';
import { useShortcuts } from '@/gestures/useShortcuts';
import { selectionFrame } from '@/notebook/tools/selection';
import { switchKeyboard } from '@/store/tools';
import { PinnedControls } from './PinnedControls';

interface MarkControlsProps {
  canvas: InkCanvas;
}

/** The controls that float by the selection, and the keys that open and close a block. */
export function MarkControls({ canvas }: MarkControlsProps) {
  const { t } = useTranslation();
  const { editor, viewport } = canvas;
  const selection = useStore(editor.status, (status) => status.selection);
  const isTyping = useStore(editor.status, (status) => status.typing !== null);
  const deleteSelection = () => editor.deleteSelection();
  useShortcuts({
    'mod+Enter': () => {
      switchKeyboard(true);
      canvas.typeInView();
    },
    ...((selection || isTyping) && { Escape: () => editor.deselect() }),
    ...(selection && { Delete: deleteSelection, Backspace: deleteSelection }),
  });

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
