import { expect, test } from '@playwright/test';
import { cellBoxesOf } from '../src/notebook/text/cellBoxes';
import { newDocument } from './support/notebook';
import { linesInField, linesOnPage, SAMPLE_BLOCKS } from './support/wrapping';

test('the text field wraps exactly as the page does', async ({ page }) => {
  await newDocument(page);
  await page.getByTestId('editor-keyboard').click();
  await page.touchscreen.tap(100, 400);
  const wrapped = await page.getByTestId('text-field').evaluate(linesInField, SAMPLE_BLOCKS);
  expect(linesOnPage(SAMPLE_BLOCKS)).toEqual(wrapped);
});

test('the text field puts each character where the page does, in both directions', async ({
  page,
}) => {
  const paragraphs = [
    'שלחתי PDF למורה אתמול.',
    'She wrote (ויהי אור, 1914) on the wall of Hawaiʻi ● ○ \uf0d8 \uf0fc \uf0e0 ɛɔ.',
    '\tבשנת 1914-1918 (המלחמה "הגדולה") עלו 3.5% מן The Great War המחירים, ולא ירדו עוד!',
  ];
  const measure = { width: 200, fontSize: 14 };
  await newDocument(page);
  await page.getByTestId('editor-keyboard').click();
  const inField = await page.getByTestId('text-field').evaluate(
    (field, { paragraphs, width }) => {
      const twin = document.body.appendChild(document.createElement('div'));
      const style = getComputedStyle(field);
      for (const name of style) twin.style.setProperty(name, style.getPropertyValue(name));
      Object.assign(twin.style, { position: 'fixed', inset: '0 auto auto 0', width: `${width}px` });
      return paragraphs.flatMap((text) => {
        twin.textContent = text;
        return Array.from(text.matchAll(/\S/g), ({ index }) => {
          const range = document.createRange();
          range.setStart(twin.firstChild, index);
          range.setEnd(twin.firstChild, index + 1);
          return range.getBoundingClientRect().left;
        });
      });
    },
    { paragraphs, ...measure },
  );
  const onPage = paragraphs.flatMap((text) => cellBoxesOf(text, measure));
  expect(inField).toEqual(
    onPage.filter(({ isSpace }) => !isSpace).map(({ left }) => expect.closeTo(left, 0)),
  );
});
