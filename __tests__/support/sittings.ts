import { listTrash } from '@/storage/library/trashListing';
import { earlierVersions } from '@/storage/versions/earlierVersions';
import { draftOf, noPause, write } from './writer';

/** Like `write`, and it keeps an earlier version at the first edit, as the app does. */
export async function sit(library, id: string, work, pause = noPause) {
  let keeping;
  await write(library, id, (draft, session) => {
    draft.onEdit(() => (keeping ??= session.keepVersion(pause)));
    return work(draft, session);
  });
  await keeping;
}

export const textOf = (draft) => draft.blocks.map(({ text }) => text).join('|');

/** Newest first. */
export async function versionContents(library, id: string) {
  const versions = await earlierVersions(library, id, noPause);
  return Promise.all(versions.map((version) => version.read(noPause)));
}

export const versionTexts = async (library, id: string) =>
  (await versionContents(library, id)).map(({ draft }) => textOf(draft));

export const deletedTexts = async (library) =>
  Promise.all((await listTrash(library)).map(async ({ id }) => textOf(await draftOf(library, id))));
