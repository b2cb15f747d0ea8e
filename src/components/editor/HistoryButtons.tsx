import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/common/IconButton';
import { useShortcuts } from '@/gestures/useShortcuts';
import type { Editor } from '@/notebook/editor';

interface HistoryButtonsProps {
  editor: Editor;
}

export function HistoryButtons({ editor }: HistoryButtonsProps) {
  const { t } = useTranslation();
  const canUndo = useStore(editor.status, (status) => status.canUndo);
  const canRedo = useStore(editor.status, (status) => status.canRedo);
  const undo = () => editor.undo();
  const redo = () => editor.redo();
  useShortcuts({ 'mod+z': undo, 'mod+shift+z': redo, 'mod+y': redo });
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        testID="editor-undo"
        label={t('editor.undo')}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        testID="editor-redo"
        label={t('editor.redo')}
        disabled={!canRedo}
        onPress={redo}
      />
    </>
  );
}
