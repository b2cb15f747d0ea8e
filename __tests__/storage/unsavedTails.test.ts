import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { keepTail, withKeptTails } from '@/platform/files/unsavedTails';
import { MemoryDisk } from '../support/memoryDisk';

const path = 'essay/1.journal';
const someBytes = fc.uint8Array({ minLength: 1, maxLength: 6 });
const visit = fc.record({
  saved: fc.array(someBytes, { maxLength: 2 }),
  /** As the page is left, the first is being written and the rest wait their turn. */
  unsaved: fc.array(someBytes, { maxLength: 3 }),
  firstArrives: fc.boolean(),
});

test('a file holds each byte once, whichever writes were dropped as pages were left', () =>
  fc.assert(
    fc.asyncProperty(fc.array(visit, { maxLength: 6 }), async (visits) => {
      const database = new MemoryDisk().files();
      const files = withKeptTails(database);
      const written = [1];
      await files.append(path, Uint8Array.from(written));
      for (const { saved, unsaved, firstArrives } of visits) {
        for (const bytes of saved) await files.append(path, bytes);
        written.push(...saved.flatMap((bytes) => [...bytes]));
        const tail = unsaved.flatMap((bytes) => [...bytes]);
        if (tail.length > 0) {
          await keepTail({ path, offset: written.length, bytes: Uint8Array.from(tail) });
          if (firstArrives)
            await database.overwrite(path, Uint8Array.of(...written, ...unsaved[0]));
        }
        written.push(...tail);
        expect([...(await files.read(path))]).toEqual(written);
      }
      await files.remove(path);
      expect(await AsyncStorage.getAllKeys()).toEqual([]);
    }),
    { seed: 13, numRuns: 200 },
  ));

test('a tail is not added to a file that went on without it', async () => {
  const files = withKeptTails(new MemoryDisk().files());
  await files.append(path, Uint8Array.of(1, 2));
  await keepTail({ path, offset: 1, bytes: Uint8Array.of(7, 8, 9) });
  expect([...(await files.read(path))]).toEqual([1, 2]);
});

test('a tail counts toward its file’s size, and does not outlive a database that was cleared', async () => {
  const disk = new MemoryDisk();
  const files = withKeptTails(disk.files());
  await files.append(path, Uint8Array.of(1));
  await keepTail({ path, offset: 1, bytes: Uint8Array.of(2) });
  await files.list();
  await files.read(path);
  await files.append(path, Uint8Array.of(3), 2);
  expect([...(await files.read(path))]).toEqual([1, 2, 3]);

  await keepTail({ path, offset: 3, bytes: Uint8Array.of(4) });
  disk.stored.clear();
  await files.list();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
