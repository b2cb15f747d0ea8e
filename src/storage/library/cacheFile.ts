import type { ZodMiniType } from '@/schema/zod';
import type { Files } from '@/platform/files/filesContract';
import { framed, wholeFrames } from '../format/frames';

/** A JSON value that can be worked out again, so that losing it costs only time. */
export function cacheFile<Value>(files: Files, path: string, schema: ZodMiniType<Value>) {
  return {
    async read(): Promise<Value | null> {
      try {
        const bytes = await files.read(path);
        return (
          bytes && schema.parse(JSON.parse(new TextDecoder().decode(wholeFrames(bytes)[0]?.body)))
        );
      } catch {
        return null;
      }
    },
    async write(value: Value): Promise<void> {
      try {
        await files.overwrite(path, framed([new TextEncoder().encode(JSON.stringify(value))]));
      } catch {
        // The old value may name something that has been deleted since.
        await files.remove(path).catch(() => {});
      }
    },
  };
}
