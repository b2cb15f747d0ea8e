import { expect, test } from '@playwright/test';
import { handsOn, line } from './support/hands';
import {
  ARRANGEMENTS,
  axeFaults,
  doubleTextSize,
  layoutFaults,
  openChapter,
  readBookFile,
  wholeChapterShown,
} from './support/reading';

test('a screen reader hears the position, then purpose, moves and mistake', async ({ page }) => {
  const row = readBookFile('argumentative/structure.yaml').arrangements[0].rows[2];
  await openChapter(page, '/learn/argumentative');
  const heard = await page.getByTestId('structure-row').nth(2).ariaSnapshot();
  expect(heard).toMatch(/^- text: Paragraph 3 of 7/);
  const order = [row.purpose, ...row.moves.map((move) => move.name), row.breakingMistake].map(
    (words) => heard.indexOf(words),
  );
  expect(order).toEqual(order.filter((at) => at > 0).sort((a, b) => a - b));
});

for (const edition of ['learn', 'book']) {
  test(`/${edition}: silhouette leads to row, row to model, and back again`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await openChapter(page, `/${edition}/argumentative/`);
    const fifth = (testID: string) => page.getByTestId(testID).nth(4);
    const journey = [
      [page.getByTestId('silhouette-paragraph-5').first(), fifth('structure-row')],
      [fifth('row-to-model'), fifth('model-paragraph')],
      [fifth('model-to-row'), fifth('structure-row')],
      [fifth('row-to-repair'), fifth('repair-paragraph')],
      [fifth('repair-to-row'), fifth('structure-row')],
      [fifth('row-to-shape'), page.getByTestId('diagram-overview').first()],
    ];
    for (const [link, destination] of journey) {
      await link.click();
      await expect.poll(async () => Math.abs((await destination.boundingBox()).y)).toBeLessThan(90);
    }
  });
}

test('a tap on any number or word in a silhouette leads to that paragraph', async ({ page }) => {
  for (const { id: shape, rows, folder } of ARRANGEMENTS) {
    await page.goto(`/book/${folder}`);
    const silhouette = page.getByTestId('silhouette');
    const lettering = await silhouette.evaluate((drawing) => {
      drawing.scrollIntoView({ block: 'center' });
      return [...drawing.querySelectorAll('text:not([style]), g[transform] text')].map((text) => {
        const { x, y, width, height } = text.getBoundingClientRect();
        const tapped = document.elementFromPoint(x + width / 2, y + height / 2);
        return { words: text.textContent, href: tapped.getAttribute('href') };
      });
    });
    const leadingTo = (number: number) =>
      lettering.filter(({ href }) => href === `#${shape}-${number}`).map(({ words }) => words);
    expect(rows.map((_, at) => leadingTo(at + 1).join(' '))).toEqual(
      rows.map(({ role }, at) => `${at + 1} ${role}`),
    );
  }
});

test('the keyboard follows a link to its row', async ({ page }) => {
  await openChapter(page, '/learn/process');
  await page.getByTestId('silhouette-paragraph-4').first().press('Enter');
  await expect(page.getByTestId('structure-row').nth(3)).toBeFocused();
});

test('the stepper moves by button, key, swipe and silhouette', async ({ page }) => {
  await openChapter(page, '/learn/argumentative');
  await page.getByTestId('diagram-step').first().click();
  const stepper = page.getByTestId('stepper');
  const expectAt = async (number: number) => {
    await expect(page.getByTestId('stepper-position')).toHaveText(`Paragraph ${number} of 7`);
    await expect(stepper.getByTestId('structure-row')).toContainText(`Paragraph ${number} of 7`);
    await expect(stepper.getByTestId('silhouette')).toBeInViewport({ ratio: 1 });
  };
  await page.keyboard.press('ArrowLeft');
  await expectAt(1);
  await page.getByTestId('stepper-next').click();
  await expectAt(2);
  await page.keyboard.press('ArrowRight');
  await expectAt(3);
  const { fingers } = await handsOn(page);
  await fingers.sweep(line({ x: 800, y: 700 }, { x: 400, y: 704 }));
  await expectAt(4);
  await fingers.sweep(line({ x: 400, y: 250 }, { x: 640, y: 246 }));
  await expectAt(3);
  await stepper.getByTestId('silhouette-paragraph-7').click();
  await page.keyboard.press('ArrowRight');
  await expectAt(7);
  expect(await axeFaults(page)).toEqual([]);

  await doubleTextSize(page);
  for (const [width, height] of [
    [320, 568],
    [844, 390],
    [1366, 1024],
  ]) {
    await page.setViewportSize({ width, height });
    for (const part of ['stepper-stage', 'stepper-page'])
      await expect.poll(() => layoutFaults(page, part)).toEqual([]);
    await expect(page.getByTestId('stepper-stage')).toBeInViewport({ ratio: 0.99 });
  }
  await page.keyboard.press('Escape');
  await expect(stepper).toBeHidden();
});

