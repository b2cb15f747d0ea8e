import { expect, test, type Page } from '@playwright/test';
import { isDark } from '../__tests__/support/readPdf';
import { around, downloadPdf, locateSheet } from './support/exporting';
import { at, handsOn, line } from './support/hands';
import { editorReady, newDocument, submitNewDocument } from './support/notebook';
import { lookAt, zoomPercent } from './support/screen';

const panelRows = (page: Page) => page.getByTestId('structure-panel').getByTestId('structure-row');

async function goToSheet(page: Page, sheet: number) {
  await page.getByTestId('editor-position').click();
  await page.getByTestId('sheet-number').fill(String(sheet));
  await page.getByTestId('sheet-go').click();
  await expect(page.getByTestId('editor-position')).toContainText(`Sheet ${sheet} of`);
  await lookAt(page);
}

test('a student reads a kind, drafts five sheets beside its diagram, revises and exports', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  await page.getByTestId('home-learn').click();
  await page.getByTestId('chapter-card').filter({ hasText: 'Compare & Contrast' }).click();
  await expect(page.getByTestId('structure-diagram').first()).toBeVisible();
  await page.goto('/write');
  await submitNewDocument(page, 'Two ways to take chemistry', { paper: 'plain' });
  await editorReady(page);
  await expect(page.getByTestId('structure-panel')).toBeHidden();
  await page.getByTestId('editor-structure').click();
  await page.getByTestId('panel-kind-compare-contrast').click();
  expect(await zoomPercent(page)).toBe(105);
  await expect(page.getByTestId('editor-undo')).toBeDisabled();
  const onScreen = await locateSheet(page);
  const { pen } = await handsOn(page);

  for (let sheet = 1; sheet <= 5; sheet++) {
    await goToSheet(page, sheet);
    await page.getByTestId('editor-keyboard').click();
    await pen.draw([onScreen(at(60, 110))]);
    await page.keyboard.type(`Criterion ${sheet}, for both courses.`);
    for (const y of [400, 740]) await pen.draw(line(at(100, y), at(300, y)).map(onScreen));
    await expect(page.getByTestId('editor-position')).toHaveText(`Sheet ${sheet} of ${sheet + 1}`);
    if (sheet % 2 === 1) continue;
    await page.getByTestId('editor-back').click();
    await expect(page.getByTestId('document-card')).toBeVisible();
    await page.reload();
    await page.getByTestId('document-card').click();
    await expect(panelRows(page).first()).toContainText('Pairing and thesis');
  }

  await goToSheet(page, 2);
  await page.getByTestId('tool-eraser').click();
  await pen.draw(line(at(200, 380), at(200, 420)).map(onScreen));
  const { pages } = await downloadPdf(page);
  expect(pages.map(({ text }) => text.trim())).toEqual(
    [1, 2, 3, 4, 5].map((sheet) => `Criterion ${sheet}, for both courses.`),
  );
  expect(pages.map((sheet) => sheet.boxOf(isDark, around(at(200, 400))) !== null)).toEqual([
    true,
    false,
    true,
    true,
    true,
  ]);
});

test('on a phone the diagram is a sheet, and each document has its own kind', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const showStructure = async () => {
    await page.getByTestId('editor-more').click();
    await page.getByTestId('editor-structure').click();
  };
  await newDocument(page, 'Story');
  await showStructure();
  await page.getByTestId('panel-kind-narrative').click();
  await expect(page.getByRole('dialog').getByTestId('structure-row')).toContainText(
    'Paragraph 1 of 6',
  );
  await page.getByTestId('sheet-close').click();
  await newDocument(page, 'Other');
  await showStructure();
  await expect(page.getByTestId('panel-kind-narrative')).toBeVisible();
  await expect(panelRows(page)).toHaveCount(0);
});
