import { expect, test, type Page } from '@playwright/test';
import { cellBoxesOf } from '../src/notebook/text/cellBoxes';
import { downloadPdf, pasteEssay } from './support/exporting';
import { at, handsOn, line } from './support/hands';
import { submitNewDocument } from './support/notebook';
import { lookAt, type Rgb } from './support/screen';

const TEXT = `Sundays ${'are when people who work all week can come to read. '.repeat(6)}`;
const isRed = ([red, green]: Rgb) => red > 200 && green < 150;

/** The essay from the fifth row, with its first word struck in red. */
async function struckEssay(page: Page) {
  const onScreen = await pasteEssay(page, TEXT);
  const { pen } = await handsOn(page);
  const drag = (...corners) =>
    pen.draw(corners.slice(1).flatMap((to, index) => line(corners[index], to).map(onScreen)));
  await page.getByTestId('ink-red').click();
  await drag(at(36, 110), at(92, 110));
  /** On the sheet, to the nearest point. */
  const find = async (matches?: (color: Rgb) => boolean) => {
    const [corner, far] = [onScreen(at(0, 0)), onScreen(at(612, 600))];
    const box = (await lookAt(page)).find(corner, far, matches);
    const toSheet = (pixels: number) => Math.round((pixels * 612) / (far.x - corner.x));
    return box && { left: toSheet(box.left - corner.x), bottom: toSheet(box.bottom - corner.y) };
  };
  return { onScreen, pen, drag, find };
}

const near = (value: number) => expect.closeTo(value, -Math.log10(7));

test('a strike stays on its word through typing and a restart, and in the PDF', async ({
  page,
}) => {
  const { find } = await struckEssay(page);
  await page.keyboard.press('Control+Enter');
  await page.keyboard.press('Control+Home');
  await page.keyboard.type('Title\nMost ');
  const whileTyping = await find(isRed);
  await page.reload();
  expect(await find(isRed)).toEqual(whileTyping);

  const [sheet] = (await downloadPdf(page)).pages;
  const [start, end] = ['Most ', 'Most Sundays'].map(
    (text) => 36 + cellBoxesOf(text, { width: 540, fontSize: 14 }).at(-1).right,
  );
  expect(whileTyping).toEqual({ left: near(start), bottom: near(134) });
  expect(sheet.textBoxes[1]).toMatchObject({
    text: expect.stringMatching(/^Most/),
    baseline: near(138),
  });
  expect(sheet.boxOf(isRed)).toMatchObject({ left: near(start), right: near(end), top: near(134) });
});

test('space is inserted in mid-paragraph, undone in one step, and closed again', async ({
  page,
}) => {
  const { drag, find } = await struckEssay(page);
  const before = await find();
  await page.getByTestId('tool-space').click();
  await drag(at(300, 144), at(300, 216));
  expect([await find(), (await find(isRed)).bottom]).toEqual([
    { ...before, bottom: near(before.bottom + 72) },
    near(110),
  ]);
  await page.getByTestId('editor-undo').click();
  expect(await find()).toEqual(before);
  await page.getByTestId('editor-redo').click();
  await drag(at(300, 216), at(300, 40));
  await page.keyboard.press('Control+Enter');
  await expect(page.getByTestId('text-field')).toHaveValue(TEXT);
});

test('the lasso duplicates, cuts, and pastes into another document', async ({ page }) => {
  const { drag, find } = await struckEssay(page);
  await page.getByTestId('tool-lasso').click();
  await drag(at(15, 80), at(590, 80), at(590, 240), at(15, 240));
  await page.getByTestId('selection-duplicate').click();
  expect((await find(isRed)).bottom).toBeGreaterThan(200);
  await page.keyboard.press('Control+x');
  expect((await find(isRed)).bottom).toEqual(near(110));

  await page.getByTestId('editor-back').click();
  await submitNewDocument(page, 'Second', { paper: 'plain' });
  await page.getByTestId('tool-lasso').click();
  await page.getByTestId('selection-paste').click();
  expect((await find(isRed)).left).toEqual(near(36));
  await page.keyboard.press('Control+Enter');
  await expect(page.getByTestId('text-field')).toHaveValue(TEXT);
});
