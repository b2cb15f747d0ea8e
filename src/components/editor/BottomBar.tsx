import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import type { PageStyle } from '@/notebook/paintPage';
import { usePalette } from '@/theme/usePalette';
import { HistoryButtons } from './HistoryButtons';
import { SheetPosition } from './overview/SheetPosition';
import { FingerSwitch } from './ToolSwitch';
import { BlockControls } from './typing/BlockControls';

interface BottomBarProps {
  canvas: InkCanvas;
  pageStyle: PageStyle;
  /** The top bar then has the sheet's number, Undo and Redo. */
  roomy: boolean;
  holdsFingerSwitch: boolean;
  typesInWindow: boolean;
}

/** The controls that have no room above a narrow page, or in its margin. */
export function BottomBar({
  canvas,
  pageStyle,
  roomy,
  holdsFingerSwitch,
  typesInWindow,
}: BottomBarProps) {
  const { t } = useTranslation();
  const borderColor = usePalette().line;
  const isTyping = useStore(canvas.editor.status, (status) => status.typing !== null);
  const closeBlock = () => canvas.editor.deselect();
  if (roomy && !isTyping) return null;
  return (
    <SafeAreaView edges={['bottom']} style={[styles.bar, { borderColor }]}>
      <View style={styles.position}>
        {!roomy && (
          <SheetPosition
            canvas={canvas}
            pageStyle={pageStyle}
            onJump={typesInWindow ? closeBlock : undefined}
          />
        )}
      </View>
      {holdsFingerSwitch && !isTyping && <FingerSwitch />}
      {typesInWindow ? (
        <IconButton
          icon="document-outline"
          testID="text-on-page"
          label={t('editor.typeOnPage')}
          onPress={() => canvas.viewport.send({ type: 'showView', mode: 'actual' })}
        />
      ) : (
        <BlockControls canvas={canvas} />
      )}
      {!roomy && <HistoryButtons canvas={canvas} />}
      {typesInWindow && <Chip testID="text-done" label={t('editor.done')} onPress={closeBlock} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, borderTopWidth: 1 },
  position: { flex: 1, alignItems: 'flex-start' },
});
