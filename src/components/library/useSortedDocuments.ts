import { useLayoutEffect, useMemo, useState } from 'react';
import type { DocumentInfo } from '@/notebook/document/details';
import { sortDocuments, withCorrectedDates } from '@/notebook/listing';
import { correctFutureDates, useDateCorrections } from '@/store/dateCorrections';
import { useLibrary } from '@/store/library';
import { useSettings } from '@/store/settings';

/** Stands still under the editor, where sorting at each autosave would take time from the pen. */
export function useSortedDocuments(): DocumentInfo[] {
  const current = useLibrary((library) => (library.editing ? null : library.documents));
  const [shown, setShown] = useState(current ?? []);
  if (current && current !== shown) setShown(current);

  const isLoaded = useLibrary((library) => library.status === 'ready');
  useLayoutEffect(() => {
    if (isLoaded && current) correctFutureDates(current);
  }, [isLoaded, current]);

  const corrections = useDateCorrections((dates) => dates.corrections);
  const sortBy = useSettings((settings) => settings.sortBy);
  return useMemo(
    () => sortDocuments(withCorrectedDates(shown, corrections), sortBy),
    [shown, corrections, sortBy],
  );
}
