import bidiFactory, { type BidiCharTypeName } from 'bidi-js';
import type { Cell } from './cells';

const bidi = bidiFactory();

/** Text with none of these runs from left to right throughout. */
const MAY_TURN =
  /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

/** The library reads UTF-16 units, so a character that takes two is given as another of its class. */
const OF_CLASS: Partial<Record<BidiCharTypeName, string>> = {
  L: 'a',
  R: '\u05d0',
  AL: '\u0627',
  EN: '0',
  AN: '\u0660',
};

function unitFor({ typed }: Cell): string {
  if (typed.codePointAt(0)! <= 0xffff) return typed[0]!;
  return OF_CLASS[bidi.getBidiCharTypeName(typed)] ?? '!';
}

export interface Directions {
  /** Of the paragraph, by its first letter. */
  rightToLeft: boolean;
  lines: {
    /** For each cell. Odd ones run from right to left. */
    levels: Uint8Array;
    /** The cells' indexes, from the side at which the paragraph starts. */
    order: number[];
  }[];
}

/** The Unicode bidirectional algorithm on a wrapped paragraph. Null if it would change nothing. */
export function directionsOf(paragraph: string, lines: readonly Cell[][]): Directions | null {
  if (!MAY_TURN.test(paragraph)) return null;
  const texts = lines.map((line) => line.map(unitFor).join(''));
  const whole = bidi.getEmbeddingLevels(texts.join(''));
  const { level } = whole.paragraphs[0]!;
  let start = 0;
  return {
    rightToLeft: level === 1,
    // Each is reordered as a text of its own: the library misplaces a later line's last spaces.
    lines: texts.map((text) => {
      const levels = whole.levels.subarray(start, (start += text.length));
      const paragraphs = [{ start: 0, end: text.length - 1, level }];
      const fromLeft = bidi.getReorderedIndices(text, { levels, paragraphs });
      return { levels, order: level === 1 ? fromLeft.reverse() : fromLeft };
    }),
  };
}

/** Right-to-left text as it is seen from the left, where brackets face the other way. */
export const reversed = (text: string) =>
  Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character)
    .reverse()
    .join('');
