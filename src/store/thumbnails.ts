import * as z from 'zod/mini';
import { drawThumbnail } from '@/canvas/thumbnail';
import { Draft } from '@/notebook/draft';
import { cacheFile } from '@/storage/cacheFile';
import { thumbnailPath } from '@/storage/paths';
import { Turns } from '@/storage/turns';
import { deviceLibrary } from './deviceLibrary';
import { givingWayToPen } from './givingWay';

const thumbnailSchema = z.object({ updatedAt: z.number(), png: z.string() });

const thumbnailFile = (id: string) =>
  cacheFile(deviceLibrary.files, thumbnailPath(id), thumbnailSchema);

const drawings = new Turns();

/** Under the document's claim, so that no picture is written after its document was deleted. */
function redraw(id: string): Promise<string | undefined> {
  return deviceLibrary.use(id, async ({ contents }) => {
    if (contents?.subject.kind !== 'document') return undefined;
    const { updatedAt, subject } = contents;
    const png = await drawThumbnail(new Draft(contents.toSource()), subject);
    await thumbnailFile(id).write({ updatedAt, png });
    return png;
  });
}

/**
 * Shows the stored picture, then draws a new one if the document has changed since, however that
 * came about: an edit, a restore or sync.
 */
export async function loadThumbnail(
  id: string,
  updatedAt: number,
  signal: AbortSignal,
  show: (uri: string) => void,
): Promise<void> {
  const showPng = (png?: string) => png && !signal.aborted && show(`data:image/png;base64,${png}`);
  const stored = await thumbnailFile(id).read();
  showPng(stored?.png);
  if (stored?.updatedAt === updatedAt) return;
  const pause = givingWayToPen();
  await drawings.take(async () => {
    await pause();
    if (!signal.aborted) showPng(await redraw(id).catch(() => undefined));
  });
}
