import type { Draft } from '../document/draft';
import type { TextBlock } from '../document/marks';
import { blockBounds } from '../text/layout';

const GAP = 12;
/** With less room than this, the other text moves down instead. */
const NARROWEST = 48;

/** A new block, narrowed to the free stretch of its row that was tapped at `x`. */
export function besideOthers(block: TextBlock, x: number, draft: Draft): TextBlock {
  let { left, right } = blockBounds(block);
  for (const other of draft.marksIn(blockBounds(block)).blocks) {
    if (other.x > x) right = Math.min(right, other.x - GAP);
    else left = Math.max(left, other.x + other.width + GAP);
  }
  return right - left < NARROWEST ? block : { ...block, x: left, width: right - left };
}
