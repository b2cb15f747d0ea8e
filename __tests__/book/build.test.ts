import fc from 'fast-check';
import { parse, stringify } from 'yaml';
import { places } from '@/book/places';
import { textOf } from '@/book/runs';
import { markChanges } from '../../scripts/book/markChanges';
import { readBook, readFromDisk } from '../../scripts/book/readBook';

// The build runs in Node, whose TextDecoder reads the font; Expo's stand-in for it cannot.
jest.mock('@cantoo/fontkit', () => {
  globalThis.TextDecoder = require('node:util').TextDecoder;
  return jest.requireActual('@cantoo/fontkit');
});

const SHELVES = '- { id: all, title: All, shortTitle: All, chapters: [plain, kind] }';
const DRAWING = '<svg viewBox="0 0 360 200"><text fill="var(--ink)">Q &amp; A</text></svg>';
const PLAIN = `---
title: Plain
summary: A summary.
thumbnail: hinge
---

See [the kind](../kind/chapter.md).

## An idea

![A hinge.](figures/hinge.svg 'The caption.')

\`\`\`example
title: Two tries
options:
  - { text: One., best: true, reason: Good. }
  - { text: Two., best: false, reason: Bad. }
\`\`\`
`;
const KIND = '---\ntitle: Kind\nsummary: A summary.\nkind: process\n---\n\n```model\n```\n';

const row = (role) => ({
  role,
  term: 'Body paragraph',
  job: 'claim',
  weight: 2,
  purpose: 'Does a job.',
  moves: ['Begin', 'End'].map((name) => ({ name, detail: 'A detail.', starter: 'So …' })),
  breakingMistake: 'Going wrong.',
});
const paragraph = () => ({ text: '{1|A.} B. {2|C.}', broken: 'X.', repaired: 'Z.', reason: 'Y.' });
const piece = (top) => ({ form: 'block', x: [10, 210], y: [top, null] });

const BOOK = {
  'shelves.yaml': SHELVES,
  'moves.yaml': '{}',
  'plain/chapter.md': PLAIN,
  'plain/figures/hinge.svg': DRAWING,
  'kind/chapter.md': KIND,
  'kind/structure.yaml': stringify({
    breaksWhen: 'It breaks.',
    arrangements: [
      {
        id: 'main',
        name: 'Main',
        chooseWhen: 'Now.',
        impliedThesis: 'Implied.',
        rows: [row('A'), row('B')],
      },
    ],
  }),
  'kind/models/main.yaml': stringify({
    title: 'T',
    note: 'N',
    paragraphs: [paragraph(), paragraph()],
  }),
  'kind/silhouettes.yaml': stringify({
    main: { caption: 'Two.', height: 200, unit: 4000, pieces: [piece(10), piece(100)] },
  }),
};

const readWith = (changes) => readBook((path) => ({ ...BOOK, ...changes })[path]);
const replacing = (path, before, after) => ({ [path]: BOOK[path].replace(before, after) });
function editing(path, change) {
  const data = parse(BOOK[path]);
  change(data);
  return { [path]: stringify(data) };
}

const text = (before, after) => replacing('plain/chapter.md', before, after);
const drawing = (before, after) => replacing('plain/figures/hinge.svg', before, after);
const secondRow = (change) =>
  editing('kind/structure.yaml', (data) => Object.assign(data.arrangements[0].rows[1], change));
const secondParagraph = (change) =>
  editing('kind/models/main.yaml', (data) => Object.assign(data.paragraphs[1], change));
const plan = (change) => editing('kind/silhouettes.yaml', (data) => change(data.main));

const firstMove = (change) =>
  editing('kind/structure.yaml', (data) =>
    Object.assign(data.arrangements[0].rows[1].moves[0], change),
  );
const fenced = (chapter, info, body) => ({
  [`${chapter}/chapter.md`]: `${BOOK[`${chapter}/chapter.md`]}\`\`\`${info}\n${body}\n\`\`\``,
});
const sample = (type, list) => fenced('plain', type, stringify({ title: 'T', note: 'N', ...list }));
const TWO_KINDS = {
  ...Object.fromEntries(
    Object.entries(BOOK).map(([path, file]) => [path.replace('kind/', 'twin/'), file]),
  ),
  'shelves.yaml': SHELVES.replace('kind]', 'kind, twin]'),
};

const ROW = 'kind/structure.yaml, arrangement 1, paragraph 2';
const MODEL = 'kind/models/main.yaml, paragraph 2';
const PIECE = 'kind/silhouettes.yaml, main';
const line = (number) => `plain/chapter.md, line ${number}`;

