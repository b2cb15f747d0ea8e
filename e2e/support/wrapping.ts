import { seededRandom } from '../../__tests__/support/handwriting';
import { layOutText } from '../../src/notebook/text/layout';

const WORDS =
  `the a of office waffle AVA Tyler’s “quoted,” "plain" (aside) [1] well-known and/or why?
  1914-1918 1914–18 -5 this—that wait… wait...then really?!no e.g., 3.5% $20 it's 10\u00a0km
  https://example.org/a-b?c=d Nguyễn café λόγος слово antidisestablishmentarianism`.split(/[ \n]+/);

const random = seededRandom(7);
const pick = (choices) => choices[Math.floor(random() * choices.length)];

export const SAMPLE_BLOCKS = Array.from({ length: 300 }, () => ({
  id: '',
  x: 0,
  y: 0,
  fontSize: 14,
  width: 60 + Math.floor(random() * 480),
  text: Array.from({ length: 40 }, () => pick(WORDS) + pick([...'       \t', '  '])).join(''),
}));

/** Each block's lines as the page lays them out, without their spaces. */
export const linesOnPage = (blocks) =>
  blocks.map((block) =>
    layOutText(block).map((runs) => runs.map((run) => run.text.replace(/\s/g, '')).join('')),
  );

/**
 * The samples less what Firefox breaks by rules of its own: slashes, `?!` or a hyphen between digits
 * inside a word, a tab at a line's end, and a line that fits by less than its rounding of letters.
 */
export const PROSE_BLOCKS = SAMPLE_BLOCKS.map((block) => ({
  ...block,
  text:
    (block.width > 250 ? '\t' : '') +
    block.text.replace(/\S*(\/|\?!|\d-\d)\S*/g, 'word').replaceAll('\t', ' '),
})).filter((block) => {
  const [narrower, wider] = linesOnPage(
    [-0.2, 0.2].map((by) => ({ ...block, width: block.width + by })),
  );
  return narrower.join('\n') === wider.join('\n');
});

/**
 * Each block's lines as the browser's field wraps them. It runs in the page. A textarea does not tell where
 * its lines break, so a block with the same styles stands in.
 */
export const linesInField = (field, blocks) => {
  const twin = document.body.appendChild(document.createElement('div'));
  const style = getComputedStyle(field);
  for (const name of style) twin.style.setProperty(name, style.getPropertyValue(name));
  return blocks.map(({ text, width }) => {
    twin.style.width = `${width}px`;
    twin.textContent = text;
    const range = document.createRange();
    const lines = new Map<number, string>();
    for (const { index, 0: character } of text.matchAll(/\S/g)) {
      range.setStart(twin.firstChild, index);
      range.setEnd(twin.firstChild, index + 1);
      // For a line's first character, WebKit also gives an empty box at the end of the line before.
      const { top } = [...range.getClientRects()].at(-1);
      lines.set(top, (lines.get(top) ?? '') + character);
    }
    return [...lines.values()];
  });
};
