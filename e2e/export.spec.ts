import { expect, test } from '@playwright/test';
import { isDark, marginOf } from '../__tests__/support/readPdf';
import {
  around,
  downloadPdf,
  essayOf,
  locateSheet,
  pasteEssay,
  typeOnNewSheet,
} from './support/exporting';
import { at, handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';
import { lookAt } from './support/screen';

test('check 5: white ink on a black page is dark on a white PDF', async ({ page }) => {
  await newDocument(page, 'Cause/effect: “rain”', { paper: 'ruled' });
  const onScreen = await locateSheet(page);
  const { pen } = await handsOn(page);
  await pen.draw(line(at(100, 200), at(300, 300)).map(onScreen));
  await pen.draw(line(at(100, 700), at(300, 700)).map(onScreen));
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 2');

  const { name, pages } = await downloadPdf(page);
  expect(name).toBe('Cause effect “rain”.pdf');
  expect(pages.map(({ size }) => size)).toEqual([[612, 792]]);
  expect(pages[0].colorAt(400, 30)).toEqual([255, 255, 255]);
  expect(pages[0].colorAt(400, 42)[0]).toBeGreaterThan(200);
  expect(pages[0].colorAt(400, 42)[0]).toBeLessThan(245);
  expect(pages[0].boxOf(isDark, around(at(200, 250)))).not.toBeNull();
});

test('typed words lie within a point of their place on screen', async ({ page }) => {
  const text = 'AVA’s office waived every fine. To Tyler, it was “a waffle of a way” to say YAY';
  const onScreen = await typeOnNewSheet(page, text);
  await page.getByTestId('editor-keyboard').click();
  const corner = onScreen(at(0, 0));
  const scale = onScreen(at(1, 0)).x - corner.x;
  const shown = (await lookAt(page)).find(at(40, 200), at(1000, 600));

  const [sheet] = (await downloadPdf(page)).pages;
  expect(sheet.text.replace('\n', ' ')).toBe(text);
  const printed = sheet.boxOf();
  const gaps = [
    printed.left - (shown.left - corner.x) / scale,
    printed.right - (shown.right + 1 - corner.x) / scale,
    printed.top - (shown.top - corner.y) / scale,
    printed.bottom - (shown.bottom + 1 - corner.y) / scale,
  ];
  expect(Math.max(...gaps.map(Math.abs))).toBeLessThan(1);
});

test('900 pasted words print half an inch from every edge, with ink on its word', async ({
  page,
}) => {
  const paragraphs = ['Needless', ...essayOf(900)];
  const onScreen = await pasteEssay(page, paragraphs.join('\n'));
  await page.getByTestId('ink-red').click();
  await (await handsOn(page)).pen.draw(line(at(36, 110), at(95, 110)).map(onScreen));

  const { pages } = await downloadPdf(page);
  const lines = pages.flatMap(({ textBoxes }) => textBoxes);
  expect(pages.length).toBeGreaterThan(2);
  expect(lines.map(({ text }) => text).join(' ')).toBe(paragraphs.join(' '));
  const boxes = [...lines, ...pages.map((sheet) => sheet.boxOf())];
  expect(boxes.filter((box) => marginOf(box) < 36)).toEqual([]);
  const [word, strike] = [lines[0], pages[0].boxOf(([red, green]) => red - green > 80)];
  const middle = (strike.top + strike.bottom) / 2;
  const gaps = [strike.left - word.left, strike.right - word.right, word.baseline - 4 - middle];
  expect(Math.max(...gaps.map(Math.abs))).toBeLessThan(1.5);
});

test('the rim of a highlight on the last row adds no page', async ({ page }) => {
  await newDocument(page, 'Rim', { paper: 'plain' });
  await page.getByTestId('editor-zoom').click();
  await page.getByTestId('zoom-actual').click();
  await expect(page.getByTestId('editor-zoom')).toHaveText('100%');
  const onScreen = await locateSheet(page);
  await page.getByTestId('tool-marker').click();
  await (await handsOn(page)).pen.draw(line(at(100, 789), at(300, 789)).map(onScreen));
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 2');
  const { pages } = await downloadPdf(page);
  expect(pages.map((sheet) => sheet.colorAt(200, 791))).toEqual([[254, 243, 181]]);
});

test('every script is shown and can be copied, even from a block still open', async ({ page }) => {
  const lines = ['“Café” Ελλάδα Москва', '我的文章', 'مرحبا بالعالم', '😀'];
  await typeOnNewSheet(page, lines.join('\r\n').normalize('NFD'));
  const [sheet] = (await downloadPdf(page)).pages;
  expect(sheet.text.split('\n')).toEqual(lines);
  const row = (index) => ({ left: 0, right: 612, top: 96 + index * 24, bottom: 120 + index * 24 });
  lines.forEach((_, index) => {
    const { left, right } = sheet.boxOf((color) => Math.min(...color) < 128, row(index));
    const fromMargin = index === 2 ? 576 - right : left - 36;
    expect(fromMargin).toBeGreaterThan(-2);
    expect(fromMargin).toBeLessThan(4);
    expect(right - left).toBeGreaterThan(8);
  });
});

test('a long export lets the pen write, and can be cancelled', async ({ page }) => {
  // Every line needs a picture of its own, which makes for a long job.
  const phrases = Array.from({ length: 10_000 }, (_, number) => `مرحبا بالعالم ${number}`);
  await typeOnNewSheet(page, phrases.join(' '));
  await page.getByTestId('editor-keyboard').click();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await page.getByTestId('editor-export').click();
  await expect(page.getByTestId('export-progress')).toHaveAttribute('aria-valuenow', /[1-9]/);

  await (await handsOn(page)).pen.draw(line(at(30, 600), at(80, 600), 4));
  expect((await lookAt(page)).inkAt(at(55, 600))).toBe(true);
  await page.getByTestId('export-cancel').click();
  await expect(page.getByText('PDF export canceled.')).toBeVisible();
  await expect(page.getByTestId('export-progress')).toBeHidden();
  expect(downloads).toEqual([]);
});

test('Share uses the browser’s share sheet, or downloads where it has none', async ({ page }) => {
  await newDocument(page, 'Shared');
  await page.evaluate(() => {
    navigator.share = async ({ files: [file] }) => {
      document.body.dataset.shared = `${file.name} ${file.type} ${await file.slice(0, 4).text()}`;
    };
  });
  await page.getByTestId('editor-share').click();
  const shared = 'Shared.pdf application/pdf %PDF';
  await expect(page.locator('body')).toHaveAttribute('data-shared', shared);

  await page.evaluate(() => (navigator.share = undefined));
  expect((await downloadPdf(page, 'editor-share')).name).toBe('Shared.pdf');
});

test.describe('when the exporter cannot be loaded', () => {
  test.use({ serviceWorkers: 'block' });

  test('the failure is shown, and trying again works', async ({ page }) => {
    await newDocument(page);
    await page.route('**/writePdf-*.js', (route) => route.abort(), { times: 1 });
    await page.getByTestId('editor-export').click();
    await expect(page.getByText("Couldn't create PDF. Try again.")).toBeVisible();
    expect((await downloadPdf(page)).pages).toHaveLength(1);
    await expect(page.getByTestId('export-failure')).toBeHidden();
  });
});