test('on a short window the stepper keeps its lettered pieces, and reopens where it was', async ({
  page,
}) => {
  const { rows } = readBookFile('compare-contrast/structure.yaml').arrangements[0];
  await openChapter(page, '/learn/compare-contrast');
  await page.getByTestId('diagram-step').click();
  const drawing = page.getByTestId('stepper').getByTestId('silhouette');
  for (const [number, width, height] of [
    [2, 360, 800],
    [3, 320, 568],
    [4, 667, 375],
    [5, 1280, 720],
  ]) {
    await page.setViewportSize({ width, height });
    await expect(drawing).toBeInViewport({ ratio: 0.99 });
    await expect(drawing).toContainText(`${number}${rows[number - 1].role}`);
    const piece = drawing.getByTestId(`silhouette-paragraph-${number}`);
    const box = await piece.boundingBox();
    expect(box.height).toBeGreaterThanOrEqual(44);
    await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
    await expect(page.getByTestId('stepper-position')).toContainText(`Paragraph ${number} of`);
  }
  await page.getByTestId('full-screen-close').click();
  await page.getByTestId('diagram-step').click();
  await expect(page.getByTestId('stepper-position')).toContainText('Paragraph 5 of');
});

for (const [opener, viewer, content] of [
  ['figure-enlarge', 'figure-viewer', 'svg'],
  ['diagram-enlarge', 'diagram-viewer', '[data-testid=structure-diagram]'],
]) {
  test(`${viewer} opens full screen and pinches`, async ({ page }) => {
    await openChapter(page, '/learn/definition');
    await page.getByTestId(opener).first().click();
    const shown = page.getByTestId(viewer).locator(content).first();
    const width = async () => (await shown.boundingBox()).width;
    await expect.poll(width).toBeGreaterThan(900);
    const before = await width();
    const { fingers } = await handsOn(page);
    await fingers.sweep(
      line({ x: 412, y: 600 }, { x: 362, y: 600 }),
      line({ x: 612, y: 600 }, { x: 662, y: 600 }),
    );
    await expect.poll(async () => (await width()) / before).toBeCloseTo(1.5, 1);
    await page.getByTestId('full-screen-close').click();
    await expect(page.getByTestId(viewer)).toBeHidden();
  });
}

for (const [opener, view] of [
  ['figure-enlarge', 'figure-viewer'],
  ['diagram-enlarge', 'diagram-viewer'],
  ['diagram-step', 'stepper'],
]) {
  test(`the browser's Back closes ${view} and keeps the reader's place`, async ({ page }) => {
    await page.goto('/learn');
    await page.getByTestId('chapter-card').filter({ hasText: 'Compare & Contrast' }).click();
    await wholeChapterShown(page);
    const button = page.getByTestId(opener).last();
    await button.scrollIntoViewIfNeeded();
    const place = await button.boundingBox();
    const expectClosed = async () => {
      await expect(page.getByTestId(view)).toBeHidden();
      await expect(page).toHaveURL('/learn/compare-contrast');
      expect(await button.boundingBox()).toEqual(place);
    };

    await button.press('Enter');
    await expect(page.getByTestId(view)).toBeVisible();
    await page.goBack();
    await expectClosed();
    await expect(button).toBeFocused();

    await page.goForward();
    await page.getByTestId('full-screen-close').click();
    await expectClosed();
    await page.goBack();
    await expect(page).toHaveURL('/learn');
  });
}

test('Enlarge makes a diagram larger on a phone too', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openChapter(page, '/learn/compare-contrast');
  const lineHeight = async (within: string) =>
    (await page.getByTestId(within).getByText('First criterion').last().boundingBox()).height;
  const inChapter = await lineHeight('chapter-body');
  await page.getByTestId('diagram-enlarge').first().click();
  await expect
    .poll(async () => (await lineHeight('diagram-viewer')) / inChapter)
    .toBeGreaterThan(1.1);
  expect(await layoutFaults(page, 'diagram-viewer')).toEqual([]);
});

test('Back and a reload stay in a chapter that was opened by its address', async ({ page }) => {
  await openChapter(page, '/learn/thesis');
  const figure = page.getByTestId('figure-enlarge').last();
  await figure.click();
  await expect(page.getByTestId('figure-viewer')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('figure-viewer')).toBeHidden();
  await expect(figure).toBeInViewport();

  await figure.click();
  await page.waitForFunction(() => localStorage.getItem('reading').includes('passage'));
  await page.reload();
  await expect(figure).toBeInViewport();
  await expect(page).toHaveURL('/learn/thesis');
});
