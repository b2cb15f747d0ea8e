import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useSystemBack } from '@/components/common/useSystemBack';
import { useShortcuts } from '@/gestures/useShortcuts';
import { shiftBelowThemselves } from '@/notebook/editor/copies';
import { selectionFrame } from '@/notebook/tools/selection';
import { useClipboard } from '@/store/clipboard';
import { useActiveTools } from '@/store/tools';
import { RAISED_SHADOW, SPACING } from '@/theme/metrics';
import { PinnedControls } from './PinnedControls';

const ACTIONS = ['cut', 'copy', 'duplicate', 'delete'] as const;

interface SelectionControlsProps {
  canvas: InkCanvas;
}

/** What can be done with the lasso's selection, and Paste. */
export function SelectionControls({ canvas }: SelectionControlsProps) {
  const { t } = useTranslation();
  const { editor, viewport } = canvas;
  const selection = useStore(editor.status, (status) => status.selection);
  const copied = useClipboard((clipboard) => clipboard.marks);
  const hasLasso = useActiveTools((tools) => tools.tool === 'lasso');

  const actions = selection && {
    cut() {
      useClipboard.setState({ marks: selection });
      editor.deleteSelection();
    },
    copy: () => useClipboard.setState({ marks: selection }),
    duplicate: () => editor.addCopies(selection, shiftBelowThemselves(selection)),
    delete: () => editor.deleteSelection(),
  };
  const paste = () => {
    // What is pasted is selected, and only the lasso can drag it into place.
    useActiveTools.setState({ tool: 'lasso', keyboard: false });
    if (copied) canvas.paste(copied);
  };
  useSystemBack(selection !== null, () => editor.deselect());
  useShortcuts({
    ...(copied && { 'mod+v': paste }),
    ...(actions && {
      'mod+x': actions.cut,
      'mod+c': actions.copy,
      'mod+d': actions.duplicate,
      Delete: actions.delete,
      Backspace: actions.delete,
      Escape: () => editor.deselect(),
    }),
  });

  return (
    <>
      {copied && hasLasso && (
        <View style={styles.corner}>
          <Button
            icon="clipboard-outline"
            testID="selection-paste"
            label={t('editor.selection.paste')}
            style={styles.paste}
            onPress={paste}
          />
        </View>
      )}
      {selection && actions && (
        <PinnedControls viewport={viewport} beside={selectionFrame(selection)}>
          {ACTIONS.map((action) => (
            <Tappable
              key={action}
              testID={`selection-${action}`}
              style={styles.action}
              onPress={actions[action]}
            >
              <Label variant="small" maxFontSizeMultiplier={1.2} style={styles.actionName}>
                {t(`editor.selection.${action}`)}
              </Label>
            </Tappable>
          ))}
        </PinnedControls>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACING + 8, bottom: 2 * SPACING },
  action: { justifyContent: 'center', paddingHorizontal: 12 },
  actionName: { fontWeight: '600' },
  paste: { boxShadow: RAISED_SHADOW },
});
