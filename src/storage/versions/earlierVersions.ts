import type { DocumentDetails } from '@/notebook/document/details';
import type { Draft } from '@/notebook/document/draft';
import { withSuffix } from '@/notebook/names';
import { inSlices } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { documentDetailsOf, newItem } from '../format/item';
import { duplicateItem } from '../library/duplicate';
import type { Library } from '../library/library';
import { versionsInLog } from './fromLog';
import { puttingTogether } from './pieces';
import { readArchive } from './segments';
import { thinned } from './thinning';

export interface VersionContent {
  draft: Draft;
  /** False if damage has cost it a paragraph or some ink. */
  isWhole: boolean;
}

/** A document as it stood before one sitting. */
export interface EarlierVersion {
  details: DocumentDetails;
  /** Tells it from the document's other versions. */
  updatedAt: number;
  writtenAt: number;
  sheetCount: number;
  /** It was kept before the document was last found damaged. */
  predatesDamage: boolean;
  read(pause: Pause): Promise<VersionContent>;
}

/** Newest first. It needs no lock, and no readable journal. */
export async function earlierVersions(library: Library, id: string, pause: Pause) {
  const { files } = library;
  const item = await library.read(id).catch(() => null);
  const damageCount = item?.damage.kept.length ?? 0;
  const { manifests, pieces } = await readArchive(files, id, pause);
  const versions = thinned(manifests).map((manifest): EarlierVersion => ({
    ...manifest,
    predatesDamage: manifest.damageCount < damageCount,
    read: (readingPause) => inSlices(puttingTogether(manifest, pieces), readingPause),
  }));
  const due = item?.versionsDue.filter((date) => !manifests.some((one) => one.updatedAt === date));
  for (const version of await versionsInLog(files, id, due ?? [], pause)) {
    const { details, updatedAt, writtenAt, damage, draft } = version;
    if (details.kind !== 'document') continue;
    versions.push({
      details,
      updatedAt,
      writtenAt,
      sheetCount: draft.sheetCount,
      predatesDamage: damage.kept.length < damageCount,
      read: async () => ({ draft, isWhole: true }),
    });
  }
  return versions.reverse();
}

/** Makes a new document of a version, beside document `id`. Resolves to the new one's id. */
export async function copyVersion(
  library: Library,
  id: string,
  version: EarlierVersion,
  pause: Pause,
) {
  const { draft } = await version.read(pause);
  const { title, folderId } = documentDetailsOf(library.entries.get(id)) ?? version.details;
  const blank = newItem({ ...version.details, kind: 'document', folderId, createdAt: 0 }, 0);
  const copy = await duplicateItem(
    library,
    { ...blank, draft },
    withSuffix(title, 'earlier version'),
  );
  return copy.id;
}
