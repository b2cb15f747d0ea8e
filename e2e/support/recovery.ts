import { expect, type Page } from '@playwright/test';
import { editorReady } from './notebook';

/** Opens the one text block that these tests type in. */
export async function openBlock(page: Page) {
  await editorReady(page);
  await page.getByTestId('tool-pen').click();
  await page.getByTestId('editor-keyboard').click();
  await page.mouse.click(210, 400);
  await expect(page.getByTestId('text-field')).toBeFocused();
  return page.getByTestId('text-field');
}

export async function retype(page: Page, text: string) {
  await (await openBlock(page)).fill(text);
}

export async function tap(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs)
    await page.getByTestId(testID).filter({ visible: true }).first().click();
}

/** Every byte in the library's database, as text. */
export const storedBytes = (page: Page) =>
  page.evaluate(async () => {
    const answer = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('library'));
    const chunks = await answer(database.transaction('chunks').objectStore('chunks').getAll());
    database.close();
    return chunks.map((chunk) => new TextDecoder('latin1').decode(chunk)).join('');
  });

/** Flips a bit of these words wherever a journal has them. */
export const spoilWords = (page: Page, words: string) =>
  page.evaluate(async (sought) => {
    const answer = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('library'));
    const writing = database.transaction(['files', 'chunks'], 'readwrite');
    const files = await answer(writing.objectStore('files').getAll());
    const journals = files.filter(({ path }) => path.endsWith('.journal')).map(({ key }) => key);
    const chunks = writing.objectStore('chunks');
    for (const key of await answer(chunks.getAllKeys())) {
      const chunk = await answer(chunks.get(key));
      const at = new TextDecoder('latin1').decode(chunk).indexOf(sought);
      if (at >= 0 && journals.includes(key[0])) chunks.put(chunk.with(at, chunk[at] ^ 1), key);
    }
    await new Promise((resolve) => (writing.oncomplete = resolve));
    database.close();
  }, words);
