// Checks book/ and writes it as the one module that the app and the web edition read.
import { writeFileSync } from 'node:fs';
import { readBook, readFromDisk } from './book/readBook';
import { toTenths } from './book/silhouette/polygon';

const { shelves, faults } = readBook(readFromDisk);
if (faults.length > 0) {
  console.error(faults.map((fault) => `book/${fault}`).join('\n'));
  process.exit(1);
}

const json = JSON.stringify(shelves, (_, value: unknown) =>
  typeof value === 'number' ? toTenths(value) : value,
);
writeFileSync(
  'src/book/book.generated.ts',
  `import type { Shelf } from './types';

export const shelves: Shelf[] = JSON.parse(${JSON.stringify(json)});
`,
);
