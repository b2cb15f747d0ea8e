import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { marginOf } from '../__tests__/support/readPdf';
import { readWord } from '../__tests__/support/readWord';
import {
  download,
  downloadPdf,
  essayOf,
  locateSheet,
  pasteEssay,
  typeOnNewSheet,
} from './support/exporting';
import { at, handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';

test('the preview names struck words, and both files hold the typed text alone', async ({
  page,
}) => {
  const paragraphs = ['Needless', 'Underlined', 'Highlighted', ...essayOf(900)];
  const onScreen = await pasteEssay(page, paragraphs.join('\n\n'));
  const { pen } = await handsOn(page);
  await page.getByTestId('ink-red').click();
  await pen.draw(line(at(34, 111), at(98, 109)).map(onScreen));
  await pen.draw(line(at(34, 164), at(112, 165)).map(onScreen));
  await page.getByTestId('tool-marker').click();
  await pen.draw(line(at(34, 206), at(118, 206)).map(onScreen));

  await page.getByTestId('editor-clean-copy').click();
  await expect(page.getByRole('dialog')).toContainText('Ink is left out.');
  await expect(page.getByTestId('struck-words')).toHaveText(['Needless']);
  const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
  expect(violations).toEqual([]);

  const { name, pages } = await downloadPdf(page, 'clean-pdf');
  expect(name).toBe('Typed.pdf');
  const lines = pages.flatMap(({ textBoxes: [number, ...rest], boxOf }, index) => {
    expect(number.text).toBe(`${index + 1}`);
    expect(boxOf((color) => Math.max(...color) - Math.min(...color) > 30)).toBeNull();
    const belowTheNumber = { left: 0, top: 60, right: 612, bottom: 792 };
    expect(marginOf(boxOf(undefined, belowTheNumber))).toBeGreaterThan(71);
    expect(rest[1].baseline - rest[0].baseline).toBe(24);
    return rest;
  });
  expect(lines.map(({ text }) => text).join(' ')).toBe(paragraphs.join(' '));
  expect(lines.filter((box) => box.size !== 12 || marginOf(box) < 71.9)).toEqual([]);
  expect(lines.filter(({ left }) => left > 100)).toHaveLength(paragraphs.length);

  await page.getByTestId('editor-clean-copy').click();
  const word = await download(page, 'clean-word');
  expect([word.name, readWord(word.bytes).paragraphs]).toEqual(['Typed.docx', paragraphs]);
  await expect(page.getByText('Word file exported.')).toBeVisible();
});

test('with no typed text it says so, and offers no file', async ({ page }) => {
  await newDocument(page);
  const onScreen = await locateSheet(page);
  await (await handsOn(page)).pen.draw(line(at(100, 200), at(300, 300)).map(onScreen));
  await page.getByTestId('editor-clean-copy').click();
  await expect(page.getByTestId('clean-empty')).toContainText('no typed text');
  await expect(page.getByTestId('clean-pdf')).toBeHidden();
});

test('on a phone, the Word writer loads on first use, and a failure names the file', async ({
  page,
}) => {
  await page.route('**/writeWord-*.js', (route) => route.abort(), { times: 1 });
  await typeOnNewSheet(page, 'Still being typed');
  await page.setViewportSize({ width: 390, height: 844 });
  const openPreview = async () => {
    await page.getByTestId('editor-more').click();
    await page.getByTestId('editor-clean-copy').click();
  };
  await openPreview();
  await page.getByTestId('clean-word').click();
  await expect(page.getByText("Couldn't create Word file. Try again.")).toBeVisible();
  await openPreview();
  const { bytes } = await download(page, 'clean-word');
  expect(readWord(bytes).paragraphs).toEqual(['Still being typed']);
});
