import type { Steps } from '@/work/steps';
import { framing, readingWhole } from '../format/frames';
import { encodingJson, type JsonReader } from '../format/json';
import type { Library } from './library';

/** A JSON value that can be worked out again, so that losing it costs only time. */
export function cacheFile<Value>(library: Library, path: string, decoding: JsonReader<Value>) {
  const { files } = library;
  function* reading(bytes: Uint8Array): Steps<Value | null> {
    const [frame] = yield* readingWhole(bytes);
    return frame ? yield* decoding(frame.body) : null;
  }
  function* writing(value: Value): Steps<Uint8Array> {
    return yield* framing([yield* encodingJson(value)]);
  }
  return {
    async read(): Promise<Value | null> {
      try {
        const bytes = await files.read(path);
        return bytes && (await library.inSlices(reading(bytes)));
      } catch {
        return null;
      }
    },
    /** Other work goes on while the value is encoded, so `isStillFit` has the last word. */
    async write(value: Value, isStillFit = () => true): Promise<void> {
      try {
        const bytes = await library.inSlices(writing(value));
        if (isStillFit()) await files.overwrite(path, bytes);
      } catch {
        // The old value may name something that has been deleted since.
        await files.remove(path).catch(() => {});
      }
    },
  };
}
