// WebKit drops a database write that starts as the page is left, and only localStorage is written
// at once. What a journal had yet to append waits there, as part of its file, for the next append.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { joinBytes, sameBytes } from '../bytes';
import type { Files, Tail } from './filesContract';

const NOTHING = new Uint8Array();
const keyOf = (path: string) => `unsaved/${path}`;

/** By path, the bytes that were read as part of a file and that the database lacks. */
const lacking = new Map<string, Uint8Array>();
const afterLacking = (path: string, bytes: Uint8Array) =>
  lacking.has(path) ? joinBytes([lacking.get(path)!, bytes]) : bytes;

export function keepTail({ path, offset, bytes }: Tail): Promise<void> {
  const whole = afterLacking(path, bytes);
  return AsyncStorage.setItem(
    keyOf(path),
    `${offset + bytes.length - whole.length},${whole.join()}`,
  );
}

function forgetTail(path: string): Promise<void> {
  lacking.delete(path);
  return AsyncStorage.removeItem(keyOf(path));
}

/** Some or all of a tail may have reached the file after all, or the file may have gone on without it. */
function missingPart(kept: string, stored: Uint8Array): Uint8Array {
  const [offset = 0, ...bytes] = kept.split(',').map(Number);
  const tail = Uint8Array.from(bytes);
  const arrived = stored.subarray(offset);
  const continues = offset <= stored.length && sameBytes(arrived, tail.subarray(0, arrived.length));
  return continues ? tail.subarray(arrived.length) : NOTHING;
}

export const withKeptTails = (files: Files): Files => ({
  ...files,
  async read(path) {
    const kept = await AsyncStorage.getItem(keyOf(path));
    const stored = await files.read(path);
    lacking.delete(path);
    if (!stored || !kept) return stored;
    const missing = missingPart(kept, stored);
    lacking.set(path, missing);
    return joinBytes([stored, missing]);
  },
  async append(path, bytes, leastSize = 0) {
    const whole = afterLacking(path, bytes);
    await files.append(path, whole, leastSize + bytes.length - whole.length);
    if (lacking.has(path)) await forgetTail(path);
  },
  async remove(path) {
    await files.remove(path);
    await forgetTail(path);
  },
  async list(folder) {
    // Keys first: a tail is kept only for a file that is already there.
    const keys = await AsyncStorage.getAllKeys();
    const found = await files.list(folder);
    // A kill, or a cleared database, can leave a tail whose words would outlive their document.
    const orphans = keys.filter(
      (key) =>
        key.startsWith(keyOf(folder ? `${folder}/` : '')) &&
        !found.some(({ path }) => keyOf(path) === key),
    );
    for (const key of orphans) await AsyncStorage.removeItem(key);
    return found;
  },
});
