import { useEffect, useState } from 'react';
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
  const [outcome, setOutcome] = useState<{ key: string; opening: Opening }>();
  const key = `${id} ${attempt}`;
  useEffect(() => {
    let mounted = true;
    const show = (opening: Opening) => mounted && setOutcome({ key, opening });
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
  }, [id, key]);
  return outcome?.key === key ? outcome.opening : OPENING;
}
