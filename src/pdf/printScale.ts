import type { TextBlock } from '@/notebook/document/marks';
import { ROW_HEIGHT, SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import { layingOut, layOutText } from '@/notebook/text/layout';
import type { Steps } from '@/work/steps';

/** Half an inch. Printers cut off what is nearer to the edge. */
const MARGIN = 36;
/** A full line may overrun its block by less than this, which is no reason to scale. */
const OVERRUN = 1 / 32;

/** The most that an axis can be scaled by, about its middle, with a place inside the margins. */
function limit(place: number, length: number): number {
  const [room, needed] = [length / 2 - MARGIN, Math.abs(place - length / 2)];
  return needed < room + OVERRUN ? 1 : room / (needed + OVERRUN);
}

/** The largest scale, up to 1, at which every sheet keeps a block's text inside the margins. */
export function* findingPrintScale(block: TextBlock): Steps<number> {
  yield* layingOut(block);
  let scale = 1;
  for (const [row, line] of layOutText(block).entries()) {
    const top = (block.y + row * ROW_HEIGHT) % SHEET_HEIGHT;
    for (const { x, width } of line) {
      scale = Math.min(
        scale,
        limit(top, SHEET_HEIGHT),
        limit(top + ROW_HEIGHT, SHEET_HEIGHT),
        limit(block.x + x, SHEET_WIDTH),
        limit(block.x + x + width, SHEET_WIDTH),
      );
    }
    yield 1 + line.length;
  }
  return scale;
}
