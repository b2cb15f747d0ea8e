import { expect, test, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { seededRandom } from '../__tests__/support/handwriting';
import { at, handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';
import { framesPass, lookAt } from './support/screen';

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

test('a pinch shows no seam through ink, and no trace of what was erased', async ({ page }) => {
  await newDocument(page, 'Seams', { paper: 'plain' });
  const { pen, fingers } = await handsOn(page);
  const acrossMiddle = (y: number) => line(at(470, y), at(550, y), 3);
  await page.getByTestId('width-broad').click();
  for (const y of [400, 430]) await pen.draw(acrossMiddle(y));
  await page.getByTestId('editor-back').click();
  await page.getByTestId('document-card').click();
  await page.getByTestId('tool-eraser').click();
  await pen.draw(acrossMiddle(430));
  await lookAt(page);

  const redsIn = async (y: number, height: number) => {
    const { data } = PNG.sync.read(
      await page.screenshot({ clip: { x: 480, y, width: 80, height } }),
    );
    return new Set(data.filter((_, index) => index % 4 === 0));
  };
  const hand = (reach: number) => [at(500 - reach, 400), at(500 + reach, 400)];
  for (const [id, spot] of hand(150).entries()) await fingers.down(id, spot);
  // With its clock stopped, the page never finds the pinch steady enough to sharpen.
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  for (let reach = 157; reach < 260; reach += 7) await fingers.move(hand(reach));
  for (const reach of [263, 270, 277]) {
    await fingers.move(hand(reach));
    await framesPass(page);
    expect([await redsIn(399, 2), await redsIn(420, 60)]).toEqual([new Set([255]), new Set([0])]);
  }
  expect(parseInt(await page.getByTestId('editor-zoom').innerText())).toBeGreaterThan(200);
});
