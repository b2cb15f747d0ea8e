import { clamp } from '@/geometry/clamp';
import type { Stroke } from '@/ink/stroke';
import { ROW_HEIGHT, SHEET_HEIGHT } from '../paper';
import type { Extent } from './changes';
import type { EncodedInk } from './encodedInk';

/** How many sheets' worth of ink stay decoded, edited or not. */
const DECODED_SHEETS = 12;

/** A chunk or a paragraph. Immutable, so one that has changed or moved is a new object. */
interface InkSource extends Extent {
  ink: EncodedInk;
}

interface Decoded {
  source: InkSource;
  ink: EncodedInk;
  /** In the source's own coordinates. */
  strokes: readonly Stroke[];
  onPage: readonly Stroke[];
}

const heightOf = ({ top, bottom }: Extent) => clamp(bottom - top, ROW_HEIGHT, SHEET_HEIGHT);

/** The ink that was used last, decoded. */
export class DecodedCache {
  /** A Map keeps insertion order, so its first key is the least recently used. */
  private entries = new Map<string, Decoded>();
  private height = 0;

  holds(key: string, ink: EncodedInk): boolean {
    return this.entries.get(key)?.ink === ink;
  }

  read(
    key: string,
    source: InkSource,
    place: (strokes: readonly Stroke[]) => readonly Stroke[],
    decoded?: readonly Stroke[],
  ): Decoded {
    let entry = this.take(key);
    if (entry?.source !== source) {
      const { ink } = source;
      const strokes = entry?.ink === ink ? entry.strokes : (decoded ?? ink.decode(entry));
      entry = { source, ink, strokes, onPage: place(strokes) };
    }
    this.entries.set(key, entry);
    this.height += heightOf(source);
    while (this.height > DECODED_SHEETS * SHEET_HEIGHT)
      this.take(this.entries.keys().next().value!);
    return entry;
  }

  copy(): DecodedCache {
    return Object.assign(new DecodedCache(), {
      entries: new Map(this.entries),
      height: this.height,
    });
  }

  private take(key: string): Decoded | undefined {
    const entry = this.entries.get(key);
    if (entry) this.height -= heightOf(entry.source);
    this.entries.delete(key);
    return entry;
  }
}
