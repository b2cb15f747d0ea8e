import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadGlossary } from '@/book/glossary';
import type { Destination } from '@/book/places';
import { Dialog } from '@/components/common/dialogs/Dialog';
import { useLoaded } from '@/hooks/useLoaded';
import { Meaning } from './Definition';
import { NotLoaded } from './NotLoaded';

interface TermDialogProps {
  termId: string;
  /** The open chapter, which needs no link to itself. */
  chapterId: string;
  onGoTo: (destination: Destination) => void;
  onClose: () => void;
}

/** A term's meaning, over the page that uses it. */
export function TermDialog({ termId, chapterId, onGoTo, onClose }: TermDialogProps) {
  const { t } = useTranslation();
  const { value: glossary, ...loading } = useLoaded(loadGlossary);
  const entry = glossary?.find(({ id }) => id === termId);
  const [leaving, setLeaving] = useState(false);
  const goToLesson = () => {
    onClose();
    onGoTo(entry!.taught);
  };
  return (
    <Dialog
      title={entry?.term ?? t('lookup.glossary')}
      onClose={onClose}
      makeWayFor={leaving ? goToLesson : undefined}
    >
      {entry ? (
        <Meaning
          entry={entry}
          link={
            entry.taught.chapterId === chapterId ? undefined : { onPress: () => setLeaving(true) }
          }
        />
      ) : (
        <NotLoaded {...loading} />
      )}
    </Dialog>
  );
}
