import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DamageNotice } from '@/components/data/DamageNotice';
import { SavingNotice } from '@/components/data/SavingNotice';
import { PalmGuard } from '@/gestures/PalmGuard';
import { useInkCanvas } from '@/hooks/useInkCanvas';
import { usePdfExport } from '@/hooks/usePdfExport';
import type { IdentifiedDetails } from '@/notebook/document/details';
import type { Editor } from '@/notebook/editor/editor';
import type { OpenDocument } from '@/storage';
import { usePalette } from '@/theme/usePalette';
import { BottomBar } from './BottomBar';
import { CleanCopyDialog } from './CleanCopyDialog';
import { DocumentBar } from './DocumentBar';
import { ExportProgress } from './ExportProgress';
import { panelWidthIn, SidePanel } from './SidePanel';
import { ToolTray } from './ToolTray';
import { useTypesInWindow } from './typing/useTypesInWindow';
import { WritingArea } from './WritingArea';

/** From this width every control fits the toolbar, and the panel fits beside the page. */
const ROOMY_WINDOW = 720;
/** From this width the finger switch fits on the tools' row. */
const ROOM_FOR_ALL_TOOLS = 360;

interface WorkspaceProps {
  document: OpenDocument;
  info: IdentifiedDetails;
  /** The book's diagram, which the notebook knows nothing about. */
  structure: (around: { editor: Editor; closeButton?: ReactNode }) => ReactNode;
  onBack: () => void;
}

export function Workspace({ document, info, structure, onBack }: WorkspaceProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const roomy = width >= ROOMY_WINDOW;
  const allToolsFit = width >= ROOM_FOR_ALL_TOOLS;
  const { canvas, ruler } = useInkCanvas(document);
  const [structureShown, setStructureShown] = useState(document.view.panelOpen);
  const showStructure = (panelOpen: boolean) => {
    setStructureShown(panelOpen);
    document.saveView({ panelOpen });
  };
  const [cleanCopyOf, setCleanCopyOf] = useState<OpenDocument['draft'] | null>(null);
  const exporting = usePdfExport(() => ({ info, draft: document.draft }));
  const pageIsRoomy = width - (structureShown ? panelWidthIn(width) : 0) >= ROOMY_WINDOW;
  const typesInWindow = useTypesInWindow(canvas);
  const workspace = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.card }]}
    >
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <DocumentBar
          info={info}
          canvas={canvas}
          roomy={roomy}
          structureShown={structureShown}
          onBack={onBack}
          actions={{
            structure: () => showStructure(!structureShown),
            'clean-copy': () => setCleanCopyOf(document.draft.snapshot()),
            share: () => exporting.share(),
            export: () => exporting.save(),
          }}
        />
        <ToolTray pageColor={info.pageColor} holdsFingerSwitch={allToolsFit} />
        <View style={[styles.desk, { borderColor: palette.line }]}>
          <View style={styles.fill}>
            <WritingArea
              canvas={canvas}
              ruler={ruler}
              roomy={pageIsRoomy}
              typesInWindow={typesInWindow}
              paper={info.paper}
              pageColor={info.pageColor}
            />
            {/* Over the page, so that a banner never moves it under the pen. */}
            <View style={styles.banners}>
              <SavingNotice />
              <DamageNotice documentId={info.id} />
              <ExportProgress job={exporting.job} />
            </View>
            {!pageIsRoomy && (
              <BottomBar
                canvas={canvas}
                pageStyle={info}
                roomy={roomy}
                holdsFingerSwitch={!allToolsFit}
                typesInWindow={typesInWindow}
              />
            )}
          </View>
          {structureShown && (
            <SidePanel
              title={t('editor.actions.structure')}
              roomy={roomy}
              onClose={() => showStructure(false)}
            >
              {(closeButton) => structure({ editor: canvas.editor, closeButton })}
            </SidePanel>
          )}
        </View>
      </SafeAreaView>
      {cleanCopyOf && (
        <CleanCopyDialog
          draft={cleanCopyOf}
          exporting={exporting}
          onClose={() => setCleanCopyOf(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
  return <PalmGuard contacts={canvas.contacts}>{workspace}</PalmGuard>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: { flex: 1, flexDirection: 'row', borderTopWidth: 1 },
  banners: { position: 'absolute', top: 0, left: 0, right: 0 },
});
