import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { MemoryDisk } from './memoryDisk';

// These files stand for what is on writers' devices. Never make them again: add a new set beside them.
const FIXTURES = '__tests__/fixtures';

export const storedFile = (...path: string[]) =>
  new Uint8Array(readFileSync(join(FIXTURES, ...path)));

export function storedLibrary(fixture: string) {
  const disk = new MemoryDisk();
  const folder = join(FIXTURES, fixture, 'library');
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (statSync(join(folder, name)).isFile())
      disk.stored.set(name.replace(sep, '/'), storedFile(fixture, 'library', name));
  }
  return disk;
}
