import * as fc from 'fast-check';
import { add } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';
import {
  blockAt,
  movedBlock,
  typingSpotOf,
  widenedBlock,
  widthInMargins,
  withTextBeside,
} from '@/notebook/editor/textBlocks';
import { strokeThrough } from '@/ink/stroke';
import { layOutText } from '@/notebook/text/layout';
import { PEN } from '../support/writer';

const NOTE = {
  id: 'note',
  x: 100,
  y: 96,
  width: 200,
  fontSize: 14,
  text: 'A note that is long enough to need a second line',
};

test('a tap gets the page’s width, unless it follows handwriting or is at the right', () => {
  const draft = new Draft();
  const path = [
    { x: 60, y: 100 },
    { x: 200, y: 114 },
  ].map((point) => ({ ...point, pressure: 0.5 }));
  draft.perform(add({ strokes: [strokeThrough(path, PEN, 1)] }));
  const startedAt = (x, y) => blockAt(typingSpotOf({ x, y }, draft), 'new');
  expect(startedAt(306, 400)).toMatchObject({ x: 36, width: 540 });
  expect(startedAt(306, 100)).toMatchObject({ x: 306, width: 270 });
  expect(startedAt(450, 400)).toMatchObject({ x: 450, width: 126 });
});

test('the handles keep a block inside the margins, and moving keeps its width', () => {
  const distance = fc.integer({ min: -900, max: 900 });
  fc.assert(
    fc.property(distance, distance, (across, wider) => {
      const moved = movedBlock(NOTE, { x: across, y: 0 });
      const { x, width } = widenedBlock(moved, { x: wider, y: 0 });
      expect(moved.width).toBe(200);
      expect(x).toBeGreaterThanOrEqual(36);
      expect(x + Math.max(width, 200)).toBeLessThanOrEqual(576);
    }),
    { seed: 16 },
  );
});

test('a title moves as far as its words can', () => {
  const title = { ...NOTE, x: 36, width: 540, text: 'Two Rivers and a Bridge' };
  const moved = movedBlock(title, { x: 900, y: 0 });
  expect(layOutText(moved)).toEqual(layOutText(title));
  expect(moved.x + layOutText(moved)[0][0].width).toBeGreaterThan(575);
  expect([moved.width, moved.x + widthInMargins(moved)]).toEqual([540, 576]);
});

test('a block’s controls go to the margin if other text stands beside it', () => {
  const wide = { ...NOTE, id: 'wide', width: 400 };
  expect(withTextBeside(NOTE, [NOTE, { ...wide, y: 600 }]).right).toBe(300);
  expect(withTextBeside(NOTE, [NOTE, { ...wide, y: 144 }]).right).toBe(576);
});
