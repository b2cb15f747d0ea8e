import { readFileSync } from 'node:fs';
import { expect, test, type Locator } from '@playwright/test';
import handler from 'serve-handler';
import {
  axeFaults,
  collectErrors,
  layoutFaults,
  openChapter,
  SHELVES,
  wholeChapterShown,
} from './support/reading';
import { startServer } from './support/servers';

const CHAPTERS = SHELVES.flatMap((shelf) => shelf.chapters);
const topOf = async (locator: Locator) => (await locator.boundingBox()).y;

test('check 9: there are 31 chapters on 4 shelves, and one holds the nine kinds', async ({
  page,
}) => {
  await page.goto('/learn');
  await expect(page.getByTestId('chapter-card')).toHaveCount(31);
  await expect(page.getByTestId('shelf').getByRole('heading')).toHaveText([
    'Start Here',
    'The Nine Kinds',
    'The Craft Underneath',
    'The Placement Essay',
  ]);
  await expect(page.getByTestId('shelf').nth(1).getByTestId('chapter-card')).toContainText([
    'Argumentative',
    'Compare & Contrast',
    'Cause & Effect',
    'Definition',
    'Descriptive',
    'Illustration',
    'Narrative',
    'Process',
    'Classification & Division',
  ]);
  await expect(page.getByTestId('shelf').nth(1).getByTestId('chapter-card')).toHaveCount(9);
  await expect(page.getByTestId('continue-reading')).toBeHidden();
});

for (const edition of ['learn', 'book']) {
  test(`/${edition}: the placement shelf is one tap away on a phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 667 });
    await page.goto(`/${edition}/`);
    const link = page.getByTestId('shelf-link').filter({ hasText: 'Placement' });
    await expect(link).toBeInViewport();
    await link.click();
    await expect(page.getByRole('heading', { name: 'The Placement Essay' })).toBeInViewport();
    await expect(page.getByTestId('chapter-card').nth(26)).toBeInViewport({ ratio: 0.99 });
  });
}

// Both editions share their colours and components, so each takes one colour scheme.
for (const [edition, colorScheme] of [
  ['learn', 'light'],
  ['book', 'dark'],
] as const) {
  for (const { title, chapters } of SHELVES) {
    test(`/${edition}: every chapter of ${title} is whole and accessible`, async ({ page }) => {
      test.slow();
      const errors = collectErrors(page);
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width: 320, height: 640 });
      await page.goto(`/${edition}/${chapters[0]}/`);
      for (const id of chapters) {
        const source = readFileSync(`book/${id}/chapter.md`, 'utf8');
        await expect(page).toHaveURL(new RegExp(`/${edition}/${id}/?$`));
        await expect(page.getByTestId('chapter-body')).toContainText(
          `Chapter ${CHAPTERS.indexOf(id) + 1} ·`,
        );
        await wholeChapterShown(page);
        await expect(page.getByTestId('figure')).toHaveCount(source.match(/^!\[/gm).length);
        await expect(page.getByTestId('chapter-body')).not.toContainText(/\*\*|\]\(|&amp;/);
        expect(await layoutFaults(page, 'chapter-body'), id).toEqual([]);
        expect(await axeFaults(page), id).toEqual([]);
        if (id !== chapters.at(-1)) await page.getByTestId('chapter-next').click();
      }
      expect(errors).toEqual([]);
    });
  }
}

test('reading continues at the same passage after a restart, at any width', async ({ page }) => {
  await openChapter(page, '/learn/narrative');
  const passage = page.getByTestId('model-paragraph').nth(3);
  await passage.evaluate((element) => {
    element.scrollIntoView();
    element.closest('[data-testid=chapter-scroller]').scrollTop += 4;
  });
  const top = await topOf(passage);
  await page.waitForFunction(() => localStorage.getItem('reading').includes('model-4'));
  const drift = async () => Math.abs((await topOf(passage)) - top);

  await page.goto('/learn');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId('continue-reading')).toContainText('10. Narrative');
  await page.getByTestId('continue-reading').click();
  await expect.poll(drift).toBeLessThan(10);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(drift).toBeLessThan(10);
});

test('a link in the text opens its chapter, and Back returns to the passage', async ({ page }) => {
  await openChapter(page, '/learn/revising');
  const link = page.getByTestId('chapter-body').getByTestId('chapter-link').last();
  await link.scrollIntoViewIfNeeded();
  await page.waitForFunction(() => localStorage.getItem('reading').includes('passage'));
  const top = await topOf(link);
  await link.press('Enter');
  await expect(page).not.toHaveURL(/revising/);
  await page.getByTestId('chapter-back').last().click();
  await expect(page).toHaveURL('/learn/revising');
  await expect.poll(async () => Math.abs((await topOf(link)) - top)).toBeLessThan(2);
  await page.getByTestId('chapter-back').click();
  await expect(page.getByTestId('continue-reading')).toContainText('Revising');
});

test('the drawer opens on the present chapter and turns to another', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 700 });
  await page.goto('/learn');
  await page.getByTestId('chapter-card').filter({ hasText: 'Proofreading' }).click();
  await page.getByTestId('chapter-menu').click();
  await expect(page.getByTestId('chapter-list-proofreading')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('chapter-list-words').click();
  await expect(page).toHaveURL('/learn/words');
  await expect(page.getByTestId('chapter-list')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Words and Tone' })).toBeInViewport();
  await page.getByTestId('chapter-previous').click();
  await expect(page).toHaveURL('/learn/sentences');
  await page.goBack();
  await expect(page).toHaveURL('/learn');
});

test('an unknown chapter says so and leads to the shelves', async ({ page }) => {
  await page.goto('/learn/sonnets');
  await expect(page.getByText('The book has no chapter at this address.')).toBeVisible();
  await page.getByTestId('chapter-to-shelves').click();
  await expect(page.getByTestId('chapter-card')).toHaveCount(31);
});

test.describe('the web edition', () => {
  test.use({ javaScriptEnabled: false });

  test('works under any path with no script, and asks for nothing outside it', async ({ page }) => {
    const path = '/school/guide/';
    const server = await startServer((request, response) => {
      request.url = request.url.replace(path, '/');
      void handler(request, response, { public: 'dist/book' });
    });
    const answers = [];
    page.on('response', (response) => answers.push(response));
    await page.goto(server.origin + path);
    await expect(page.getByTestId('chapter-card')).toHaveCount(31);
    await page.getByTestId('chapter-card').nth(3).click();
    await expect(page.getByTestId('row-purpose').first()).toHaveCSS('color', 'rgb(17, 24, 39)');
    await page.getByTestId('chapter-next').click();
    await page.getByRole('link', { name: 'Essay Writing Guide' }).click();
    await expect(page).toHaveURL(server.origin + path);
    server.stop();
    const strays = answers.filter(
      (answer) => answer.status() >= 400 || !answer.url().startsWith(server.origin + path),
    );
    expect(strays.map((answer) => answer.url())).toEqual([]);
    expect(answers.some((answer) => answer.url().endsWith('.ttf'))).toBe(true);
  });

  test('prints dark on white, without its links', async ({ page }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto('/book/process/');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(31, 41, 55)');
    await page.emulateMedia({ media: 'print' });
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
    await expect(page.getByTestId('row-to-model').first()).toBeHidden();
    await expect(page.getByTestId('structure-row').first()).toBeVisible();
  });
});
