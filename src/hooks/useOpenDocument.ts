import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { reasonOf, type OpenDocument, type StorageErrorReason } from '@/storage';
import { openDocument } from '@/store/library';

type Opening =
  | { status: 'opening' }
  | { status: 'unavailable'; reason: StorageErrorReason; retry: () => void }
  | { status: 'open'; document: OpenDocument };

const OPENING: Opening = { status: 'opening' };

/** The editor that is leaving, which must let go of its document before the next can open it. */
let lastClosed: Promise<unknown> = Promise.resolve();

/** Opens a document, and closes it on unmount. */
export function useOpenDocument(id: string): Opening {
  const [attempt, setAttempt] = useState(0);
  // A store mounts the editor and runs its effects at once, so its first frame can show the page.
  const [outcomes] = useState(() => createStore(() => ({ key: '', opening: OPENING })));
  const outcome = useStore(outcomes);
  const key = `${id} ${attempt}`;
  useEffect(() => {
    let mounted = true;
    const show = (opening: Opening) => mounted && outcomes.setState({ key, opening });
    const retry = () => setAttempt((count) => count + 1);
    const opened = lastClosed.then(() => openDocument(id));
    opened.then(
      (document) => show({ status: 'open', document }),
      (error: unknown) => show({ status: 'unavailable', reason: reasonOf(error), retry }),
    );
    return () => {
      mounted = false;
      lastClosed = opened.then((document) => document.close()).catch(() => {});
    };
  }, [id, key, outcomes]);
  return outcome.key === key ? outcome.opening : OPENING;
}
