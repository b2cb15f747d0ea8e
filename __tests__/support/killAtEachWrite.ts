import { MemoryDisk } from './memoryDisk';

/** Runs `act` on a copy of the disk once for each of its writes, killed halfway through that one. */
export async function killAtEachWrite(start: MemoryDisk, act, check) {
  for (let fatal = 0; ; fatal++) {
    const disk = new MemoryDisk();
    disk.stored = new Map(start.stored);
    disk.capacity = start.capacity;
    const library = await disk.launch();
    let writes = 0;
    disk.killer = () => (writes++ === fatal ? 0.49 : undefined);
    await act(library).catch(() => {});
    disk.killer = () => undefined;
    await check(await disk.launch(), disk);
    if (writes <= fatal) return expect(fatal).toBeGreaterThan(2);
  }
}
