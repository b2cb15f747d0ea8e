import { reasonOf, type OpenDocument, type StorageErrorReason } from '@/storage';
import { openDocument } from './library';

export type Outcome = { document: OpenDocument } | { reason: StorageErrorReason };

/** A tap that shows nothing for longer than this seems to have been missed. */
const LONGEST_WAIT_MS = 100;

/** The editor that is leaving, which must let go of its document before the next can open it. */
let lastClosed: Promise<unknown> = Promise.resolve();

/** One try at opening a document for an editor. */
class Opening {
  outcome: Outcome | null = null;
  readonly settled: Promise<Outcome>;
  private readonly opened: Promise<OpenDocument>;

  constructor(readonly id: string) {
    this.opened = lastClosed.then(() => openDocument(id));
    this.settled = this.opened.then(
      (document) => (this.outcome = { document }),
      (error: unknown) => (this.outcome = { reason: reasonOf(error) }),
    );
  }

  close(): void {
    lastClosed = this.opened.then((document) => document.close()).catch(() => {});
  }
}

/** Begun before its editor is shown, and not yet taken over by it. */
let ahead: Opening | null = null;

/** For when no editor will come for the document that was opened ahead. */
export function dropOpeningAhead(): void {
  ahead?.close();
  ahead = null;
}

/**
 * Reads a document before its editor is shown, which then arrives whole and not blank. Resolves
 * when the editor should be shown, to false if it is no longer wanted.
 */
export async function openAhead(id: string): Promise<boolean> {
  dropOpeningAhead();
  const opening = (ahead = new Opening(id));
  await Promise.race([opening.settled, new Promise((end) => setTimeout(end, LONGEST_WAIT_MS))]);
  return ahead === opening;
}

export const outcomeAhead = (id: string) => (ahead?.id === id ? ahead.outcome : null);

/** The caller must close it. */
export function openingFor(id: string): Opening {
  if (ahead?.id !== id) dropOpeningAhead();
  const opening = ahead ?? new Opening(id);
  ahead = null;
  return opening;
}
