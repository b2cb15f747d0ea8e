import { expect, test, type Page } from '@playwright/test';
import { downloadPdf } from './support/exporting';
import { editorReady, newDocument } from './support/notebook';
import {
  ARRANGEMENTS,
  axeFaults,
  layoutFaults,
  openChapter,
  readBookFile,
} from './support/reading';

const BLOCK = ARRANGEMENTS.find(({ id }) => id === 'block');
const OPENING = 'I have lived in two cities.';
const NAMES = BLOCK.rows.map(({ term, role }) => `${term}: ${role}`);

async function expectPageToRead(page: Page, lines: string[]) {
  const { pages } = await downloadPdf(page);
  const unspaced = (texts: string[]) => texts.join('').replace(/\s/g, '');
  expect(unspaced(pages.map(({ text }) => text))).toBe(unspaced(lines));
}

async function reopen(page: Page) {
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('document-card')).toHaveCount(1);
  await page.reload();
  await page.getByTestId('document-card').click();
  await editorReady(page);
}

test('a plan starts from a diagram, repeats a row, is remembered and is cleared', async ({
  page,
}) => {
  await openChapter(page, '/learn/compare-contrast/block');
  await page.getByTestId('diagram-plan').dblclick();
  await editorReady(page);
  await expect(page.getByTestId('panel-picker')).toContainText('Block');
  await expect(page.getByTestId('editor-structure')).toContainText('Structure');
  await expect(page.getByTestId('plan-repeat')).toBeHidden();
  await page.getByTestId('editor-keyboard').click();
  await page.getByTestId('text-field').fill(OPENING);
  await page.getByTestId('panel-paragraph-3').click();
  await page.getByTestId('plan-repeat').click();

  await reopen(page);
  await expect(page.getByTestId('panel-position')).toHaveText('Paragraph 3 of 5');
  const repeated = [NAMES[0], OPENING, ...NAMES.slice(1, 3), ...NAMES.slice(2)];
  await expectPageToRead(page, repeated);
  await page.getByTestId('plan-clear').click();
  await expectPageToRead(page, [OPENING]);
  await page.getByTestId('editor-undo').click();
  await expectPageToRead(page, repeated);

  await page.getByTestId('panel-close').click();
  await reopen(page);
  await expect(page.getByTestId('structure-panel')).toBeHidden();
});

test('the panel shows a paragraph of every arrangement, with its starters, model and repair', async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 820, height: 1180 });
  await newDocument(page);
  const press = (testID: string) => page.getByTestId(testID).press('Enter');
  await press('editor-structure');
  for (const { kind, id, rows } of ARRANGEMENTS) {
    const { broken, repaired } = readBookFile(`${kind}/models/${id}.yaml`).paragraphs[1];
    for (const testID of [`panel-kind-${kind}`, `panel-arrangement-${id}`, 'panel-next'])
      await press(testID);
    await expect(page.getByTestId('row-starter')).toHaveText(
      rows[1].moves.map(({ starter }) => starter),
    );
    await expect(page.getByTestId('model-move')).toHaveCount(rows[1].moves.length);
    await expect(page.getByTestId(/^(broken|sound)-text$/)).toContainText([broken, repaired]);
    expect(await layoutFaults(page, 'structure-diagram'), id).toEqual([]);
    await press('panel-picker');
    if (id === BLOCK.id) expect(await axeFaults(page)).toEqual([]);
    await press('panel-change-kind');
  }
});

test('the panel on a phone opens again at the same arrangement and paragraph', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await newDocument(page);
  const showPanel = async () => {
    await page.getByTestId('editor-more').click();
    await page.getByTestId('editor-structure').click();
  };
  await showPanel();
  await page.getByTestId('panel-kind-compare-contrast').click();
  await page.getByTestId('panel-arrangement-block').click();
  await page.getByTestId('silhouette-paragraph-4').click();
  const paragraph = page.getByRole('heading', { name: BLOCK.rows[3].role });
  await expect(paragraph).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(paragraph).toBeHidden();
  await showPanel();
  await expect(paragraph).toBeInViewport();
});
