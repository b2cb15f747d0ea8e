import { useEffect, useState } from 'react';
import { struckPassagesOf, type StruckPassage } from '@/notebook/cleanCopy/struckPassages';
import type { Draft } from '@/notebook/document/draft';
import { timeSlices } from '@/platform/scheduling/timeSlices';

async function search(draft: Draft, signal: AbortSignal): Promise<StruckPassage[]> {
  const pause = timeSlices(signal);
  const passages: StruckPassage[] = [];
  for (const batch of struckPassagesOf(draft)) {
    passages.push(...batch);
    await pause();
  }
  return passages;
}

/** Null until the search has ended. The draft must be a snapshot. */
export function useStruckPassages(draft: Draft): StruckPassage[] | null {
  const [passages, setPassages] = useState<StruckPassage[] | null>(null);
  useEffect(() => {
    const cancel = new AbortController();
    search(draft, cancel.signal).then(setPassages, (error) => {
      if (!cancel.signal.aborted) throw error;
    });
    return () => cancel.abort();
  }, [draft]);
  return passages;
}
