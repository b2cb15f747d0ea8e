import { strokeThrough } from '../../src/ink/stroke';
import { Draft } from '../../src/notebook/document/draft';
import { add, spliceText } from '../../src/notebook/document/commands';
import { SHEET_HEIGHT } from '../../src/notebook/paper';
import { spliceBetween } from '../../src/notebook/text/splice';
import { backupOf } from '../../src/storage/backup/writeBackup';
import { EditSession } from '../../src/storage/autosave/editSession';
import { listingOf } from '../../src/storage/library/listing';
import { createItem } from '../../src/storage/library/organize';
import { restore } from '../../src/storage/backup/restore';
import { denseSheet, scribble, seededRandom } from './handwriting';

export const PEN = { nib: 'pen', color: 'default', width: 1.5 } as const;
export const noPause = async () => {};
export const quietly = { report() {}, pause: noPause };

export const newDocument = (library, title = 'Draft', folderId = null) =>
  createItem(library, { kind: 'document', title, folderId, paper: 'ruled', pageColor: 'black' });

export const listed = (library, syncEnabled = false) => listingOf(library.entries, syncEnabled);

export const titlesIn = (library) =>
  listed(library)
    .documents.map(({ title }) => title)
    .sort();

export function draw(draft: Draft, y = 100) {
  const id = draft.takeStrokeId();
  const stroke = strokeThrough(scribble(seededRandom(id), 50, y), PEN, id);
  draft.perform(add({ strokes: [stroke] }));
  return stroke;
}

export function type(draft: Draft, text: string, id = 'block') {
  const old = draft.text.block(id);
  const block = { id, x: 36, y: 48, width: 400, fontSize: 12, text };
  draft.perform(old ? spliceText(id, spliceBetween(old.text, text)) : add({ blocks: [block] }));
}

/** Blank but for a dot at the edge of its last sheet. */
export function draftWithSheets(count: number) {
  const draft = new Draft();
  const dot = { x: 600, y: (count - 1) * SHEET_HEIGHT + 300, pressure: 0.5 };
  if (count > 1) draft.perform(add({ strokes: [strokeThrough([dot], PEN, draft.takeStrokeId())] }));
  return draft;
}

export function fillSheets(draft: Draft, count: number) {
  for (let sheet = 0; sheet < count; sheet++) {
    draft.perform(add({ strokes: denseSheet(sheet) }));
  }
}

/** Opens a document, lets `work` write in it, and closes it. */
export async function write(
  library,
  id: string,
  work: (draft: Draft, session: EditSession) => unknown,
) {
  const session = await EditSession.open(library, id);
  await work(session.draft, session);
  await session.close();
}

export const draftOf = async (library, id: string) => (await library.read(id)).draft;

/** All of a draft, in a form that compares quickly and ignores the sign of zero. */
export function pagesOf(draft: Draft) {
  const ink = Array.from({ length: draft.sheetCount }, (_, sheet) =>
    draft
      .strokesOn(sheet)
      .map((s) => [s.id, s.order, s.nib, s.color, s.width, s.x, s.y, s.points.join()].join()),
  );
  return { ink, text: draft.blocks.map((b) => [b.id, b.x, b.y, b.width, b.fontSize, b.text]) };
}

/** All that the writer can see of a library. */
export async function everythingIn(library) {
  const { documents, folders } = listed(library);
  const whole = documents.map(async ({ syncState, writtenAt, ...info }) => ({
    ...info,
    ...pagesOf(await draftOf(library, info.id)),
  }));
  return { folders, documents: await Promise.all(whole) };
}

export async function backupBytes(library, limits?) {
  const chunks = [];
  for await (const chunk of backupOf(library, quietly, () => {}, limits)) chunks.push(chunk);
  return new Uint8Array(Buffer.concat(chunks));
}

export const fileOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (offset: number, length: number) => bytes.slice(offset, offset + length),
});

export async function restoreBytes(library, bytes: Uint8Array) {
  return restore(library, fileOf(bytes), quietly);
}
