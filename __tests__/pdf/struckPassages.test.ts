import * as fc from 'fast-check';
import { struckPassagesOf } from '@/notebook/cleanCopy/struckPassages';
import { cellBoxesOf, spansOf } from '@/notebook/text/cellBoxes';
import { documentOf, ink, typed } from './documents';

const TEXT =
  'A river is a very old road, and I think it doesn’t care—towns come and go. ' +
  'The well-known bridge was built later, of stone from the hill, and it still stands today.';
const MARKER = { nib: 'marker', color: 'yellow', width: 14 };

/** The ends of some words, and the height of the middle of their small letters. */
function placeOf(words: string, block = typed(TEXT), start = block.text.indexOf(words)) {
  const [{ row, left, right }] = spansOf(
    cellBoxesOf(block.text, block),
    start,
    start + words.length,
  );
  return { left: block.x + left, right: block.x + right, y: block.y + row * 24 + 14 };
}

const curve = (count, at) => Array.from({ length: count + 1 }, (_, step) => at(step / count, step));
const through = ({ left, right, y }, down = 0) => [
  [left - 2, y + down],
  [right + 2, y + down],
];
const ring = ({ left, right, y }, { wider = 8, high = 11, turns = 1.1 } = {}) =>
  curve(40, (share) => [
    (left + right) / 2 + ((right - left) / 2 + wider) * Math.cos(1 + share * turns * 2 * Math.PI),
    y + high * Math.sin(1 + share * turns * 2 * Math.PI),
  ]);

function passagesOf(paths, blocks = [typed(TEXT)], style = { width: 1.5 }) {
  const { draft } = documentOf({ blocks, strokes: paths.map((path) => ink(path, style)) });
  return [...struckPassagesOf(draft)].flat();
}
const struckBy = (...marks) => passagesOf(...marks).map(({ words }) => words);

const very = placeOf('very');
const { left, right, y } = very;
const across = (share) => left + share * (right - left);

it.each([
  ['a line', [through(very)]],
  ['two lines', [through(very, -2), through(very, 1.5)]],
  ['a line there and back', [[...through(very, -2), ...through(very, 1).reverse()]]],
  [
    'a line in two halves',
    [
      [0, 0.45],
      [0.55, 1],
    ].map((ends) => ends.map((end) => [across(end), y])),
  ],
  [
    'a slash',
    [
      [
        [left, y + 6],
        [right, y - 8],
      ],
    ],
  ],
  ['a zigzag', [curve(9, (share, step) => [across(share), y + (step % 2 ? 10 : -10)])]],
  [
    'a coil',
    [
      curve(80, (share) => [
        across(share) + 3 * Math.cos(share * 30),
        y + 6 * Math.sin(share * 30),
      ]),
    ],
  ],
  [
    'a line with a pigtail',
    [[...through(very), [right + 6, y - 12], [right, y - 12], [right + 12, y - 9]]],
  ],
  ['a line that leads on to a note', [[...through(very), [right + 30, y - 55]]]],
])('%s strikes its word', (_, paths) => {
  expect(struckBy(paths)).toEqual(['very']);
});

it.each([
  ['an underline', [through(very, 6)]],
  ['an underline on the rule', [through(very, 3)]],
  ['a wavy underline', [curve(30, (share) => [across(share), y + 6 + 2.5 * Math.sin(share * 20)])]],
  ['a line above', [through(very, -9)]],
  ['a ring that crosses the short word beside it', [ring(very, { wider: 11, high: 7 })]],
  ['a double ring', [ring(very, { turns: 2 })]],
  [
    'a caret',
    [
      [
        [left - 6, y + 10],
        [left - 1, y + 2],
        [left + 4, y + 10],
      ],
    ],
  ],
  [
    'a bracket',
    [
      [
        [left + 3, y - 9],
        [left, y - 9],
        [left, y + 8],
        [left + 3, y + 8],
      ],
    ],
  ],
  [
    'an arrow across the lines',
    [
      [
        [left - 36, y - 30],
        [left + 54, y + 60],
      ],
    ],
  ],
  ['a dot', [[[across(0.5), y]]]],
])('%s strikes nothing', (_, paths) => {
  expect(struckBy(paths)).toEqual([]);
});

it('passes over highlights and the names in a plan', () => {
  expect(struckBy([through(very)], undefined, MARKER)).toEqual([]);
  expect(struckBy([through(very)], [{ ...typed(TEXT), planLabel: TEXT }])).toEqual([]);
});

it('joins neighbors into passages, in reading order and with their context', () => {
  const paths = ['today', 'well', 'it doesn’t care', 'A'].map((words) => through(placeOf(words)));
  expect(passagesOf(paths)).toEqual([
    { before: '', words: 'A', after: ' river is a…' },
    { before: '…and I think ', words: 'it doesn’t care', after: '—towns come and…' },
    { before: '…and go. The ', words: 'well', after: '-known bridge was…' },
    { before: '…it still stands ', words: 'today', after: '.' },
  ]);
});

it('finds words in a later paragraph, on a later sheet and in a script with no spaces', () => {
  const last = typed('川は町の形を決めます。', 36, 48 + 40 * 24);
  const block = typed(`First${'\n'.repeat(40)}${last.text}`);
  expect(struckBy([through(placeOf('町の形', last))], [block])).toEqual(['町の形']);
});

it('tells an unsteady strike from an underline or a ring, on any word', () => {
  const word = fc.constantFrom(...TEXT.matchAll(/[\p{L}’]+/gu));
  const slip = fc.integer({ min: -15, max: 15 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(word, slip, slip, slip, ({ 0: text, index }, over, start, end) => {
      const place = placeOf(text, undefined, index);
      const line = (down) => [
        [place.left - 1 - over, place.y + down + start],
        [place.right + 1 + over, place.y + down + end],
      ];
      const circle = ring(place, { wider: 7 + 3 * over, high: 10 + 2 * end });
      expect([line(0), line(5), circle].map((path) => struckBy([path]))).toEqual([[text], [], []]);
    }),
    { seed: 1 },
  );
});
