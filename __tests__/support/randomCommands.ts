import { strokeThrough } from '../../src/ink/stroke';
import {
  add,
  group,
  move,
  reframe,
  remove,
  shiftBelow,
  spliceText,
} from '../../src/notebook/document/commands';
import type { Command, Draft } from '../../src/notebook/document/draft';
import { scribble } from './handwriting';
import { PEN } from './writer';

const WORDS = [
  '',
  'a',
  ' thesis',
  'é',
  '👍',
  '👎',
  '漢',
  '\n',
  '"',
  'A claim and its reasons.\nAn end ',
];

/** Any command, about the few rows where it is likely to meet what earlier ones left. */
export function randomCommand(random: () => number, draft: Draft): Command {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const stroke = pick(draft.strokesOn(Math.floor(random() * 2)));
  const block = pick(draft.blocks);
  const choice = random();
  if (choice < 0.1 && stroke) return remove({ strokes: [stroke] });
  if (choice < 0.2 && stroke && block)
    return move(
      { strokes: [stroke], blocks: pick([[block], []]) },
      { x: 3, y: 24 * pick([0, 1, 20]) },
    );
  if (choice < 0.4 && block) {
    const letters = Array.from(block.text);
    const start = Math.floor(random() * (letters.length + 1));
    const lengthOf = (from: number, to: number) => letters.slice(from, to).join('').length;
    const cut = lengthOf(start, start + pick([0, 0, 1, 9]));
    return spliceText(block.id, { at: lengthOf(0, start), cut, text: pick(WORDS) });
  }
  if (choice < 0.44 && block) return remove({ blocks: [block] });
  if (choice < 0.48 && block) return reframe(block.id, { width: pick([60, 100, 300]) });
  if (choice < 0.56) {
    const fresh = { id: `${random()}`, x: 36, y: 96, width: 300, fontSize: 12 };
    return add({ blocks: [{ ...fresh, text: pick([pick(WORDS), WORDS.at(-1)]) }] });
  }
  if (choice < 0.64) return shiftBelow(24 * pick([0, 5, 33, 35]), 24 * pick([1, 2, 30]));
  if (choice < 0.7)
    return group([0, 1].map(() => (current) => randomCommand(random, current)(current)));
  const y = pick([(block?.y ?? 96) + 14, 100, 790, 900]);
  const line = [40, 40 + random() * 120].map((x) => ({ x, y, pressure: 0.5 }));
  const path = pick([line, scribble(random, 40, y).slice(0, 1 + random() * 12)]);
  return add({ strokes: [strokeThrough(path, PEN, draft.takeStrokeId())] });
}
