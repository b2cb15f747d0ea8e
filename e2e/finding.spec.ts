import { expect, test, type Locator, type Page } from '@playwright/test';
import handler from 'serve-handler';
import {
  ARRANGEMENTS,
  axeFaults,
  collectErrors,
  layoutFaults,
  openChapter,
  readBookFile,
} from './support/reading';
import { startServer } from './support/servers';

test.use({ viewport: { width: 390, height: 844 } });

const topOf = async (locator: Locator) => (await locator.boundingBox()).y;
const marksIn = (page: Page) => page.getByTestId('chapter-body').getByTestId('search-mark');
const termNamed = (page: Page, name: string) =>
  page.getByTestId('term').filter({ hasText: name, visible: true }).first();

async function scrollTo(page: Page, passage: Locator, place: string) {
  await passage.evaluate((element) => element.scrollIntoView());
  await page.waitForFunction((name) => localStorage.getItem('reading').includes(name), place);
}

for (const root of ['/learn/', '/book/']) {
  test(`${root}: search loads on first use, opens a passage marked, and keeps the query nowhere`, async ({
    page,
  }) => {
    const errors = collectErrors(page);
    const asked = [];
    page.on('request', (request) => asked.push(request.url()));
    await page.goto(root);
    await expect(page.getByTestId('book-search')).toBeVisible();
    expect(asked.join()).not.toMatch(/searchIndex|glossary/);

    await page.getByTestId('book-search').pressSequentially('Oxford-commas');
    const result = page.getByTestId('book-result').first();
    await expect(result).toContainText(/Proofreading.*Give punctuation.*serial comma/);
    await expect(page.getByTestId('chapter-card').first()).toBeHidden();
    expect(asked.join()).toMatch(/searchIndex/);
    expect(await axeFaults(page)).toEqual([]);

    await result.click();
    await expect(marksIn(page).filter({ hasText: 'serial' }).first()).toBeInViewport();
    const kept = await page.evaluate(() =>
      JSON.stringify([location.href, history.state, localStorage, sessionStorage, window.name]),
    );
    expect(kept + asked.join()).not.toMatch(/oxford/i);
    await page.reload();
    await expect(page.getByTestId('chapter-next')).toBeVisible();
    await expect(marksIn(page)).toHaveCount(0);
    expect(errors).toEqual([]);
  });

  test(`${root}: a result in another arrangement opens that arrangement`, async ({ page }) => {
    const { rows } = ARRANGEMENTS.find(({ id }) => id === 'block');
    await page.goto(root);
    await page.getByTestId('book-search').fill(rows[2].breakingMistake);
    await page.getByTestId('book-result').first().click();
    await expect(page).toHaveURL(/compare-contrast\/block/);
    await expect(page.getByTestId('structure-row').nth(2)).toBeInViewport();
    await expect(
      page.getByTestId('row-mistake').nth(2).getByTestId('search-mark').first(),
    ).toBeVisible();
  });

  test(`${root}: no match says so, and clearing the field brings the shelves back`, async ({
    page,
  }) => {
    await page.goto(root);
    await page.getByTestId('book-search').fill('<xyzzy>');
    await expect(page.getByText('Nothing in the book matches that.')).toBeVisible();
    await page.getByTestId('book-search').clear();
    await expect(page.getByText('Nothing in the book matches that.')).toBeHidden();
    await expect(page.getByTestId('chapter-card').first()).toBeInViewport();
  });

  test(`${root}: a failed load says so`, async ({ page }) => {
    await page.route(/searchIndex/, (route) => route.abort());
    await page.goto(root);
    await page.getByTestId('book-search').pressSequentially('h');
    await expect(page.getByText('couldn’t be loaded')).toBeVisible();
  });

  test(`${root}: a term opens its meaning in place, and leads to where it is taught`, async ({
    page,
  }) => {
    await openChapter(page, `${root}flow/`);
    const term = termNamed(page, 'semicolon');
    const meaning = page.getByTestId('term-meaning').filter({ visible: true });
    await term.press('Enter');
    const entry = readBookFile('glossary.yaml').find((one) => one.term === 'semicolon');
    await expect(meaning).toContainText(entry.meaning);
    await expect(meaning).toContainText(entry.example);
    expect(await axeFaults(page)).toEqual([]);
    await page.keyboard.press('Escape');
    await expect(meaning).toBeHidden();
    await expect(term).toBeInViewport();

    await term.click();
    await meaning.getByTestId('term-taught').press('Enter');
    await expect(page).toHaveURL(/proofreading/);
    await expect(termNamed(page, 'semicolon')).toBeInViewport();
  });
}

test('the glossary finds a term and opens its passage', async ({ page }) => {
  await page.goto('/learn');
  await page.getByTestId('book-glossary').click();
  await page.reload();
  await expect(page.getByTestId('glossary-entry').first()).toContainText('academic integrity');
  expect(await axeFaults(page)).toEqual([]);
  await page.getByTestId('glossary-search').fill('dangl');
  await page.getByTestId('term-taught').click();
  await expect(termNamed(page, 'dangling modifier')).toBeInViewport();
  await page.getByTestId('chapter-back').click();
  await expect(page.getByTestId('glossary-search')).toHaveValue('dangl');
});

