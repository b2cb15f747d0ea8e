import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/common/dialogs/Dialog';
import type { PageStyle } from '@/notebook/paintPage';
import { createDocument } from '@/store/library';
import { useSettings } from '@/store/settings';
import { Dropdown } from './Dropdown';
import { NameForm } from './NameForm';
import { PageStyleFields } from './PageStyleFields';
import { UNFILED, useFolderChoices } from './folders/useFolderChoices';

interface NewDocumentDialogProps {
  /** The folder that starts out chosen. */
  folderId: string | null;
  onCreated: (documentId: string) => void;
  onClose: () => void;
}

export function NewDocumentDialog({ folderId, onCreated, onClose }: NewDocumentDialogProps) {
  const { t } = useTranslation();
  const paper = useSettings((settings) => settings.defaultPaper);
  const [style, setStyle] = useState<PageStyle>({ paper, pageColor: 'black' });
  const [picked, setPicked] = useState(folderId ?? UNFILED);
  const choices = useFolderChoices();
  const folder = choices.find(({ value }) => value === picked);
  return (
    <Dialog holdsTyping title={t('library.newDocument')} onClose={onClose}>
      <NameForm
        kind="title"
        testID="new"
        save={(title) => createDocument({ ...style, title, folderId: folder?.folderId ?? null })}
        onSaved={onCreated}
      >
        <PageStyleFields
          testID="new"
          value={style}
          onChange={(change) => setStyle((before) => ({ ...before, ...change }))}
        />
        <Dropdown
          label={t('library.folder')}
          testID="new-folder"
          choices={choices}
          value={folder?.value ?? UNFILED}
          onChange={setPicked}
        />
      </NameForm>
    </Dialog>
  );
}