test.each([
  [`${ROW}, purpose: is missing`, secondRow({ purpose: undefined })],
  [`${ROW}, purpose: is missing`, secondRow({ purpose: '  ' })],
  [`${ROW}, moves: needs at least 2`, secondRow({ moves: [] })],
  [`${ROW}, breakingMistake: is missing`, secondRow({ breakingMistake: null })],
  [`${ROW}, job: must be one of claim,`, secondRow({ job: 'filler' })],
  [`${ROW}, role: allows at most 26 characters`, secondRow({ role: 'x'.repeat(27) })],
  [`${ROW}, term: is missing`, secondRow({ term: undefined })],
  [`${ROW}, move 1, starter: is missing`, firstMove({ starter: undefined })],
  [`${ROW}, move 1, term: must be one of thesis statement,`, firstMove({ term: 'zinger' })],
  ['arrangement 1: needs either one thesis statement or', firstMove({ term: 'thesis statement' })],
  ['arrangement 1: needs either one', replacing('kind/structure.yaml', /impliedThesis.*/, '')],
  ['kind/models/main.yaml: is missing', { 'kind/models/main.yaml': undefined }],
  [`${MODEL}, repaired: is missing`, secondParagraph({ repaired: undefined })],
  [`${MODEL}, broken: is missing`, secondParagraph({ broken: undefined })],
  ['moves.yaml: “Begin” is used by fewer than two', { 'moves.yaml': 'Begin: Starts.' }],
  [
    'moves.yaml: “End” is used by kind and twin, and is not listed',
    { ...TWO_KINDS, 'moves.yaml': 'Begin: Starts.' },
  ],
  ['line 9: an `only` block holds nothing but', fenced('kind', 'only main', '## Heading')],
  ['line 9: the link to gone leads to no', fenced('kind', 'only main', '[A](gone)')],
  ['line 9: the model is unknown or already placed', fenced('kind', 'model', '')],
  ['line 19, paragraphs: is missing', sample('essay', {})],
  ['line 19, entry 1: takes no Markdown but', sample('references', { entries: ['[A](b)'] })],
  [`${ROW}: has the unknown key repeat`, secondRow({ repeat: 'Often.' })],
  [`${ROW}: has \`covers\``, secondRow({ covers: [0] })],
  [`${MODEL}: move 2, “End”, is not marked`, secondParagraph({ text: '{1|A.} B. C.' })],
  [`${MODEL}: must mark its 2 moves once`, secondParagraph({ text: '{2|A.} B. {1|C.}' })],
  [`${MODEL}: must mark its 2 moves once`, secondParagraph({ text: '{1|A.} {2|B.} {3|C.}' })],
  [`${MODEL}: has a mark that is unclosed`, secondParagraph({ text: '{1|A. {2|C.}' })],
  [`${MODEL}: the repair changes nothing`, secondParagraph({ repaired: 'X.' })],
  [
    'kind/models/main.yaml: has 1 paragraphs for 2 rows',
    editing('kind/models/main.yaml', (data) => data.paragraphs.pop()),
  ],
  [`${PIECE}: is missing`, replacing('kind/silhouettes.yaml', 'main', 'other')],
  [`${PIECE}: has 1 pieces for 2 paragraphs`, plan((main) => main.pieces.pop())],
  [`${PIECE}: has an arrow to paragraph 3`, plan((main) => (main.arrows = [{ from: 1, to: 3 }]))],
  [`${PIECE}, paragraph 2: leaves the frame`, plan((main) => (main.pieces[1] = piece(190)))],
  [`${PIECE}, paragraph 1: its label runs into`, plan((main) => (main.pieces[1] = piece(15)))],
  [`${PIECE}, paragraph 1: “A” does not fit`, plan((main) => (main.unit = 500))],
  ['kind/chapter.md: the model is never placed', replacing('kind/chapter.md', /```[^]*/, '')],
  [
    'kind/chapter.md, line 9: the chapter has no arrangement other',
    { 'kind/chapter.md': `${KIND}\`\`\`only other\nWords.\n\`\`\`` },
  ],
  [
    'kind/chapter.md: takes `kind` or `thumbnail`, not both',
    replacing('kind/chapter.md', 'kind: process', 'kind: process\nthumbnail: hinge'),
  ],
  [
    'kind/structure.yaml, arrangements: two have the same id',
    editing('kind/structure.yaml', ({ arrangements }) => arrangements.push({ ...arrangements[0] })),
  ],
  ['kind/chapter.md: is missing', { 'kind/chapter.md': undefined }],
  ['kind/models/main.yaml: ', { 'kind/models/main.yaml': 'title: [' }],
  ['shelves.yaml: plain is listed twice', replacing('shelves.yaml', 'kind]', 'kind, plain]')],
  ['plain/chapter.md: must begin with front matter', text('---', '')],
  ['plain/chapter.md: `thumbnail` must name', text('thumbnail: hinge', 'thumbnail: door')],
  [`${line(7)}: the link to ../gone/chapter.md leads to no`, text('../kind', '../gone')],
  [`${line(7)}: the link to notes.html leads to no`, text('../kind/chapter.md', 'notes.html')],
  [`${line(7)}: html_inline is not supported`, text('See', 'See <b>this</b>')],
  [`${line(7)}: this section has no figure`, text('See', '## See')],
  [`${line(9)}: a heading must begin with ##`, text('## An', '### An')],
  [`${line(11)}: plain/figures/door.svg is missing`, text('figures/hinge', 'figures/door')],
  [`${line(11)}: the figure hinge has no caption`, text(" 'The caption.'", '')],
  [`${line(11)}: the figure hinge has no text alternative`, text('A hinge.', '')],
  [`${line(11)}: a figure needs a paragraph of its own`, text('![', 'Look: ![')],
  [`${line(13)}, options: exactly one is best`, text('best: false', 'best: true')],
  [`${line(13)}, option 2, reason: is missing`, text(', reason: Bad.', '')],
  [`${line(13)}: a fenced block must be`, text('```example', '```quiz')],
  ['fill="red" is not supported', drawing('var(--ink)', 'red')],
  ['<image> is not supported', drawing('<text', '<image/><text')],
  ['hinge.svg: needs viewBox', drawing('360', '400')],
  ['hinge.svg: type the character itself', drawing('&amp;', '&#8217;')],
  ['hinge.svg: 1:', drawing('</text>', '')],
])('the build reports “%s”', (fault, changes) => {
  expect(readWith(changes).faults).toEqual([expect.stringContaining(fault)]);
});