test('each chapter keeps its own place, the one stored by version 1.0 included', async ({
  page,
}) => {
  await page.goto('/book/');
  const state = { chapterId: 'narrative', place: 'model-2', scrollOffset: 0, updatedAt: 1 };
  await page.evaluate(
    (json) => localStorage.setItem('reading', json),
    JSON.stringify({ state, version: 1 }),
  );
  const paragraph = (index: number) => page.getByTestId('model-paragraph').nth(index);
  const turnTo = async (id: string) => {
    await page.getByTestId('chapter-menu').click();
    await page.getByTestId(`chapter-list-${id}`).click();
  };
  await openChapter(page, '/learn/compare-contrast');
  await scrollTo(page, paragraph(3), 'model-4');
  const top = await topOf(paragraph(3));
  await turnTo('cause-effect');
  await expect(page.getByTestId('arrangement-choice').first()).toBeInViewport();
  await page.reload();
  await turnTo('compare-contrast');
  await expect.poll(() => topOf(paragraph(3))).toBeCloseTo(top, -1);
  await turnTo('narrative');
  await expect.poll(() => topOf(paragraph(1))).toBeCloseTo(top, -1);
});

test('the side sheet lists the sections, and the header takes over the title', async ({ page }) => {
  await openChapter(page, '/learn/proofreading');
  const heading = (name: string) => page.getByRole('heading', { name, exact: true });
  await expect(heading('Chapter 26')).toBeVisible();
  await page.getByTestId('chapter-menu').click();
  const sections = page.getByTestId('chapter-section');
  await expect(sections).toHaveCount(5);
  await expect(sections.last()).toBeInViewport({ ratio: 1 });
  await sections.nth(3).click();
  await expect(heading('Slow your eyes down')).toBeInViewport();
  await expect(heading('26. Proofreading')).toBeVisible();

  await page.getByTestId('chapter-menu').click();
  await expect(sections.nth(3)).toHaveAttribute('aria-current', 'true');
  await page.getByTestId('chapter-list-proofreading').click();
  await expect(heading('Chapter 26')).toBeVisible();
});

for (const width of [320, 1024]) {
  test(`larger text keeps the place and the layout at ${width}, and is remembered`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    await openChapter(page, '/learn/classification-division');
    const passage = page.getByTestId('model-paragraph').nth(2);
    await scrollTo(page, passage, 'model-3');
    const top = await topOf(passage);
    await page.getByTestId('text-size').click();
    for (const percent of ['115%', '130%', '150%', '175%']) {
      await page.getByTestId('text-larger').click();
      await expect(page.getByTestId('text-percent')).toHaveText(percent);
    }
    await expect(page.getByTestId('text-larger')).toBeDisabled();
    await expect.poll(() => topOf(passage)).toBeCloseTo(top, -1);

    await openChapter(page, '/learn/classification-division');
    await expect(page.getByTestId('row-purpose').first()).toHaveCSS('font-size', '29.75px');
    await expect.poll(() => topOf(passage)).toBeCloseTo(top, -1);
    expect(await layoutFaults(page, 'chapter-body')).toEqual([]);
  });
}

test('larger text widens the column, where there is room', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openChapter(page, '/learn/placement-purpose');
  const heading = page.getByTestId('chapter-body').getByRole('heading', { level: 2 }).first();
  await expect(heading).toHaveCSS('width', '640px');
  for (const control of ['text-size', 'text-larger', 'sheet-close'])
    await page.getByTestId(control).click();
  await expect(heading).toHaveCSS('width', '736px');
});

test('a host with one 404 page answers a wrong address in the book through the app', async ({
  page,
}) => {
  const server = await startServer((request, response) =>
    handler(request, response, { public: 'dist' }),
  );
  await page.goto(`${server.origin}/book/thesis/sonnets/`);
  await expect(page.getByText('The book has no page at this address.')).toBeVisible();
  await page.getByTestId('chapter-to-shelves').click();
  await expect(page.getByTestId('chapter-card')).toHaveCount(31);
  server.stop();
});

test.describe('the web edition without scripts', () => {
  test.use({ javaScriptEnabled: false });

  test('a wrong address says so and links to the contents', async ({ page }) => {
    expect((await page.goto('/book/thesis/sonnets')).status()).toBe(404);
    await expect(page.getByText('The book has no page at this address.')).toBeVisible();
    await page.getByRole('link', { name: 'See all chapters' }).click();
    await expect(page.getByTestId('chapter-card')).toHaveCount(31);
    await expect(page.getByTestId('book-search')).toBeHidden();
  });

  test('a term leads to the glossary, which has every entry', async ({ page }) => {
    await page.goto('/book/compare-contrast/block/');
    await termNamed(page, 'criterion').click();
    await expect(page.getByRole('heading', { name: 'criterion' })).toBeInViewport();
    await expect(page.getByTestId('glossary-entry')).toHaveCount(
      readBookFile('glossary.yaml').length,
    );
  });
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('both searches work, and a wrong address still says so', async ({ page }) => {
    const server = await startServer((request, response) =>
      handler(request, response, { public: 'dist' }),
    );
    await page.goto(server.origin);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    server.stop();
    for (const root of ['/learn', '/book/']) {
      await page.goto(server.origin + root);
      await page.getByTestId('book-search').fill('frag');
      await expect(page.getByTestId('book-result').first()).toContainText('fragment');
    }
    await page.goto(`${server.origin}/book/sonnets/`);
    await expect(page.getByText('The book has no page at this address.')).toBeVisible();
  });
});
