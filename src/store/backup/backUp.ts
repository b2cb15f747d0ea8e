import { i18n } from '@/i18n';
import { fileNameOf } from '@/pdf/fileName';
import { joinBytes } from '@/platform/bytes';
import { timeSlices } from '@/platform/scheduling/timeSlices';
import { saveFile } from '@/platform/sharing/saveFile';
import { shareFile } from '@/platform/sharing/shareFile';
import { windows } from '@/platform/windows/windows';
import { backupOf, backupOfItems, deviceLibrary, liveEntries, scan, StorageError } from '@/storage';
import { loadLibrary } from '../library';
import { showToast } from '../toast';
import { done, endJob, failed, showOutcomeOf, startJob } from './dataJob';
import { noteBackup } from './history';
import { explain, nameOf, naming } from './messages';

const EXTENSION = 'essaybackup';
const MIME_TYPE = 'application/octet-stream';

/** Local, like the dates that the writer sees. */
function today(): string {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

async function saveBackup() {
  startJob('backUp');
  await loadLibrary();
  // Another window may have added to it. If storage fails, what memory holds must still get out.
  await scan(deviceLibrary).catch((error: unknown) => {
    if (deviceLibrary.opened.size === 0 && !deviceLibrary.hasUnsavedWork) throw error;
  });
  const unsaved = naming('unsavedElsewhere', await windows.unsavedElsewhere());
  if (liveEntries(deviceLibrary).length === 0)
    return unsaved[0] ? failed(unsaved[0]) : done(i18n.t('data.nothingToBackUp'));
  endJob();

  const startedAt = Date.now();
  const flawed = { leftOut: new Set<string>(), damaged: new Set<string>() };
  async function* pieces() {
    try {
      yield* backupOf(deviceLibrary, startJob('backUp'), (id, flaw) => flawed[flaw].add(id));
    } finally {
      endJob();
    }
  }
  const result = await saveFile({
    name: `Essay Notebook ${today()}.${EXTENSION}`,
    mimeType: MIME_TYPE,
    chunks: { [Symbol.asyncIterator]: pieces },
  });
  if (result === 'cancelled') return null;

  noteBackup(startedAt, { isComplete: flawed.leftOut.size + unsaved.length === 0 });
  const warnings = [
    ...naming('leftOut', [...flawed.leftOut].map(nameOf)),
    ...naming('damaged', [...flawed.damaged].map(nameOf)),
    ...unsaved,
  ];
  if (warnings.length === 0) return done(i18n.t('data.backedUp'));
  return failed([i18n.t('data.backedUpInPart'), ...warnings].join('\n'));
}

export const backUp = () =>
  showOutcomeOf(() => saveBackup().catch((error: unknown) => failed(explain(error, 'backUp'))));

async function backupOfDocument(id: string) {
  const entries = liveEntries(deviceLibrary).filter((entry) => entry.id === id);
  if (entries.length === 0) throw new StorageError('missing');
  const progress = { report() {}, pause: timeSlices() };
  const backup = backupOfItems(deviceLibrary, entries, progress, (_, flaw) => {
    if (flaw === 'leftOut') throw new StorageError('unreadable');
    showToast(naming(flaw, [nameOf(id)]).join());
  });
  const pieces: Uint8Array[] = [];
  for await (const piece of backup) pieces.push(piece);
  return joinBytes(pieces);
}

/** Shares a backup of one document. */
export async function sendEditableCopy(id: string): Promise<void> {
  try {
    const bytes = await backupOfDocument(id);
    await shareFile({
      name: fileNameOf(nameOf(id), EXTENSION),
      mimeType: MIME_TYPE,
      bytes,
    });
  } catch (error) {
    showToast(explain(error, 'send'));
  }
}
