import type { Draft } from '../document/draft';
import type { TextBlock } from '../document/marks';
import { ROW_BASELINE, ROW_HEIGHT, SHEET_WIDTH } from '../paper';
import { cellBoxesOf } from '../text/cellBoxes';
import { layOutParagraph, splitParagraphs } from '../text/layout';
import { essayBlocks } from './paragraphs';
import { struckAmong, type WordPlace } from './strikes';

/** Words in a row that are struck through, and a little of the text on either side. */
export interface StruckPassage {
  before: string;
  words: string;
  after: string;
}

interface Word extends WordPlace {
  /** Its range in the paragraph's text. */
  start: number;
  end: number;
}

const CONTEXT_WORDS = 3;
const LETTER = /[\p{L}\p{N}\p{S}]/u;
/** Inside a word, as in "don't" and "3.5". */
const JOINERS = /^['’.,\u00ad]?$/;
/** Scripts with no spaces between words, where each character is struck by itself. */
const UNSPACED = /[\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u;

function wordsByRow(paragraph: string, block: TextBlock, top: number): Map<number, Word[]> {
  const rows = new Map<number, Word[]>();
  let open: Word | undefined;
  for (const { row, start, end, ...cell } of cellBoxesOf(paragraph, block)) {
    const typed = paragraph.slice(start, end);
    if (!LETTER.test(typed)) continue;
    const [left, right] = [block.x + cell.left, block.x + cell.right];
    const baseline = top + row * ROW_HEIGHT + ROW_BASELINE;
    const alone = UNSPACED.test(typed);
    if (!alone && open?.baseline === baseline && JOINERS.test(paragraph.slice(open.end, start))) {
      Object.assign(open, {
        left: Math.min(open.left, left),
        right: Math.max(open.right, right),
        end,
      });
      continue;
    }
    const word = { left, right, baseline, fontSize: block.fontSize, start, end };
    if (!rows.has(baseline)) rows.set(baseline, []);
    rows.get(baseline)!.push(word);
    open = alone ? undefined : word;
  }
  return rows;
}

function passagesOf(paragraph: string, words: Word[], struck: Set<Word>): StruckPassage[] {
  const passages: StruckPassage[] = [];
  for (let first = 0; first < words.length; first++) {
    if (!struck.has(words[first]!)) continue;
    let last = first;
    while (struck.has(words[last + 1]!)) last++;
    const [{ start }, { end }] = [words[first]!, words[last]!];
    const from = first > CONTEXT_WORDS ? words[first - CONTEXT_WORDS]!.start : 0;
    const to = words[last + CONTEXT_WORDS + 1] && words[last + CONTEXT_WORDS]!.end;
    passages.push({
      before: (from ? '…' : '') + paragraph.slice(from, start).trimStart(),
      words: paragraph.slice(start, end),
      after: paragraph.slice(end, to) + (to ? '…' : ''),
    });
    first = last;
  }
  return passages;
}

/**
 * What is crossed out in ink but would be in a clean copy, in reading order. It comes in many small
 * batches, most of them empty, so that the caller can pause between them.
 */
export function* struckPassagesOf(draft: Draft): Generator<StruckPassage[], void> {
  const inkBetween = (top: number, bottom: number) =>
    draft.marksIn({ left: 0, right: SHEET_WIDTH, top, bottom }).strokes;
  for (const block of essayBlocks(draft.blocks)) {
    let bottom = block.y;
    for (const paragraph of splitParagraphs(block.text)) {
      const top = bottom;
      bottom += layOutParagraph(paragraph, block).length * ROW_HEIGHT;
      const rows = inkBetween(top, bottom).length > 0 ? wordsByRow(paragraph, block, top) : [];
      const [words, struck] = [[] as Word[], new Set<Word>()];
      for (const [baseline, row] of rows) {
        words.push(...row);
        const strokes = inkBetween(baseline - block.fontSize, baseline);
        for (const word of struckAmong(row, strokes)) struck.add(word);
        yield [];
      }
      yield passagesOf(paragraph, words, struck);
    }
  }
}
