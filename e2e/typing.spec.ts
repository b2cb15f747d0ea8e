import { expect, test, type Page } from '@playwright/test';
import { at, handsOn, line } from './support/hands';
import { editorReady, newDocument } from './support/notebook';
import { isWhite, lookAt } from './support/screen';
import { dragHandle, typeAt } from './support/typing';

const PARAGRAPH =
  'The office staff waived every fine, and AVA’s “Sunday” trial filled the reading room by noon. Nobody had expected the queue.';
/** Up to the right margin, where a block's controls stand. */
const wordsOn = async (page: Page) => (await lookAt(page)).find(at(20, 390), at(958, 1300));

test('check 3: ink drawn over typed text lies on top, and both stay put', async ({ page }) => {
  await typeAt(page, 100, 400, PARAGRAPH);
  await page.getByTestId('editor-keyboard').click();
  const words = await wordsOn(page);
  await page.getByTestId('ink-red').click();
  await page.getByTestId('width-broad').click();
  const circle = Array.from({ length: 41 }, (_, step) =>
    at(200 + 45 * Math.cos(step / 6.3), words.top + 10 + 24 * Math.sin(step / 6.3)),
  );
  const { pen } = await handsOn(page);
  await pen.draw(circle);
  await pen.draw(line(at(300, words.top + 10), at(600, words.top + 10)));

  for (const reopened of [false, true]) {
    if (reopened) await page.reload();
    const screen = await lookAt(page);
    expect(await wordsOn(page)).toEqual(words);
    expect(screen.inkAt(at(245, words.top + 10), ([red, green]) => red > 200 && green < 140)).toBe(
      true,
    );
    for (let x = 305; x < 595; x++)
      expect(screen.colorAt(at(x, words.top + 10))).toEqual([255, 112, 112]);
  }
});

test('a pen stroke over the open field draws, and the words stay within a point', async ({
  page,
}) => {
  await typeAt(page, 100, 400, PARAGRAPH);
  const typed = await wordsOn(page);
  await (await handsOn(page)).pen.draw(line(at(150, typed.top + 8), at(400, typed.top + 8)));
  await expect(page.getByTestId('text-field')).toBeHidden();
  await expect(page.getByTestId('editor-keyboard')).not.toBeChecked();
  await page.getByTestId('editor-undo').click();
  const painted = await wordsOn(page);
  const onePoint = Math.ceil(1000 / 612);
  for (const side of ['left', 'top', 'right', 'bottom'])
    expect(Math.abs(painted[side] - typed[side])).toBeLessThanOrEqual(onePoint);
});

test('a block is edited at the tapped word, moved, resized, deleted and brought back', async ({
  page,
}) => {
  await typeAt(page, 100, 400, 'one two three');
  const field = page.getByTestId('text-field');
  await page.touchscreen.tap(500, 900);
  await expect(field).toHaveValue('');
  const before = (await lookAt(page)).find(at(20, 300), at(600, 600));
  await page.touchscreen.tap(before.left + 84, before.top + 8);
  await expect(field).toHaveValue('one two three');
  await page.keyboard.type(',');
  await expect(field).toHaveValue('one two, three');

  const placed = await field.boundingBox();
  await dragHandle(page, 'text-resize', at(-780, 0));
  await dragHandle(page, 'text-move', at(200, 157));
  const moved = await field.boundingBox();
  expect(moved.x - placed.x).toBeCloseTo(200, -1);
  expect(moved.y - placed.y).toBeCloseTo(157, -1);
  expect(moved.height).toBeGreaterThan(1.9 * placed.height);

  await page.getByTestId('text-delete').click();
  expect(await wordsOn(page)).toBeNull();
  await page.getByTestId('editor-undo').click();
  expect((await wordsOn(page)).left).toBeCloseTo(before.left + 200, -1);
  await page.getByTestId('editor-undo').click();
  const narrow = await wordsOn(page);
  expect(narrow.left).toBeCloseTo(before.left, -1);
  await page.getByTestId('editor-undo').click();
  expect((await wordsOn(page)).bottom).toBeLessThan(narrow.bottom - 20);
  await page.getByTestId('editor-undo').click();
  expect(await wordsOn(page)).toEqual(before);
  await page.getByTestId('editor-undo').click();
  await expect(page.getByTestId('editor-undo')).toBeDisabled();
});

