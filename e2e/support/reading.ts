import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { parse } from 'yaml';

export const readBookFile = (path: string) => parse(readFileSync(`book/${path}`, 'utf8'));

export const SHELVES: { title: string; chapters: string[] }[] = readBookFile('shelves.yaml');
export const KINDS = SHELVES[1].chapters;

/** Every arrangement as its source has it. `folder` is its page in the web edition. */
export const ARRANGEMENTS = KINDS.flatMap((kind) =>
  readBookFile(`${kind}/structure.yaml`).arrangements.map((arrangement, index) => ({
    ...arrangement,
    kind,
    folder: index === 0 ? `${kind}/` : `${kind}/${arrangement.id}/`,
  })),
);

/** The links to other chapters are the last thing to be drawn. */
export async function wholeChapterShown(page: Page) {
  await expect(page.getByTestId(/^chapter-(previous|next)$/).last()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
}

export async function openChapter(page: Page, path: string) {
  await page.goto(path);
  await wholeChapterShown(page);
}

export function collectErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}

export async function axeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The browser's text-size setting, which the book follows as it does a device's. */
export const doubleTextSize = (page: Page) =>
  page.addStyleTag({ content: 'html { font-size: 200% }' });

/** Lines of text that leave the window or their own box, or lie on other text. */
export function layoutFaults(page: Page, testID: string) {
  return page.getByTestId(testID).evaluate((root) => {
    const lines = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      // Word by word, since a space may hang past the end of a line.
      for (const word of node.data.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const drawing = node.parentElement.closest('svg');
        const owner = drawing ?? node.parentElement.closest('[dir]');
        const frame = (drawing ?? owner.parentElement).getBoundingClientRect();
        for (const box of range.getClientRects()) lines.push({ word: word[0], owner, frame, box });
      }
    }
    lines.sort((a, b) => a.box.top - b.box.top);
    return lines.flatMap(({ word, owner, frame, box }, index) => {
      const faults = [];
      if (
        box.left < Math.max(frame.left, 0) - 1 ||
        box.right > Math.min(frame.right, innerWidth) + 1
      )
        faults.push(`“${word}” is clipped`);
      // A line's box is taller than its letters.
      const foot = box.bottom - box.height * 0.3;
      for (let at = index + 1; lines[at]?.box.top < foot; at++) {
        const other = lines[at];
        const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        if (other.owner !== owner && across > 1) faults.push(`“${word}” overlaps “${other.word}”`);
      }
      return faults;
    });
  });
}
