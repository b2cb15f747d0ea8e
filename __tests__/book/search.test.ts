import fc from 'fast-check';
import { findChapter } from '@/book/contents';
import { namesOf } from '@/book/glossary';
import { glossary } from '@/book/glossary.generated';
import { textOf } from '@/book/runs';
import { loadSearch } from '@/book/search/loadSearch';
import { markWords, stemsOf } from '@/book/search/words';
import QUERIES from './queries.json';

let search;
beforeAll(async () => {
  search = await loadSearch();
});

const first = (query) => search(query).results[0];
const marked = (runs) => runs.filter(({ stem }) => stem).map(({ text }) => text);

test('at least 55 of the 60 queries have a right passage among the first three', () => {
  const answers = ({ destination, heading }, { chapter, section }) =>
    destination.chapterId === chapter && (!section || section === heading);
  const missed = QUERIES.filter(
    (asked) =>
      !search(asked.query)
        .results.slice(0, 3)
        .some((result) => asked.answers.some((answer) => answers(result, answer))),
  ).map(({ query }) => query);
  expect(QUERIES).toHaveLength(60);
  expect(missed).toEqual(missed.slice(0, 5));
});

test('every name in the glossary finds where its term is taught, among the first three', () => {
  const lost = glossary.flatMap(({ taught, ...entry }) =>
    namesOf(entry).filter(
      (name) =>
        !search(name)
          .results.slice(0, 3)
          .some(
            ({ destination, marks }) =>
              destination.chapterId === taught.chapterId && marks.places.includes(taught.place),
          ),
    ),
  );
  expect(lost).toEqual([]);
});

test.each([
  [
    'comma splice',
    ['COMMA-SPLICES', ' “Comma\u00a0splice?” ', 'coma splice', 'comma spilce', 'comma spli'],
  ],
  ['run-on', ['run on', 'runon', 'run‑ons', 'R/O']],
  ['counterargument', ['counter-argument', 'counter arguments', 'counterarguement']],
  ['cliché', ['cliche', 'cliche\u0301s']],
  ['writer’s block', ["writer's block", 'writers block']],
  ['Works Cited', ['works sited', 'work cited']],
  ['five-paragraph essay', ['5 paragraph essay']],
])('“%s” is found however it is typed', (clean, typed) => {
  for (const query of typed)
    expect([query, first(query).destination]).toEqual([query, first(clean).destination]);
});

test('a margin mark gives its term’s meaning, and marks the term', () => {
  expect(search('CS').terms.map(({ term }) => term)).toEqual(['comma splice']);
  expect(marked(first('CS').excerpt).slice(0, 2)).toEqual(['comma', 'splice']);
});

test('words under one arrangement lead to that arrangement', () => {
  const { blocks, structure } = findChapter('compare-contrast');
  const { rows, model } = structure.arrangements[1];
  const only = blocks.find((block) => block.only === 'block');
  for (const [words, place] of [
    [rows[2].breakingMistake, 'block-3'],
    [model.paragraphs[3].reason, 'repair-4'],
    [only.markdown, only.place],
  ]) {
    const { destination, marks } = first(words);
    expect(destination).toMatchObject({ chapterId: 'compare-contrast', arrangementId: 'block' });
    expect(marks.places).toContain(place);
  }
});

test.each([
  ['what goes in the first paragraph', 'introductions'],
  ['teacher says my essay jumps around', 'order'],
  ['how do I know if a website is trustworthy', 'sources'],
  ['how to convince the reader', 'argumentative'],
  ['feedback from my teacher', 'revising'],
])('“%s” is understood in its everyday words', (query, chapterId) => {
  const best = search(query).results.slice(0, 3);
  expect(best.map(({ destination }) => destination.chapterId)).toContain(chapterId);
});

test('an excerpt is from the text, unless a figure matches better', () => {
  const { results } = search('testing office');
  const rules = results.find(({ heading }) => heading.startsWith('Your college’s rules'));
  expect(textOf(rules.excerpt)).toMatch(/^The testing office or an adviser/);
});

test('a chapter’s opening gives its title once', () => {
  expect(first('placement test')).toMatchObject({
    chapter: 'Chapter 27',
    heading: 'What Placement Is For',
  });
});

test('a caption leads to its figure', () => {
  expect(first('peas are closer').destination.place).toBe('passage-agreement-arc');
});

test.each(['xyzzy', '???', '论文', 'qqq zzz'])('“%s” matches nothing', (query) => {
  expect(search(query)).toEqual({ terms: [], results: [] });
});

test('any query gives whole results, and marking loses no text', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.lorem());
  fc.assert(
    fc.property(text, (query) => {
      for (const { excerpt } of search(query).results) expect(textOf(excerpt)).toMatch(/\w/);
      expect(textOf(markWords(query, stemsOf(query)))).toBe(query);
    }),
    { seed: 19, numRuns: 150, examples: [['constructor'], ['a '.repeat(50_000)]] },
  );
});
