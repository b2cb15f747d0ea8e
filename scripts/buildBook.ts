// Checks book/ and writes it as the modules that the app and the web edition read.
import { writeFileSync } from 'node:fs';
import { addGlossary } from './book/glossary/addGlossary';
import { readBook, readFromDisk } from './book/readBook';
import { buildIndex } from './book/search/buildIndex';
import { toTenths } from './book/silhouette/polygon';
import { BookFault } from './book/source';

function fail(faults: string[]): never {
  console.error(faults.map((fault) => `book/${fault}`).join('\n'));
  process.exit(1);
}

function writeModule(path: string, declaration: string, data: unknown) {
  const json = JSON.stringify(data, (_, value: unknown) =>
    typeof value === 'number' ? toTenths(value) : value,
  );
  writeFileSync(
    `src/book/${path}.generated.ts`,
    `export const ${declaration} = JSON.parse(${JSON.stringify(json)});\n`,
  );
}

try {
  const book = readBook(readFromDisk);
  if (book.faults.length > 0) fail(book.faults);
  const { shelves, chapters, glossary } = addGlossary(readFromDisk, book.shelves);
  writeModule('book', "shelves: import('./types').Shelf[]", shelves);
  writeModule('glossary', "glossary: import('./glossary').GlossaryEntry[]", glossary);
  writeModule(
    'search/searchIndex',
    "searchIndex: import('./searchIndex').SearchIndex",
    buildIndex(chapters, glossary),
  );
} catch (error) {
  if (!(error instanceof BookFault)) throw error;
  fail([error.message]);
}
