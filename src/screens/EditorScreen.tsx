import { useState } from 'react';
import { DocumentUnavailable } from '@/components/data/DocumentUnavailable';
import { Workspace } from '@/components/editor/Workspace';
import type { PanelPlace, StructurePanelProps } from '@/components/learn/panel/StructurePanel';
import { useDocumentDetails } from '@/hooks/useDocumentDetails';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { usePlan } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import type { Editor } from '@/notebook/editor/editor';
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
  const info = useDocumentDetails(documentId);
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
  const { outcome, retry } = useOpenDocument(documentId);
  const back = () => navigation.popTo('Library');
  if (!outcome) return null;
  if ('reason' in outcome)
    return <DocumentUnavailable reason={outcome.reason} onBack={back} onRetry={retry} />;
  return (
    <OpenEditor
      key={documentId}
      documentId={documentId}
      document={outcome.document}
      onBack={back}
    />
  );
}
