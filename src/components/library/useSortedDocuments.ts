import { useMemo, useState } from 'react';
import type { DocumentInfo } from '@/notebook/document/details';
import { sortDocuments } from '@/notebook/listing';
import { useLibrary } from '@/store/library';
import { useSettings } from '@/store/settings';

/** Stands still under the editor, where sorting at each autosave would take time from the pen. */
export function useSortedDocuments(): DocumentInfo[] {
  const current = useLibrary((library) => (library.editing ? null : library.documents));
  const [shown, setShown] = useState(current ?? []);
  if (current && current !== shown) setShown(current);
  const sortBy = useSettings((settings) => settings.sortBy);
  return useMemo(() => sortDocuments(shown, sortBy), [shown, sortBy]);
}
