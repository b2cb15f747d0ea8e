import { useState } from 'react';
import { DocumentUnavailable } from '@/components/data/DocumentUnavailable';
import { Workspace } from '@/components/editor/Workspace';
import type { PanelPlace, StructurePanelProps } from '@/components/learn/panel/StructurePanel';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import type { Editor } from '@/notebook/editor/editor';
import { useLibrary } from '@/store/library';
import type { OpenDocument } from '@/storage';
import { StructurePanel } from './lazyBook';

type PanelBesidePageProps = Omit<StructurePanelProps, 'plan'> & { editor: Editor };

function PanelBesidePage({ editor, ...panel }: PanelBesidePageProps) {
  return <StructurePanel {...panel} plan={usePlan(editor)} />;
}

interface OpenEditorProps {
  documentId: string;
  document: OpenDocument;
  onBack: () => void;
}

function OpenEditor({ documentId, document, onBack }: OpenEditorProps) {
  const info = useLibrary((library) => library.documents.find(({ id }) => id === documentId));
  const [place, setPlace] = useState<PanelPlace>(document.view);
  if (!info) return <DocumentUnavailable reason="missing" onBack={onBack} />;
  const movePanel = (change: Partial<PanelPlace>) => {
    setPlace({ ...place, ...change });
    document.saveView(change);
  };
  return (
    <Workspace
      document={document}
      info={info}
      structure={(around) => <PanelBesidePage {...around} place={place} onMove={movePanel} />}
      onBack={onBack}
    />
  );
}

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { documentId } = route.params;
  const opening = useOpenDocument(documentId);
  const back = () => navigation.popTo('Library');
  if (opening.status === 'opening') return null;
  if (opening.status === 'unavailable')
    return <DocumentUnavailable reason={opening.reason} onBack={back} onRetry={opening.retry} />;
  return (
    <OpenEditor
      key={documentId}
      documentId={documentId}
      document={opening.document}
      onBack={back}
    />
  );
}
