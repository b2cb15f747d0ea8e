import { useState } from 'react';
import { DocumentUnavailable } from '@/components/data/DocumentUnavailable';
import { Workspace } from '@/components/editor/Workspace';
import { StructurePanel } from '@/components/learn/StructurePanel';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { ScreenProps } from '@/navigation/routes';
import { useLibrary } from '@/store/library';
import type { OpenDocument } from '@/storage';

interface OpenEditorProps {
  documentId: string;
  document: OpenDocument;
  onBack: () => void;
}

function OpenEditor({ documentId, document, onBack }: OpenEditorProps) {
  const info = useLibrary((library) => library.documents.find(({ id }) => id === documentId));
  const [kindId, setKindId] = useState(document.view.panelKind);
  if (!info) return <DocumentUnavailable reason="missing" onBack={onBack} />;
  const chooseKind = (panelKind: string) => {
    setKindId(panelKind);
    document.saveView({ panelKind });
  };
  return (
    <Workspace
      document={document}
      info={info}
      structure={<StructurePanel kindId={kindId} onChooseKind={chooseKind} />}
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
