import * as z from '@/schema/zod';
import type { Draft } from '@/notebook/document/draft';
import type { PageStyle } from '@/notebook/paintPage';
import { sheetBox } from '@/notebook/paper';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { backgroundSlices } from '@/platform/scheduling/timeSlices';
import { documentDetailsOf } from '../format/item';
import { jsonValue } from '../format/json';
import { thumbnailPath } from '../journal/paths';
import { cacheFile } from './cacheFile';
import type { Library } from './library';

const thumbnailSchema = z.object({ updatedAt: z.number(), png: z.string() });
type Thumbnail = z.infer<typeof thumbnailSchema>;

const drawings = new TaskQueue();

interface ThumbnailRequest {
  id: string;
  updatedAt: number;
  signal: AbortSignal;
  /** Gives a PNG of the first sheet, in base64. */
  draw(draft: Draft, style: PageStyle): Promise<string>;
  show(thumbnail: Thumbnail): void;
}

/**
 * Shows the stored picture, then draws a new one if the document has changed since, however that
 * came about: an edit, a restore or sync.
 */
export async function loadThumbnail(
  library: Library,
  { id, updatedAt, signal, draw, show }: ThumbnailRequest,
): Promise<void> {
  const file = cacheFile(library, thumbnailPath(id), jsonValue(thumbnailSchema));
  const offer = (thumbnail?: Thumbnail | null) => thumbnail && !signal.aborted && show(thumbnail);
  // Under the document's lock, so that no picture is written after its document was deleted.
  const redraw = () =>
    library.use(id, async ({ item }) => {
      const details = documentDetailsOf(item);
      if (!item || !details) return undefined;
      const [draft, date] = [item.draft.snapshot(), item.updatedAt];
      // Leaves `draw` only the painting, which cannot pause.
      await library.inSlices(draft.prepareInSteps(sheetBox(0)));
      const drawn = { updatedAt: date, png: await draw(draft, details) };
      await file.write(drawn);
      return drawn;
    });

  const stored = await file.read();
  offer(stored);
  if (stored?.updatedAt === updatedAt) return;
  const pause = backgroundSlices();
  await drawings.run(async () => {
    await pause();
    if (!signal.aborted) offer(await redraw().catch(() => undefined));
  });
}
