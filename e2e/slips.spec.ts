import { expect, test, type Page } from '@playwright/test';
import { at, handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';
import { lookAt } from './support/screen';
import { dragHandle, typeAt } from './support/typing';

const ESSAY = 'Nobody had expected the queue outside the reading room. '.repeat(100);
const fieldOf = (page: Page) => page.getByTestId('text-field');
const inkAt = async (page: Page, spot) => (await lookAt(page)).inkAt(spot);

async function goToSheet(page: Page, end: 'first' | 'last') {
  await page.getByTestId('editor-position').click();
  await page.getByTestId(`sheet-${end}`).click();
  await lookAt(page);
}

test('Undo takes a wrong letter and leaves the essay, and typing goes on there', async ({
  page,
}) => {
  await typeAt(page, 100, 200, ESSAY);
  await page.keyboard.press('Control+Home');
  await page.keyboard.type('x');
  await page.getByTestId('editor-undo').tap();
  await expect(fieldOf(page)).toHaveValue(ESSAY);
  await page.keyboard.type(' ');
  await expect(fieldOf(page)).toHaveValue(` ${ESSAY}`);
  await page.keyboard.press('Escape');
  await page.keyboard.press('Control+z');
  await page.keyboard.press('Control+Enter');
  await expect(fieldOf(page)).toHaveValue(ESSAY);
});

test('the keys and the toolbar share one history, which brings back an emptied block', async ({
  page,
}) => {
  await typeAt(page, 100, 400, 'one three');
  for (let step = 0; step < 5; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.insertText('two ');
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Backspace');
  await page.getByTestId('editor-undo').click();
  await expect(fieldOf(page)).toHaveValue('one two three');
  await page.keyboard.press('Meta+z');
  await expect(fieldOf(page)).toHaveValue('one three');
  await expect(fieldOf(page)).toHaveJSProperty('selectionStart', 4);
  await page.keyboard.press('Control+Shift+Z');
  await page.keyboard.type('or ');
  await expect(fieldOf(page)).toHaveValue('one two or three');
  await expect(page.getByTestId('editor-redo')).toBeDisabled();
});

test('undoing a resize and a move keeps the words, and the field open', async ({ page }) => {
  await typeAt(page, 100, 400, 'Words');
  const box = () => fieldOf(page).boundingBox();
  const placed = await box();
  await dragHandle(page, 'text-move', at(0, 157));
  await lookAt(page);
  const moved = await box();
  await dragHandle(page, 'text-resize', at(-300, 0));
  for (const earlier of [moved, placed]) {
    await expect.poll(box).not.toEqual(earlier);
    await page.getByTestId('editor-undo').tap();
    await expect.poll(box).toEqual(earlier);
  }
  await page.keyboard.type(' stay');
  await expect(fieldOf(page)).toHaveValue('Words stay');
});

test('a field in a dialog keeps its own undo', async ({ page }) => {
  await typeAt(page, 100, 400, 'Line\n'.repeat(40));
  await page.getByTestId('editor-position').click();
  const number = page.getByRole('dialog').getByRole('textbox');
  const before = await number.inputValue();
  await number.press('7');
  await number.press('Control+z');
  await expect(number).toHaveValue(before);
  await expect(fieldOf(page)).toHaveValue('Line\n'.repeat(40));
});

test('Tab indents, even a selection, and Escape leaves the field', async ({ page }) => {
  await typeAt(page, 100, 400, 'First\nend');
  await page.keyboard.press('Home');
  await page.keyboard.press('Tab');
  await page.keyboard.type('At the ');
  await expect(fieldOf(page)).toHaveValue('First\n\tAt the end');
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Tab');
  await expect(fieldOf(page)).toHaveValue('\tFirst\n\t\tAt the end');
  await page.keyboard.press('Escape');
  await expect(fieldOf(page)).toBeHidden();
  expect((await lookAt(page)).find(at(20, 380), at(600, 500))).not.toBeNull();
});

test('ink and typing below the last sheet add sheets, and stay', async ({ page }) => {
  await page.setViewportSize({ width: 500, height: 1700 });
  await newDocument(page, 'Below', { paper: 'plain' });
  const position = page.getByTestId('editor-position');
  await (await handsOn(page)).pen.draw(line(at(100, 900), at(300, 920)));
  await expect(position).toHaveText('Sheet 1 of 2');
  expect(await inkAt(page, at(200, 910))).toBe(true);
  await page.reload();
  expect([await inkAt(page, at(200, 910)), await inkAt(page, at(200, 950))]).toEqual([true, false]);
  await page.getByTestId('editor-keyboard').click();
  // Typing has zoomed the page, whose end is now further down.
  await lookAt(page);
  await page.getByTestId('editor-canvas').hover();
  await page.mouse.wheel(0, 250);
  await lookAt(page);
  await page.touchscreen.tap(100, 1550);
  await expect(fieldOf(page)).toBeFocused();
  await page.keyboard.type('Down here');
  await expect(position).toHaveText('Sheet 1 of 3');
});

test('after Eraser and Keyboard, the toolbar shows the pen and the stylus writes', async ({
  page,
}) => {
  await newDocument(page, 'Tools', { paper: 'plain' });
  const { pen } = await handsOn(page);
  await pen.draw(line(at(200, 400), at(400, 400)));
  await page.getByTestId('tool-eraser').click();
  await page.getByTestId('editor-keyboard').click();
  await expect(page.getByTestId('tool-pen')).toBeChecked();
  await pen.draw(line(at(300, 350), at(300, 450)));
  expect([await inkAt(page, at(220, 400)), await inkAt(page, at(300, 440))]).toEqual([true, true]);
});

test('the eraser stops at the side panel', async ({ page }) => {
  await newDocument(page, 'Panel', { paper: 'plain' });
  const { pen } = await handsOn(page);
  await page.keyboard.press('Control+=');
  await lookAt(page);
  // The page keeps the last writing in view, so that is on the left.
  for (const x of [950, 500]) await pen.draw(line(at(x, 350), at(x, 450)));
  await page.getByTestId('editor-structure').click();
  await page.getByTestId('tool-eraser').click();
  await lookAt(page);
  await pen.draw(line(at(200, 400), at(1000, 400)));
  await page.getByTestId('panel-close').click();
  await expect.poll(() => inkAt(page, at(950, 400))).toBe(true);
  expect(await inkAt(page, at(500, 400))).toBe(false);
});

test('the bin and Delete go to a selection that was scrolled away', async ({ page }) => {
  await newDocument(page, 'Bin', { paper: 'plain' });
  const { pen } = await handsOn(page);
  for (const y of [1340, 300]) await pen.draw(line(at(200, y), at(400, y)));
  await page.getByTestId('tool-lasso').click();
  for (const remove of [
    () => page.getByTestId('selection-delete').tap(),
    () => page.keyboard.press('Delete'),
  ]) {
    await pen.draw([at(150, 250), at(450, 250), at(450, 350), at(150, 350)]);
    await goToSheet(page, 'last');
    await expect(page.getByTestId('editor-position')).toHaveText('Sheet 2 of 2');
    await remove();
    await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 2');
    await page.getByTestId('editor-undo').click();
    await goToSheet(page, 'first');
  }
});

test('Undo in a three-sheet block goes to the row that it changes', async ({ page }) => {
  await typeAt(page, 100, 200, 'Line\n'.repeat(90));
  await page.keyboard.type('x');
  await page.keyboard.press('Escape');
  await goToSheet(page, 'first');
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 3');
  await page.getByTestId('editor-undo').tap();
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 3 of 3');
});
