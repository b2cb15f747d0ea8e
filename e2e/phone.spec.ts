import { expect, test, type Locator, type Page } from '@playwright/test';
import { at, handsOn, line } from './support/hands';
import { actionsFor, addDocument, newDocument } from './support/notebook';
import { lookAt } from './support/screen';

const WINDOW = { width: 320, height: 667 };
test.use({ viewport: WINDOW });

const PARAGRAPH =
  'The office staff waived every fine, and the trial filled the reading room by noon. Nobody had expected the queue.\n';

/** Where the one emoji of the text shows, between the bars. */
async function emojiIn(page: Page) {
  const { y, height } = await page.getByTestId('editor-canvas').boundingBox();
  const isYellow = ([red, , blue]) => red > 200 && blue < 90;
  return (await lookAt(page)).find(at(0, y), at(WINDOW.width, y + height), isYellow);
}

async function typeEssay(page: Page) {
  await newDocument(page, 'Essay', { paper: 'plain' });
  await page.getByTestId('editor-keyboard').click();
  const field = page.getByTestId('text-field');
  await expect(field).toBeFocused();
  await page.keyboard.insertText(`${PARAGRAPH.repeat(30)}Here 😀 it is.\n${PARAGRAPH.repeat(8)}`);
  return field;
}

test('typing wraps to the window, and lands across the page', async ({ page }) => {
  const field = await typeEssay(page);
  await expect(field).toHaveCSS('font-size', '16px');
  await page.setViewportSize({ ...WINDOW, height: 367 });
  await expect(async () => {
    const text = await field.boundingBox();
    const room = await page.getByTestId('editor-canvas').boundingBox();
    expect(text.x).toBeGreaterThan(0);
    expect(text.x + text.width).toBeLessThan(WINDOW.width);
    expect(text.y + text.height).toBeLessThan(room.y + room.height);
  }).toPass();

  await page.getByTestId('text-done').click();
  await expect(field).toBeHidden();
  await expect(page.getByTestId('editor-keyboard')).toBeChecked();
  await expect(page.getByTestId('editor-zoom')).toHaveText('48%');
  const words = (await lookAt(page)).find(at(20, 110), at(300, 300), ([red]) => red > 90);
  expect(words.right - words.left).toBeGreaterThan(0.48 * 500);
});

test('a tapped word opens in view; a swipe scrolls from it, and Undo goes back', async ({
  page,
}) => {
  const field = await typeEssay(page);
  await page.getByTestId('text-done').click();
  const { left, top } = await emojiIn(page);
  await page.touchscreen.tap(left, top + 3);
  await expect(field).toBeFocused();
  await expect.poll(() => emojiIn(page)).not.toBeNull();

  await page.keyboard.type('x');
  const { fingers } = await handsOn(page);
  await expect(async () => {
    await fingers.sweep(line(at(160, 150), at(160, 550)));
    expect(await emojiIn(page)).toBeNull();
  }).toPass();
  // A finger put down stops the glide.
  await fingers.down(0, at(160, 300));
  await fingers.cancel();
  await page.keyboard.press('Control+z');
  await expect.poll(() => emojiIn(page)).not.toBeNull();

  await page.keyboard.type('and ');
  await page.getByTestId('text-on-page').click();
  await expect(field).toHaveCSS('width', '540px');
  await expect.poll(() => emojiIn(page)).not.toBeNull();
  await page.keyboard.type('there ');
  await expect(field).toHaveValue(/Here and there 😀/);
});

test('a double tap leaves the caret where the first tap put it', async ({ page }) => {
  const field = await typeEssay(page);
  await page.getByTestId('text-done').click();
  const { left, top } = await emojiIn(page);
  await page.mouse.dblclick(left, top + 3);
  await page.keyboard.type('now ');
  await expect(field).toHaveValue(/Here now 😀/);
});

test('a sheet chosen while typing is shown, from an overview no taller than its sheets', async ({
  page,
}) => {
  const field = await typeEssay(page);
  await page.getByTestId('editor-position').click();
  const first = page.getByTestId('sheet-thumbnail').first();
  const { height } = await first.boundingBox();
  expect((await page.getByTestId('sheet-grid').boundingBox()).height).toBeLessThan(2 * height);
  await first.click();
  await expect(field).toBeHidden();
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 3');
});

test('no screen’s title is cut short', async ({ page }) => {
  const hiddenWidth = (title: Locator) =>
    title.evaluate((text) => text.scrollWidth - text.clientWidth);
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  await page.goto('/write');
  await addDocument(page, 'Draft');
  expect(await hiddenWidth(heading('Write'))).toBe(0);
  await actionsFor(page, 'Draft');
  for (const id of ['document-delete', 'confirm-accept', 'library-deleted'])
    await page.getByTestId(id).click();
  await expect(page.getByTestId('deleted-all')).toBeVisible();
  expect(await hiddenWidth(heading('Recently deleted'))).toBe(0);
});