test('a sound book is read into blocks', () => {
  const { shelves, faults } = readWith({});
  expect(faults).toEqual([]);
  expect(shelves[0].chapters[0].blocks).toMatchObject([
    { type: 'prose', markdown: 'See [the kind](../kind/chapter.md).' },
    { type: 'prose', markdown: '## An idea' },
    { figure: { caption: 'The caption.', markup: expect.stringContaining('Q & A') } },
    { example: { title: 'Two tries' } },
  ]);
});

test('prose for one arrangement is read paragraph by paragraph, each with a name of its own', () => {
  const { shelves } = readWith(fenced('kind', 'only main', 'It’s _so_.\n\nIts so.'));
  expect(shelves[0].chapters[1].blocks).toEqual([
    { type: 'model', place: places.modelEssay },
    { type: 'prose', markdown: 'It’s _so_.', only: 'main', place: 'passage-its-so' },
    { type: 'prose', markdown: 'Its so.', only: 'main', place: 'passage-its-so_2' },
  ]);
});

test('a reference keeps its italics, and its address stays text', () => {
  const { shelves } = readWith(
    sample('references', { entries: ['1. _Tides_. example.org/a_b_c'] }),
  );
  expect(shelves[0].chapters[0].blocks.at(-1).sample.paragraphs).toEqual([
    [{ text: '1. ' }, { text: 'Tides', style: 'em' }, { text: '. example.org/a_b_c' }],
  ]);
});

describe('a repair', () => {
  const shown = (runs) => runs.map((run) => (run.changed ? `[${run.text}]` : run.text)).join('');

  test('marks whole phrases, and not around each word that happens to match', () => {
    const { broken, repaired } = markChanges(
      'Online, I chose. The classroom had a very good lab.',
      'Online, I chose. The classroom kept a fixed hour.',
    );
    expect(shown(broken)).toBe('Online, I chose. The classroom [had a very good lab].');
    expect(shown(repaired)).toBe('Online, I chose. The classroom [kept a fixed hour].');
  });

  test('loses no character, and leaves unmarked only what both versions share', () => {
    const passage = fc
      .array(fc.constantFrom('a', 'the', 'bus,', 'didn’t', 'stop.', '“So”'), { minLength: 1 })
      .map((words) => words.join(' '));
    const unmarked = (runs) => textOf(runs.filter((run) => !run.changed)).replace(/\s/g, '');
    fc.assert(
      fc.property(passage, passage, (before, after) => {
        const { broken, repaired } = markChanges(before, after);
        expect([textOf(broken), textOf(repaired)]).toEqual([before, after]);
        expect(unmarked(broken)).toBe(unmarked(repaired));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

test('files saved on Windows give the same book', () => {
  const saved = readBook((path) => BOOK[path] && `\uFEFF${BOOK[path].replaceAll('\n', '\r\n')}`);
  expect(saved).toEqual(readWith({}));
});

test('marks split a paragraph without losing a character', () => {
  const words = fc.string({ minLength: 1 }).filter((run) => !/[{}]/.test(run));
  fc.assert(
    fc.property(words, words, words, (first, between, second) => {
      const text = `{1|${first}}${between}{2|${second}.}`;
      const { shelves } = readWith(secondParagraph({ text }));
      expect(shelves[0].chapters[1].structure.arrangements[0].model.paragraphs[1].runs).toEqual([
        { text: first, move: 1 },
        { text: between },
        { text: `${second}.`, move: 2 },
      ]);
    }),
    { numRuns: 30 },
  );
});

test('in the book itself, every kind has a second arrangement and every silhouette is its own', () => {
  const { shelves, faults } = readBook(readFromDisk);
  expect(faults).toEqual([]);
  const kinds = shelves[1].chapters.map((chapter) => chapter.structure.arrangements);
  expect(kinds.filter((arrangements) => arrangements.length >= 2)).toHaveLength(9);
  const outlines = kinds
    .flat()
    .map(({ silhouette }) => silhouette.pieces.map((p) => p.path).join());
  expect(new Set(outlines).size).toBe(outlines.length);
});
