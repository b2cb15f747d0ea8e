import fc from 'fast-check';
import type { DocumentInfo } from '@/notebook/document/details';
import {
  correctionsFor,
  filterDocuments,
  SORT_ORDERS,
  sortDocuments,
  sortFolders,
  withCorrectedDates,
  withDistinctNames,
} from '@/notebook/listing';
import { cleanTitle, nameKey, nameLength, TITLE_LIMIT } from '@/notebook/names';

const titled = (...titles: string[]) =>
  titles.map(
    (title, index) =>
      ({ id: `d${index}`, title, writtenAt: index, folderId: null }) as DocumentInfo,
  );
const titlesOf = (documents: DocumentInfo[]) => documents.map(({ title }) => title);

test('titles sort as people read them', () => {
  const documents = titled('Zoo', 'draft 10', 'Élan', 'Draft 2', 'apple');
  expect(titlesOf(sortDocuments(documents, 'title'))).toEqual([
    'apple',
    'Draft 2',
    'draft 10',
    'Élan',
    'Zoo',
  ]);
});

test('the latest change comes first, and also settles equal titles', () => {
  expect(titlesOf(sortDocuments(titled('old', 'new'), 'modified'))).toEqual(['new', 'old']);
  expect(sortDocuments(titled('Same', 'Same'), 'title').map(({ id }) => id)).toEqual(['d1', 'd0']);
});

test('the order does not depend on how the documents were stored', () => {
  const entry = fc.record({
    title: fc.constantFrom('a', 'A', 'á', 'b1'),
    updatedAt: fc.nat(2),
    writtenAt: fc.nat(2),
  });
  fc.assert(
    fc.property(fc.array(entry), fc.constantFrom(...SORT_ORDERS), (entries, order) => {
      const documents = entries.map(
        (each, index) => ({ ...each, id: `d${index}` }) as DocumentInfo,
      );
      expect(sortDocuments([...documents].reverse(), order)).toEqual(
        sortDocuments(documents, order),
      );
    }),
  );
});

test('folders sort by name', () => {
  const folders = ['Week 10', 'art', 'Week 9'].map((name) => ({
    id: name,
    name,
    createdAt: 0,
    updatedAt: 0,
  }));
  expect(sortFolders(folders).map(({ name }) => name)).toEqual(['art', 'Week 9', 'Week 10']);
});

const folderNames = (...names: string[]) =>
  withDistinctNames(
    names.map((name, createdAt) => ({ id: `f${createdAt}`, name, createdAt, updatedAt: 0 })),
    ['All', 'Unfiled'],
  ).map(({ name }) => name);

test('folders that share a name are numbered, and the oldest keeps it', () => {
  expect(folderNames('English', 'english', 'English (2)', 'Unfiled', 'Résumé', 'Resume')).toEqual([
    'English',
    'english (3)',
    'English (2)',
    'Unfiled (2)',
    'Résumé',
    'Resume',
  ]);
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'A', 'a (2)', 'a (3)', 'a (2) (2)', 'all')),
      (names) => {
        expect(new Set(['All', ...folderNames(...names)].map(nameKey)).size).toBe(names.length + 1);
      },
    ),
  );
});

describe('a date from a wrong clock', () => {
  const on = (year: number, day = 1) => new Date(year, 0, day, 12).getTime();
  const dated = (dates: Record<string, number>) =>
    Object.entries(dates).map(
      ([title, writtenAt]) =>
        ({ id: title, title, writtenAt, updatedAt: writtenAt }) as DocumentInfo,
    );
  const order = (documents, corrections) =>
    titlesOf(sortDocuments(withCorrectedDates(documents, corrections), 'modified'));

  test('ages from the day that it is first seen', () => {
    const documents = dated({ old: on(2027), wrong: on(2099), later: on(2027, 6) });
    const first = correctionsFor(documents.slice(0, 2), {}, on(2027, 5));
    const corrections = correctionsFor(documents, first, on(2027, 9));
    expect(order(documents, corrections)).toEqual(['later', 'wrong', 'old']);
  });

  test('that is behind keeps the order, and leaves no trace once it is put right', () => {
    const documents = dated({ a: on(2027), b: on(2027, 3), c: on(2027, 2) });
    const behind = correctionsFor(documents, {}, on(2001));
    expect(order(documents, behind)).toEqual(['b', 'c', 'a']);
    expect(correctionsFor(documents, behind, on(2027, 4))).toEqual({});
  });
});

test.each([
  ['Café society', 'CAFE'],
  ['Cafe society', 'cafe\u0301'],
  ['Café society', '  society \u00a0caf '],
  ['Hamlet’s delay', "hamlet's"],
  ['Die Straße', 'strasse'],
  ['Łódź and Tromsø', 'lodz tromso'],
  ['İstanbul', 'istanbul'],
  ['Οδυσσέας', 'οδυς'],
  ['Notes (a+b) [1]', '(a+b) ['],
  ['作文の下書き', '下書'],
])('“%s” is found by “%s”', (title, query) => {
  expect(titlesOf(filterDocuments(titled(title, 'Other'), undefined, query))).toEqual([title]);
});

test('every word of a search must be in the title', () => {
  expect(filterDocuments(titled('Red fox', 'Red kite'), undefined, 'red hen')).toEqual([]);
});

test('any title is found by typing it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (title) => {
      expect(filterDocuments(titled(title), undefined, title)).toHaveLength(1);
    }),
  );
});

test('a scope shows all, the unfiled or one folder', () => {
  const [loose, filed] = titled('Loose', 'Filed');
  const documents = [loose!, { ...filed!, folderId: 'f' }];
  expect(titlesOf(filterDocuments(documents, undefined, ''))).toEqual(['Loose', 'Filed']);
  expect(titlesOf(filterDocuments(documents, null, ''))).toEqual(['Loose']);
  expect(titlesOf(filterDocuments(documents, 'f', ''))).toEqual(['Filed']);
});

test('a title that the form accepts is stored uncut', () => {
  const typed = ` ${'😀'.repeat(60)}${'e\u0301'.repeat(60)}\n`;
  expect(nameLength(typed)).toBe(TITLE_LIMIT);
  expect(cleanTitle(typed)).toBe(typed.trim().normalize());
});
