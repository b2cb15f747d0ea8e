import { stringify } from 'yaml';
import { filterGlossary } from '@/book/glossary';
import { glossary } from '@/book/glossary.generated';
import { addGlossary } from '../../scripts/book/glossary/addGlossary';

const term = (name, more) => ({
  term: name,
  meaning: 'M.',
  example: 'E.',
  chapter: 'one',
  ...more,
});

/** Builds a book whose second chapter has these paragraphs. */
function build(terms, paragraphs = []) {
  const chapter = (id, texts) => ({
    id,
    structure: null,
    blocks: texts.map((text, index) => ({
      type: 'prose',
      place: `p${index}`,
      ...(text.markdown ? text : { markdown: text }),
    })),
  });
  const one = chapter('one', ['A **thesis**.', '## Idea', 'Words.', 'The **Thesis**.']);
  return addGlossary(() => stringify(terms), [{ chapters: [one, chapter('two', paragraphs)] }]);
}
const linked = (...book) => build(...book).chapters[1].blocks.map(({ markdown }) => markdown);

test('strong words link by case, plural and other name, but a list’s label does not', () => {
  expect(
    linked([term('hook', { also: ['opener'] })], ['**Hooks**, **opener**, **Hook.** **Blue**']),
  ).toEqual(['[**Hooks**](term:hook), [**opener**](term:hook), **Hook.** **Blue**']);
});

test('a word with two senses takes the chapter’s own, and is a fault where neither is', () => {
  const senses = (more) => [term('subject (of a verb)'), term('subject (of an essay)', more)];
  for (const own of [{ chapter: 'two' }, { usedIn: ['two'] }])
    expect(linked(senses(own), ['**subject**'])[0]).toContain('term:subject-of-an-essay');
  expect(() => linked(senses(), ['**subject**'])).toThrow('two/chapter.md: “subject” has several');
});

test('a term is linked at its first plain use under each arrangement, unless it is an everyday word', () => {
  const terms = [term('thesis', { everywhere: true }), term('point')];
  const setApart = [
    '## A thesis',
    '> A thesis',
    '“A thesis,” _thesis_, [a thesis](../thesis/chapter.md)',
  ];
  const uses = [
    { markdown: 'A thesis.', only: 'block' },
    'A hypothesis, point, thesis, thesis.',
    'A thesis.',
  ];
  expect(linked(terms, [...setApart, ...uses])).toEqual([
    ...setApart,
    'A [thesis](term:thesis).',
    'A hypothesis, point, [thesis](term:thesis), thesis.',
    'A thesis.',
  ]);
});

test('a term is taught where its section sets it in bold, or else at that section’s top', () => {
  const terms = [
    term('claim', { section: 'Idea' }),
    term('point'),
    term('thesis', { section: 'Idea' }),
  ];
  expect(build(terms).glossary.map(({ taught }) => taught.place)).toEqual(['p1', 'opening', 'p3']);
});

test.each([
  [[term('hook'), term('Hook')], 'Hook: is listed twice'],
  [[term('hook', { chapter: 'three' })], 'hook: there is no chapter three'],
  [[term('hook', { section: 'Gone' })], 'hook: one has no section “Gone”'],
  [[term('hook', { also: ['→'] })], 'hook: search cannot read the mark →'],
  [[term('hook', { example: '' })], 'entry 1, example: is missing'],
])('the build refuses a faulty entry (%#)', (terms, fault) => {
  expect(() => build(terms)).toThrow(`glossary.yaml, ${fault}`);
});

test.each([
  ['Comma-Splices', ['comma splice']],
  ['¶', ['paragraph break']],
  ['???', []],
])('the glossary filters by “%s”', (query, terms) => {
  expect(filterGlossary(glossary, query).map((entry) => entry.term)).toEqual(terms);
});