test('a long pasted essay flows onto new sheets with the caret in view', async ({ page }) => {
  await typeAt(page, 100, 200, Array(30).fill(PARAGRAPH).join('\r\n\r\n'));
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 3 of 3');
  await page.setViewportSize({ width: 1024, height: 600 });
  await page.keyboard.type(' The end.');
  await expect
    .poll(async () => {
      const { y, height } = await page.getByTestId('text-field').boundingBox();
      return y + height > 200 && y + height <= 600;
    })
    .toBe(true);
});

test('every script, and composed input, is kept and shown', async ({ page }) => {
  const text = '“Café” cafe\u0301\tΕλλάδα Москва مرحبا 😀 ';
  await typeAt(page, 100, 400, text);
  const { session } = await handsOn(page);
  await session.send('Input.imeSetComposition', {
    text: 'かんじ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await session.send('Input.insertText', { text: '漢字' });
  await page.getByTestId('editor-back').click();
  await page.getByTestId('document-card').click();
  await editorReady(page);
  const screen = await lookAt(page);
  expect(
    screen.find(at(100, 370), at(900, 430), ([red, , blue]) => red > 200 && blue < 90),
  ).not.toBeNull();
  await page.mouse.click(150, 400);
  await expect(page.getByTestId('text-field')).toHaveValue(`${text}漢字`);
});

test('a paste past the limit is refused, and what was typed stays, with its caret', async ({
  page,
}) => {
  await typeAt(page, 100, 400, 'Kept');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.insertText('word '.repeat(40_001));
  await expect(page.getByTestId('toast')).toContainText('200,000 characters');
  await expect(page.getByTestId('text-field')).toHaveValue('Kept');
  await page.keyboard.type('-');
  await expect(page.getByTestId('text-field')).toHaveValue('Kep-t');
});

test('breaks and bullets pasted from Word are plain ones, with the caret after them', async ({
  page,
}) => {
  await typeAt(page, 100, 400, 'Start end');
  for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.insertText('one\v\uf0b7\ttwo\u2028');
  await page.keyboard.type('the ');
  await expect(page.getByTestId('text-field')).toHaveValue('Start one\n•\ttwo\nthe end');
});

test('a finger that stops a glide starts no block, and the next tap does', async ({ page }) => {
  await typeAt(page, 100, 200, 'Line\n'.repeat(400));
  await expect(page.getByTestId('editor-position')).toHaveText(/Sheet 1[23] of 13/);
  await page.keyboard.press('Escape');
  await lookAt(page);
  const { fingers } = await handsOn(page, { ownClock: true });
  await fingers.sweep(line(at(300, 300), at(300, 700), 3));
  await fingers.sweep([at(300, 700)]);
  await lookAt(page);
  await expect(page.getByTestId('text-field')).toBeHidden();
  await fingers.sweep([at(300, 700)]);
  await expect(page.getByTestId('text-field')).toBeFocused();
});

test('keys alone start a block under the ink, close it and go on with it', async ({ page }) => {
  await newDocument(page, 'Keys', { paper: 'plain' });
  await (await handsOn(page)).pen.draw(line(at(100, 380), at(300, 380)));
  const field = page.getByTestId('text-field');
  await page.keyboard.press('Control+Enter');
  await expect(field).toBeFocused();
  await page.keyboard.type('First words');
  await page.keyboard.press('Escape');
  await expect(field).toBeHidden();
  expect((await wordsOn(page)).top).toBeLessThan(450);

  await page.keyboard.press('Control+Enter');
  await expect(field).toBeFocused();
  await page.keyboard.type(', and more');
  await expect(field).toHaveValue('First words, and more');
});

test('a tap puts the caret between the characters that it lands on', async ({ page }) => {
  await typeAt(page, 100, 400, '川は町の形を決めます。橋はその後に作られます。'.repeat(5));
  const field = page.getByTestId('text-field');
  const { x, y, width } = await field.boundingBox();
  await page.keyboard.press('Escape');
  await page.touchscreen.tap(x + (7.2 * 14 * width) / 540, y + 20);
  await expect(field).toHaveJSProperty('selectionEnd', 7);
});

for (const [device, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
})) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('Keyboard types at once, readably, across the page and clear of the controls', async ({
      page,
    }) => {
      await newDocument(page);
      const field = page.getByTestId('text-field');
      await page.getByTestId('editor-keyboard').click();
      await expect(field).toBeFocused();
      if (device === 'phone') await page.getByTestId('text-on-page').click();
      await lookAt(page);
      await page.touchscreen.tap(viewport.width / 2, viewport.height / 2);
      await expect(field).toHaveCSS('width', '540px');
      await page.keyboard.insertText(Array(30).fill(PARAGRAPH).join('\n'));
      await lookAt(page);
      const text = await field.boundingBox();
      const window = await page.getByTestId('editor-canvas').boundingBox();
      expect(text.width).toBeGreaterThanOrEqual(540);
      expect(text.y + text.height).toBeLessThan(window.y + window.height);
      for (const id of ['text-delete', 'text-move', 'text-resize']) {
        await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
        const { x, y } = await page.getByTestId(id).boundingBox();
        expect(x >= text.x + text.width || y >= window.y + window.height).toBe(true);
      }
    });
  });
}

