import { moveStroke, pathOf, strokeThrough, type InkPoint, type Stroke } from '@/ink/stroke';
import { ROW_HEIGHT, SHEET_WIDTH } from '../../paper';
import { cellBoxesOf, rowAt, spansOf, type CellBox, type Span } from '../../text/cellBoxes';
import type { TextFrame } from '../marks';
import { isGone, pieceId, type Anchor, type MarkedWord } from './anchor';
import { clipPath } from './clipPath';

/** A mark whose words are gone is narrowed to this, and stands this far from the text. */
const MARGIN = { width: 26, gap: 5 };
/** Edges are stored rounded, so smaller differences than this are no change. */
const TOLERANCE = 0.25;

interface Edges {
  left: number;
  right: number;
}

/** Neighboring marked words that are still side by side: where they were, and where they are. */
interface Run {
  drawn: Edges;
  now: Span;
}

interface AnnotatedText {
  text: string;
  anchors: readonly Anchor[];
  frame: TextFrame;
  top: number;
}

const widthOf = ({ left, right }: Edges) => right - left;
const areClose = (a: number, b: number) => Math.abs(a - b) < TOLERANCE;

/** A word that has itself come to wrap is shared out among its rows. */
function runsOfWord(cells: readonly CellBox[], [start, end, left, right]: MarkedWord): Run[] {
  const spans = spansOf(cells, start, end).filter((span) => widthOf(span) > 0);
  const scale = (right - left) / spans.reduce((sum, span) => sum + widthOf(span), 0);
  let edge = left;
  return spans.map((now) => ({
    now,
    drawn: { left: edge, right: (edge += widthOf(now) * scale) },
  }));
}

function runsOf(cells: readonly CellBox[], words: readonly MarkedWord[]): Run[] {
  const runs: Run[] = [];
  for (const next of words.flatMap((word) => (isGone(word) ? [] : runsOfWord(cells, word)))) {
    const last = runs.at(-1);
    const continues =
      last?.now.row === next.now.row &&
      areClose(next.now.left - last.now.right, next.drawn.left - last.drawn.right);
    if (!continues) runs.push(next);
    else [last.now.right, last.drawn.right] = [next.now.right, next.drawn.right];
  }
  return runs;
}

function runInMargin({ bounds, width }: Stroke, frame: TextFrame, row: number): Run {
  const drawn = { left: bounds.left + width / 2, right: bounds.right - width / 2 };
  const room = Math.min(widthOf(drawn), MARGIN.width - width);
  const before = -MARGIN.gap - MARGIN.width / 2;
  const after = Math.min(frame.width - before, SHEET_WIDTH - frame.x - MARGIN.width / 2);
  const middle = frame.x >= MARGIN.width ? before : after;
  return { drawn, now: { row, left: middle - room / 2, right: middle + room / 2 } };
}

function placeMark(
  stroke: Stroke,
  words: readonly MarkedWord[],
  cells: readonly CellBox[],
  { frame, top }: AnnotatedText,
): Stroke[] {
  const onPage = (path: InkPoint[], { drawn, now }: Run) =>
    path.map(({ x, y, pressure }) => {
      // Only what lies over the words stretches with them.
      const inside = Math.min(Math.max(x, drawn.left), drawn.right);
      const along = ((inside - drawn.left) / widthOf(drawn) || 0) * widthOf(now);
      return {
        x: frame.x + now.left + along + x - inside,
        y: top + now.row * ROW_HEIGHT + y,
        pressure,
      };
    });
  const partOver = ({ drawn }: Run) => {
    // A cut end is round, so it is drawn back until the ink stops where its word does.
    const inset = Math.min(stroke.width / 2, widthOf(drawn) / 3);
    return clipPath(
      pathOf(stroke),
      areClose(drawn.left, words[0]![2]) ? -Infinity : drawn.left + inset,
      areClose(drawn.right, words.at(-1)![3]) ? Infinity : drawn.right - inset,
    );
  };

  const runs = runsOf(cells, words);
  const [{ drawn, now } = { drawn: null, now: null }] = runs;
  if (drawn && runs.length === 1 && !words.some(isGone) && areClose(widthOf(drawn), widthOf(now)))
    return [
      moveStroke(stroke, { x: frame.x + now.left - drawn.left, y: top + now.row * ROW_HEIGHT }),
    ];

  const paths = runs.flatMap((run) => partOver(run).map((path) => onPage(path, run)));
  if (paths.length === 0)
    paths.push(onPage(pathOf(stroke), runInMargin(stroke, frame, rowAt(cells, words[0]![0]))));
  return paths.map((path, index) =>
    strokeThrough(path, stroke, pieceId(stroke.id, index, paths.length), stroke.order),
  );
}

/** Puts a paragraph's annotations, each stored from its block's left and its row's top, on the page. */
export function placeAnnotations(strokes: readonly Stroke[], paragraph: AnnotatedText): Stroke[] {
  const { text, frame, top } = paragraph;
  const cells = cellBoxesOf(text, frame);
  const anchors = new Map(paragraph.anchors.map((anchor) => [anchor.id, anchor]));
  return strokes.flatMap((stroke) => {
    const anchor = anchors.get(stroke.id) ?? { at: 0 };
    if ('words' in anchor) return placeMark(stroke, anchor.words, cells, paragraph);
    return moveStroke(stroke, { x: frame.x, y: top + rowAt(cells, anchor.at) * ROW_HEIGHT });
  });
}
