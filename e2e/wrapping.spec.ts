import { expect, test } from '@playwright/test';
import { seededRandom } from '../__tests__/support/handwriting';
import { layOutText } from '../src/notebook/text/layout';
import { newDocument } from './support/notebook';

const WORDS =
  `the a of office waffle AVA Tyler’s “quoted,” "plain" (aside) [1] well-known and/or why?
  1914-1918 1914–18 -5 this—that wait… wait...then really?!no e.g., 3.5% $20 it's 10\u00a0km
  https://example.org/a-b?c=d Nguyễn café λόγος слово antidisestablishmentarianism`.split(/[ \n]+/);

test('the text field wraps exactly as the page does', async ({ page }) => {
  const random = seededRandom(7);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const blocks = Array.from({ length: 300 }, () => ({
    id: '',
    x: 0,
    y: 0,
    fontSize: 14,
    width: 60 + Math.floor(random() * 480),
    text: Array.from({ length: 40 }, () => pick(WORDS) + pick([...'       \t', '  '])).join(''),
  }));

  await newDocument(page);
  await page.getByTestId('editor-keyboard').click();
  await page.touchscreen.tap(100, 400);
  // A textarea does not tell where its lines break, so a block with the same styles stands in.
  const wrapped = await page.getByTestId('text-field').evaluate((field, texts) => {
    const twin = document.body.appendChild(document.createElement('div'));
    const style = getComputedStyle(field);
    for (const name of style) twin.style.setProperty(name, style.getPropertyValue(name));
    return texts.map(({ text, width }) => {
      twin.style.width = `${width}px`;
      twin.textContent = text;
      const range = document.createRange();
      const lines = new Map<number, string>();
      for (const { index, 0: character } of text.matchAll(/\S/g)) {
        range.setStart(twin.firstChild, index);
        range.setEnd(twin.firstChild, index + 1);
        const { top } = range.getBoundingClientRect();
        lines.set(top, (lines.get(top) ?? '') + character);
      }
      return [...lines.values()];
    });
  }, blocks);

  const laidOut = blocks.map((block) =>
    layOutText(block).map((runs) => runs.map((run) => run.text.replace(/\s/g, '')).join('')),
  );
  expect(laidOut).toEqual(wrapped);
});