test('typing goes on beside the panel, and after a tap on it or on a menu', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await typeAt(page, 100, 400, 'One');
  for (const id of ['editor-structure', 'panel-kind-argumentative', 'panel-next'])
    await page.getByTestId(id).tap();
  await page.keyboard.type(' two');
  for (const id of ['editor-zoom', 'zoom-fit']) await page.getByTestId(id).click();
  const field = page.getByTestId('text-field');
  await expect(field).toBeFocused();
  await page.keyboard.type(' three');
  await expect(field).toHaveValue('One two three');
  await expect(page.getByTestId('panel-position')).toContainText('2 of');
  for (const id of ['text-field', 'text-delete', 'text-move', 'text-resize'])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
});

test('a typed essay reopens in keyboard mode, where a swipe scrolls', async ({ page }) => {
  await typeAt(page, 100, 200, Array(40).fill(PARAGRAPH).join('\n'));
  await page.getByTestId('editor-back').click();
  await page.getByTestId('document-card').click();
  await editorReady(page);
  await expect(page.getByTestId('editor-keyboard')).toBeChecked();
  const { fingers } = await handsOn(page);
  const swipe = async (by: number) => {
    await fingers.sweep(line(at(400, 600), at(400, 600 + by)));
    await lookAt(page);
  };
  await swipe(300);
  await page.touchscreen.tap(400, 600);
  const field = page.getByTestId('text-field');
  const { y } = await field.boundingBox();
  await swipe(-300);
  await expect(field).toBeFocused();
  expect((await field.boundingBox()).y).toBeLessThan(y - 200);
  await expect(page.getByTestId('editor-undo')).toBeDisabled();
});

test('right-to-left text and symbols are painted just as the field showed them', async ({
  page,
}) => {
  await typeAt(
    page,
    100,
    400,
    'שלחתי PDF למורה (בשנת 1914) אתמול.\nHawaiʻi ● ○ \uf0d8 \uf0fc \uf0e0 שלום, עולם end',
  );
  const typed = await lookAt(page);
  await page.keyboard.press('Escape');
  const painted = await lookAt(page);
  const spots = Array.from({ length: 880 * 90 }, (_, n) =>
    at(72 + (n % 880), 370 + Math.floor(n / 880)),
  );
  const lit = spots.filter((spot) => isWhite(painted.colorAt(spot)));
  const isNearTyped = ({ x, y }) =>
    typed.find(at(x - 2, y - 2), at(x + 3, y + 3), ([red]) => red > 60);
  expect(lit.length).toBeGreaterThan(2000);
  expect(lit.filter((spot) => !isNearTyped(spot)).length).toBe(0);
});
