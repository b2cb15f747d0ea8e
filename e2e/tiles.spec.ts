import { expect, test, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { seededRandom } from '../__tests__/support/handwriting';
import { at, handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';
import { lookAt } from './support/screen';

test.use({ deviceScaleFactor: 2 });

/** Four tiles meet inside it. */
const WATCHED = { x: 300, y: 200, width: 420, height: 260 };

async function watchedPixels(page: Page) {
  await lookAt(page);
  return PNG.sync.read(await page.screenshot({ clip: WATCHED })).data;
}

for (const seed of [1, 2]) {
  test(`a page edited bit by bit looks as it does when opened again, seed ${seed}`, async ({
    page,
  }) => {
    await newDocument(page, 'Patched', { paper: 'grid' });
    const { pen } = await handsOn(page);
    const random = seededRandom(seed);
    const drawSome = async (count: number) => {
      while (count-- > 0) {
        const from = at(
          WATCHED.x + random() * WATCHED.width,
          WATCHED.y + random() * WATCHED.height,
        );
        await pen.draw(line(from, at(from.x + 120 * random() - 60, from.y + 60 * random()), 3));
      }
    };
    await drawSome(30);
    await page.getByTestId('tool-marker').click();
    await drawSome(3);
    await page.getByTestId('tool-eraser').click();
    await page.getByTestId('eraser-part').click();
    await drawSome(10);
    await page.getByTestId('editor-undo').click();
    const edited = await watchedPixels(page);

    await page.getByTestId('editor-back').click();
    await page.getByTestId('document-card').click();
    const fresh = await watchedPixels(page);
    expect(fresh.filter((value, index) => index % 4 === 0 && value > 200).length).toBeGreaterThan(
      4000,
    );
    // Edges may be softened a little differently where a repaint cut through them.
    expect(edited.filter((value, index) => Math.abs(value - fresh[index]) > 90)).toHaveLength(0);
  });
}
