import { useLayoutEffect, useMemo } from 'react';
import type { DocumentInfo } from '@/notebook/document/details';
import { sortDocuments, withCorrectedDates } from '@/notebook/listing';
import { correctFutureDates, useDateCorrections } from '@/store/dateCorrections';
import { useLibrary } from '@/store/library';
import { useSettings } from '@/store/settings';

export function useSortedDocuments(): DocumentInfo[] {
  const listed = useLibrary((library) => library.listed);
  const isLoaded = useLibrary((library) => library.status === 'ready');
  useLayoutEffect(() => {
    if (isLoaded) correctFutureDates(listed);
  }, [isLoaded, listed]);

  const corrections = useDateCorrections((dates) => dates.corrections);
  const sortBy = useSettings((settings) => settings.sortBy);
  return useMemo(
    () => sortDocuments(withCorrectedDates(listed, corrections), sortBy),
    [listed, corrections, sortBy],
  );
}
