import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { IconButton } from '@/components/common/IconButton';
import { useShortcuts } from '@/gestures/useShortcuts';

interface HistoryButtonsProps {
  canvas: InkCanvas;
}

export function HistoryButtons({ canvas }: HistoryButtonsProps) {
  const { t } = useTranslation();
  const canUndo = useStore(canvas.editor.status, (status) => status.canUndo);
  const canRedo = useStore(canvas.editor.status, (status) => status.canRedo);
  const undo = () => canvas.editor.undo();
  const redo = () => canvas.editor.redo();
  useShortcuts({ 'mod+z': undo, 'mod+shift+z': redo, 'mod+y': redo });
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        testID="editor-undo"
        repeatable
        label={t('editor.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        testID="editor-redo"
        repeatable
        label={t('editor.redo')}
        disabled={!canRedo}
        onPress={redo}
      />
    </>
  );
}
