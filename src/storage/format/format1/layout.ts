// Where letters stood when format 1 was written. It records only what has changed since.
import { BORROWED } from '@/notebook/text/advances.generated';
import {
  placingLines,
  wrappingCells,
  type CellBox,
  type TextMeasure,
} from '@/notebook/text/cellBoxes';
import { EMOJI, measuringCells, type Cell } from '@/notebook/text/cells';
import { mapping, type Steps } from '@/work/steps';

const REMEASURED = /[\u02bb\u2460-\u24ff\uf020-\uf0ff\p{Script=Arabic}،؛]/u;
const ESTIMATES: [RegExp, number][] = [
  [/\u2003/, 1],
  [/\p{Script=Arabic}/u, 0.46],
  [/\p{Script=Hebrew}/u, 0.54],
  [/\p{Zs}/u, 0.4],
  [/\p{So}/u, 0.85],
];
const USUAL_ESTIMATE = 0.62;

function withOldWidth(cell: Cell): Cell {
  const letter = cell.typed[0]!;
  if (EMOJI.test(cell.typed) || !(BORROWED.includes(letter) || REMEASURED.test(letter)))
    return cell;
  return { ...cell, width: ESTIMATES.find(([kind]) => kind.test(letter))?.[1] ?? USUAL_ESTIMATE };
}

/** Right-to-left letters, with the spaces, punctuation and numbers among and after them. */
const PHRASE = /R([RD. ]*[RD])?/g;
const NUMBER_OR_CELL = /D+(\.D+)*|./g;

function classOf({ cell: { typed } }: CellBox): string {
  if (/[\d\u0660-\u0669\u06f0-\u06f9]/.test(typed)) return 'D';
  if (/[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(typed)) return 'R';
  if (/[\p{L}\t]/u.test(typed)) return 'L';
  return /[.,:]/.test(typed) ? '.' : ' ';
}

/** A phrase was drawn from its right, in its letters' own proportions, stretched to its estimate. */
function turnPhrases(row: CellBox[], trueWidthOf: (box: CellBox) => number): void {
  for (const { index: first, 0: classes } of row.map(classOf).join('').matchAll(PHRASE)) {
    const phrase = row.slice(first, first + classes.length);
    let x = phrase[0]!.left;
    const scale =
      (phrase.at(-1)!.right - x) / phrase.reduce((sum, box) => sum + trueWidthOf(box), 0) || 0;
    for (const { index, 0: part } of [...classes.matchAll(NUMBER_OR_CELL)].reverse()) {
      for (const box of phrase.slice(index, index + part.length))
        Object.assign(box, { left: x, right: (x += trueWidthOf(box) * scale) });
    }
  }
}

/** Every line started at the left. */
export function* findingFormat1Boxes(paragraph: string, measure: TextMeasure): Steps<CellBox[]> {
  const trueWidths = new Map<Cell, number>();
  const asItWas = (cell: Cell) => {
    const old = withOldWidth(cell);
    trueWidths.set(old, cell.width);
    return old;
  };
  const cells = yield* mapping(yield* measuringCells(paragraph), asItWas, 1);
  const rows = yield* placingLines(yield* wrappingCells(cells, measure), measure, null);
  yield* mapping(rows, (row) => turnPhrases(row, ({ cell }) => trueWidths.get(cell)!));
  return rows.flat();
}
