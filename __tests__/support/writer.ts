import { strokeThrough } from '../../src/ink/stroke';
import { Draft } from '../../src/notebook/draft';
import { editOf } from '../../src/notebook/edit';
import { backupOf } from '../../src/storage/backupFile';
import { Editing } from '../../src/storage/editing';
import { listingOf } from '../../src/storage/listing';
import { createItem } from '../../src/storage/organise';
import { checkBackup, restore } from '../../src/storage/restore';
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
  draft.apply(editOf({ added: { strokes: [stroke] } }));
  return stroke;
}

export function type(draft: Draft, text: string, id = 'block') {
  const removed = { blocks: draft.blocks.filter((block) => block.id === id) };
  const block = { id, x: 36, y: 48, width: 400, fontSize: 12, text };
  draft.apply(editOf({ removed, added: { blocks: [block] } }));
}

export function fillSheets(draft: Draft, count: number) {
  for (let sheet = 0; sheet < count; sheet++) {
    draft.apply(editOf({ added: { strokes: denseSheet(sheet) } }));
  }
}

/** Opens a document, lets `work` write in it, and closes it. */
export async function write(
  library,
  id: string,
  work: (draft: Draft, editing: Editing) => unknown,
) {
  const editing = await Editing.open(library, id);
  await work(editing.draft, editing);
  await editing.close();
}

export const draftOf = async (library, id: string) =>
  new Draft((await library.read(id)).toSource());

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
  const whole = documents.map(async ({ syncState, ...info }) => ({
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
  await checkBackup(fileOf(bytes), quietly);
  return restore(library, fileOf(bytes), quietly);
}
