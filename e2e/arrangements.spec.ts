import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import {
  ARRANGEMENTS,
  axeFaults,
  doubleTextSize,
  KINDS,
  layoutFaults,
  openChapter,
  readBookFile,
} from './support/reading';

const LANDSCAPE = { width: 1180, height: 820 };
const TABLETS = [LANDSCAPE, { width: 820, height: 1180 }];
const PHONES = [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
  { width: 375, height: 667 },
  { width: 320, height: 667 },
];

/** Chooses each arrangement of the open chapter in turn. */
async function inEachArrangement(page: Page, kind: string, check) {
  for (const [index, arrangement] of ARRANGEMENTS.filter((one) => one.kind === kind).entries()) {
    const choice = page.getByTestId('arrangement-choice').nth(index);
    await choice.click();
    await expect(choice).toHaveAttribute('aria-current', 'true');
    await test.step(arrangement.name, () => check(arrangement));
  }
}

async function expectWhole(page: Page, { kind, id, rows, impliedThesis }) {
  const all = (testID: string) => page.getByTestId(testID);
  const moves = rows.flatMap((row) => row.moves);
  const { title, paragraphs } = readBookFile(`${kind}/models/${id}.yaml`);
  const thesis = rows.findIndex((row) => row.moves.some(({ term }) => term === 'thesis statement'));
  const each = (list, key: string) => list.flatMap((item) => item[key] ?? []);

  await expect(all('structure-diagram')).toHaveCount(1);
  await expect(all('structure-row')).toContainText(
    rows.map((_, at) => `Paragraph ${at + 1} of ${rows.length}`),
  );
  await expect(all('row-term')).toHaveText(each(rows, 'term'));
  await expect(all('row-purpose')).toHaveText(each(rows, 'purpose'));
  await expect(all('row-move')).toContainText(each(moves, 'name'));
  await expect(all('row-move')).toContainText(each(moves, 'detail'));
  await expect(all('move-term')).toHaveText(each(moves, 'term'), { ignoreCase: true });
  await expect(all('row-starter')).toHaveText(each(moves, 'starter'));
  await expect(all('row-mistake')).toContainText(each(rows, 'breakingMistake'));
  await expect(all('row-repeats')).toContainText(each(rows, 'repeats'));
  await expect(all('row-to-model')).toHaveCount(rows.length);
  await expect(all('row-to-repair')).toHaveCount(rows.length);
  await expect(all('diagram-thesis')).toContainText(impliedThesis ?? `paragraph ${thesis + 1}`);

  await expect(all('model-essay').getByRole('heading').first()).toHaveText(title);
  await expect(all('model-move')).toContainText(
    rows.flatMap((row) => row.moves.map((move, at) => `${at + 1} ${move.name}`)),
  );
  const versions = (testID: string) => all('repair').getByTestId(testID);
  await expect(versions('broken-text')).toContainText(each(paragraphs, 'broken'));
  await expect(versions('sound-text')).toContainText(each(paragraphs, 'repaired'));
  await expect(all('repair').filter({ has: all('changed-words') })).toHaveCount(rows.length);

  const source = readFileSync(`book/${kind}/chapter.md`, 'utf8');
  const text = await all('chapter-body').textContent();
  for (const [, only, prose] of source.matchAll(/^```only (.+)\n(.+)/gm)) {
    const words = prose.replace(/\]\(.*?\)|[[_*]/g, '');
    expect(text.includes(words), words).toBe(only === id);
  }
}

for (const kind of KINDS) {
  test(`check 8: ${kind} opens on its diagram, and has nothing to answer`, async ({ page }) => {
    await openChapter(page, `/learn/${kind}`);
    await expect(page.getByTestId('silhouette')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('figure').first()).not.toBeInViewport();
    await expect(page.getByTestId('arrangement-choice')).toContainText(
      ARRANGEMENTS.filter((one) => one.kind === kind).map((one) => one.chooseWhen),
      { ignoreCase: true },
    );
    await inEachArrangement(page, kind, async (arrangement) => {
      await expectWhole(page, arrangement);
      const answerInputs = 'input, textarea, select, [contenteditable], [aria-checked]';
      await expect(page.locator(answerInputs)).toHaveCount(0);
    });
  });

  test(`${kind} shows its first paragraph without scrolling`, async ({ page }) => {
    await openChapter(page, `/learn/${kind}`);
    await inEachArrangement(page, kind, async () => {
      for (const size of [...PHONES, ...TABLETS]) {
        await page.setViewportSize(size);
        const lowest = PHONES.includes(size) ? 'row-purpose' : 'row-mistake';
        for (const testID of ['silhouette', lowest])
          await expect(page.getByTestId(testID).first()).toBeInViewport({ ratio: 0.99 });
      }
    });
  });

  test(`${kind} is whole from 320 to 1366 wide, at both text sizes`, async ({ page }) => {
    await openChapter(page, `/learn/${kind}`);
    for (const size of ['100%', '200%']) {
      await inEachArrangement(page, kind, async () => {
        for (const width of [320, 700, 1366]) {
          await page.setViewportSize({ width, height: 900 });
          await expect(page.getByTestId('arrangement-thumbnail').first()).toBeVisible({
            visible: width > 700,
          });
          expect(await layoutFaults(page, 'chapter-body'), `${width} at ${size}`).toEqual([]);
        }
      });
      await doubleTextSize(page);
    }
    await expect(page.getByTestId('row-purpose').first()).toHaveCSS('font-size', '34px');
  });
}

test('the drawing stays beside the rows and marks the one in view', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE);
  await openChapter(page, '/learn/argumentative');
  const solidPieces = () =>
    page
      .getByTestId(/^silhouette-piece/)
      .evaluateAll((pieces) =>
        pieces.flatMap((piece, at) =>
          piece.getAttribute('fill') === piece.getAttribute('stroke') ? at + 1 : [],
        ),
      );
  expect(await solidPieces()).toEqual([1]);
  for (const number of [5, 2]) {
    const row = page.getByTestId('structure-row').nth(number - 1);
    await row.evaluate((element) => element.scrollIntoView());
    await expect.poll(solidPieces).toEqual([number]);
    await expect(page.getByTestId('silhouette')).toBeInViewport({ ratio: 1 });
  }
});

test('no row goes missing during a switch', async ({ page }) => {
  await openChapter(page, '/learn/compare-contrast');
  const counts = await page.getByTestId('structure-diagram').evaluateHandle((diagram) => {
    const seen = [];
    const count = () => seen.push(diagram.querySelectorAll('[data-testid=structure-row]').length);
    new MutationObserver(count).observe(diagram, { childList: true, subtree: true });
    return seen;
  });
  await page.getByTestId('arrangement-choice').nth(1).click();
  await expect(page.getByTestId('structure-row').last()).toContainText('Paragraph 5 of 5');
  expect(Math.min(...(await counts.jsonValue()))).toBe(5);
});

test('the arrangement has an address, and is remembered', async ({ page }) => {
  const chosen = page.locator('[data-testid=arrangement-choice][aria-current=true]');
  await openChapter(page, '/learn/cause-effect/chain');
  await expect(chosen).toContainText('Causal chain');
  expect(await axeFaults(page)).toEqual([]);
  await page.getByTestId('chapter-previous').click();
  await expect(page).toHaveURL('/learn/compare-contrast');
  await page.getByTestId('arrangement-choice').nth(1).press('Enter');
  await expect(page).toHaveURL('/learn/compare-contrast/block');
  await expect(chosen).toBeFocused();
  await page.getByTestId('diagram-step').click();
  await expect(page.getByTestId('stepper-position')).toHaveText('Paragraph 1 of 5');

  await openChapter(page, '/learn/cause-effect');
  await expect(chosen).toContainText('Causal chain');
  await expect(page).toHaveURL('/learn/cause-effect/chain');
});

for (const edition of ['learn', 'book']) {
  test(`/${edition}: switching at the model essay stays at the model essay`, async ({ page }) => {
    await openChapter(page, `/${edition}/compare-contrast/`);
    await page.getByTestId('model-switch').click();
    await expect(page.getByText('Model essay · Block')).toBeInViewport();
    await page.getByTestId('model-to-row').nth(3).click();
    await expect(page.getByTestId('structure-row').nth(3)).toBeInViewport({ ratio: 0.9 });
  });
}

test('a place that version 1.0 stored inside a second diagram opens there', async ({ page }) => {
  await page.addInitScript(() => {
    const state = {
      chapterId: 'compare-contrast',
      place: 'block-4',
      scrollOffset: 0,
      updatedAt: 1,
    };
    localStorage.setItem('reading', JSON.stringify({ state, version: 1 }));
  });
  await page.goto('/learn');
  await page.getByTestId('continue-reading').click();
  const row = page.getByTestId('structure-row').filter({ hasText: 'Paragraph 4 of 5' });
  await expect.poll(async () => Math.abs((await row.boundingBox()).y - 60)).toBeLessThan(10);
});

test.describe('the web edition, with no script,', () => {
  test.use({ javaScriptEnabled: false, viewport: LANDSCAPE });

  test('has every arrangement whole, with its first paragraph in view', async ({ page }) => {
    test.slow();
    expect(ARRANGEMENTS).toHaveLength(19);
    for (const kind of KINDS) {
      await page.goto(`/book/${kind}/`);
      await inEachArrangement(page, kind, async (arrangement) => {
        await expectWhole(page, arrangement);
        const { y, height } = await page.getByTestId('row-mistake').first().boundingBox();
        expect(y + height).toBeLessThan(LANDSCAPE.height);
      });
    }
  });

  test('shows the first purpose on a phone', async ({ page }) => {
    await page.setViewportSize(PHONES[0]);
    for (const { folder } of ARRANGEMENTS) {
      await page.goto(`/book/${folder}`);
      const { y, height } = await page.getByTestId('row-purpose').first().boundingBox();
      expect(y + height, folder).toBeLessThan(PHONES[0].height);
    }
  });

  test('keeps the drawing beside the rows and marks the one in view', async ({ page }) => {
    await page.goto('/book/compare-contrast/block/#block-3');
    await expect(page.getByTestId('silhouette-piece-3')).toHaveCSS('stroke-width', '6px');
    await expect(page.getByTestId('silhouette-piece-2')).toHaveCSS('stroke-width', '1.5px');
    expect((await page.getByTestId('silhouette').boundingBox()).y).toBeGreaterThan(0);
  });
});
