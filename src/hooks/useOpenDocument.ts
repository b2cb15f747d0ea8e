import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { openingFor, outcomeAhead, type Outcome } from '@/store/opening';

/** Opens a document, and closes it on unmount. `outcome` is null until it is known. */
export function useOpenDocument(id: string): { outcome: Outcome | null; retry: () => void } {
  const [attempt, setAttempt] = useState(0);
  const key = `${id} ${attempt}`;
  // A store mounts the editor and runs its effects at once, so its first frame can show the page.
  const [latest] = useState(() => createStore(() => ({ key, outcome: outcomeAhead(id) })));
  useEffect(() => {
    let mounted = true;
    const opening = openingFor(id);
    void opening.settled.then((outcome) => mounted && latest.setState({ key, outcome }));
    return () => {
      mounted = false;
      opening.close();
    };
  }, [id, key, latest]);
  const outcome = useStore(latest, (known) => (known.key === key ? known.outcome : null));
  return { outcome, retry: () => setAttempt(attempt + 1) };
}
