import { expect, test, type Page } from '@playwright/test';
import { handsOn, line } from './support/hands';
import { editorReady, newDocument } from './support/notebook';
import { openChapter } from './support/reading';
import { lookAt, pixelsOf, zoomPercent } from './support/screen';

const isPage = (color) => Math.max(...color) < 8;

async function choose(page: Page, item: string) {
  await page.getByTestId('editor-zoom').click();
  await page.getByTestId(`zoom-${item}`).click();
  if (await page.getByTestId('sheet-close').isVisible())
    await page.getByTestId('sheet-close').click();
}

async function pageEdges(page: Page) {
  const screen = await lookAt(page);
  const { left, right } = screen.find({ x: 0, y: 300 }, { x: screen.width, y: 301 }, isPage);
  return [left, right + 1];
}

async function wheelZoom(page: Page, percent: number) {
  // An emulated screen divides wheel deltas by its density.
  const density = await page.evaluate(() => devicePixelRatio);
  await page.keyboard.down('Control');
  let left = 100 * Math.log(percent / 100);
  for (; Math.abs(left) > 20; left -= Math.sign(left) * 20)
    await page.mouse.wheel(0, -Math.sign(left) * 20 * density);
  await page.mouse.wheel(0, -left * density);
  await page.keyboard.up('Control');
}

/** Adds sheets by writing at the foot of the last one. */
async function growTo(page: Page, sheets: number) {
  for (let sheet = 1; sheet < sheets; sheet++) {
    await page.mouse.click(900, 1300);
    await expect(page.getByTestId('editor-position')).toHaveText(`Sheet ${sheet} of ${sheet + 1}`);
    await page.getByTestId('editor-position').click();
    await page.getByTestId('sheet-last').click();
    await lookAt(page);
  }
}

test('Fit fills the width through rotation, and Actual size is a centred 612', async ({ page }) => {
  await newDocument(page, 'Views', { paper: 'plain' });
  expect(await pageEdges(page)).toEqual([12, 1012]);
  await page.setViewportSize({ width: 1366, height: 1024 });
  await expect.poll(() => pageEdges(page)).toEqual([12, 1354]);

  await choose(page, 'actual');
  expect(await pageEdges(page)).toEqual([377, 989]);
  await page.getByTestId('editor-zoom').click();
  await expect(page.getByTestId('zoom-actual')).toBeChecked();
  await expect(page.getByTestId('zoom-fit')).not.toBeChecked();
  await page.getByTestId('zoom-sheet').click();
  const sheet = (await lookAt(page)).find({ x: 683, y: 0 }, { x: 684, y: 1024 }, isPage);
  expect(sheet.bottom).toBe(1024 - 12 - 1);

  await choose(page, 'fit');
  await page.setViewportSize({ width: 300, height: 700 });
  await expect(page.getByTestId('editor-zoom')).toHaveText('45%');
});

test('the wheel scrolls, with Shift sideways, and with Ctrl zooms at the cursor; keys zoom too', async ({
  page,
}) => {
  await newDocument(page, 'Wheel', { paper: 'plain' });
  await page.mouse.click(400, 700);
  await page.keyboard.down('Control');
  for (let notch = 0; notch < 3; notch++) await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
  expect(await zoomPercent(page)).toBe(316);
  expect((await lookAt(page)).inkAt({ x: 400, y: 700 })).toBe(true);
  await page.mouse.wheel(0, 150);
  await expect.poll(async () => (await lookAt(page)).inkAt({ x: 400, y: 550 })).toBe(true);
  await page.keyboard.down('Shift');
  await page.mouse.wheel(0, 100);
  await page.keyboard.up('Shift');
  await expect.poll(async () => (await lookAt(page)).inkAt({ x: 300, y: 550 })).toBe(true);

  for (const [key, percent] of [
    ['0', 100],
    ['=', 125],
    ['-', 100],
    ['-', 75],
  ]) {
    await page.keyboard.press(`Control+${key}`);
    expect(await zoomPercent(page)).toBe(percent);
  }
  expect(await page.evaluate(() => [visualViewport.scale, devicePixelRatio])).toEqual([1, 1]);
});

test('the percentage changes in the same frame as the page', async ({ page }) => {
  await newDocument(page);
  const watched = await page.evaluateHandle(() => {
    const sheet = document.querySelector('[style*="var(--page)"]');
    const label = document.querySelector('[data-testid=editor-zoom]');
    const gap = () => sheet.getBoundingClientRect().width / 6.12 - parseInt(label.textContent);
    const gaps = [];
    const note = () => requestAnimationFrame(() => gaps.push(Math.abs(gap())));
    addEventListener('pointermove', note, true);
    return gaps;
  });
  const { fingers } = await handsOn(page);
  await fingers.sweep(
    line({ x: 400, y: 600 }, { x: 300, y: 600 }),
    line({ x: 600, y: 600 }, { x: 700, y: 600 }),
  );
  expect(await zoomPercent(page)).toBeGreaterThan(300);
  const gaps = await watched.jsonValue();
  expect(gaps.length).toBeGreaterThan(5);
  expect(Math.max(...gaps)).toBeLessThan(1);
});

test('the zoom lock is kept with its document, and turns a pinch into a scroll', async ({
  page,
}) => {
  await newDocument(page);
  await choose(page, 'lock');
  await page.getByTestId('editor-back').click();
  await page.getByTestId('document-card').click();
  await editorReady(page);
  const { fingers } = await handsOn(page);
  await fingers.sweep(
    line({ x: 400, y: 600 }, { x: 200, y: 600 }),
    line({ x: 600, y: 600 }, { x: 800, y: 600 }),
  );
  expect(await zoomPercent(page)).toBe(163);
  await choose(page, 'in');
  expect(await zoomPercent(page)).toBe(200);
});

test('Zoom in and Zoom out are dimmed at their limits, and keys still work there', async ({
  page,
}) => {
  await newDocument(page);
  for (const [way, back, steps, percent] of [
    ['in', 'out', 4, '400%'],
    ['out', 'in', 8, '50%'],
  ] as const) {
    await page.getByTestId('editor-zoom').click();
    for (let step = 0; step < steps; step++) await page.getByTestId(`zoom-${way}`).press('Enter');
    await expect(page.getByTestId('editor-zoom')).toHaveText(percent);
    await expect(page.getByTestId(`zoom-${way}`)).toBeDisabled();
    await expect(page.getByTestId(`zoom-${back}`)).toBeEnabled();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('a flick glides on, unless motion is reduced', async ({ page }) => {
  for (const reducedMotion of ['no-preference', 'reduce'] as const) {
    await page.emulateMedia({ reducedMotion });
    await newDocument(page, 'Glide', { paper: 'plain' });
    const { pen, fingers, wait } = await handsOn(page, { ownClock: true });
    await pen.draw([{ x: 500, y: 1300 }]);
    await wait(2000);
    await fingers.sweep(line({ x: 300, y: 900 }, { x: 300, y: 720 }));
    const { top } = (await lookAt(page)).find({ x: 495, y: 130 }, { x: 505, y: 1366 });
    if (reducedMotion === 'reduce') expect(top).toBeCloseTo(1119, -1);
    else expect(top).toBeLessThan(900);
  }
});

test('a document reopens at its zoom and place, and looking is no edit', async ({ page }) => {
  await newDocument(page, 'Older');
  await growTo(page, 3);
  await page.mouse.click(500, 600);
  const older = page.url();
  await page.getByTestId('editor-back').click();
  await newDocument(page, 'Newer');
  await page.getByTestId('editor-back').click();

  await page.goto(older);
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 3 of 3');
  await page.mouse.move(500, 600);
  await wheelZoom(page, 150);
  const percent = await zoomPercent(page);
  await expect(page.getByTestId('editor-undo')).toBeDisabled();
  await page.getByTestId('editor-back').click();
  await expect(page.getByTestId('document-card')).toContainText(['Newer', 'Older']);
  await page.getByTestId('document-card').last().click();
  expect(await zoomPercent(page)).toBe(percent);
  expect((await lookAt(page)).inkAt({ x: 500, y: 600 })).toBe(true);

  await page.getByTestId('editor-position').click();
  await page.getByTestId('sheet-number').fill('9');
  await page.getByTestId('sheet-go').click();
  await expect(page.getByText('Type a number from 1 to 3.')).toBeVisible();
  await page.getByTestId('sheet-number').fill(' 2 ');
  await page.getByTestId('sheet-go').click();
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 2 of 3');
});

test('the overview shows each sheet and jumps to it, and the scroll indicator drags', async ({
  page,
}) => {
  await newDocument(page, 'Long', { paper: 'plain' });
  await growTo(page, 3);
  const position = page.getByTestId('editor-position');
  await position.click();
  const thumbnails = page.getByTestId('sheet-thumbnail');
  await expect(thumbnails.locator('img')).toHaveCount(3);
  await expect(thumbnails.last()).toHaveAttribute('aria-current', 'true');
  await thumbnails.first().click();
  await expect(position).toHaveText('Sheet 1 of 3');
  await lookAt(page);

  const { x, y } = await page.getByTestId('scroll-thumb').boundingBox();
  const { fingers, wait } = await handsOn(page, { ownClock: true });
  const down = line({ x, y: y + 28 }, { x, y: 1350 });
  await fingers.sweep(down.map((spot) => ({ ...spot, size: 100 })));
  await lookAt(page);
  await expect(position).toHaveText('Sheet 1 of 3');
  await wait(2000);
  await fingers.sweep(down.map((spot) => ({ ...spot, size: 30 })));
  await expect(position).toHaveText('Sheet 3 of 3');
});

test('Follow my writing is off at first, and slides a word away from the edge', async ({
  page,
}) => {
  await newDocument(page, 'Follow', { paper: 'plain' });
  await page.mouse.move(20, 300);
  await wheelZoom(page, 200);
  await page.getByTestId('editor-zoom').click();
  await expect(page.getByTestId('zoom-follow')).not.toBeChecked();
  await page.getByTestId('zoom-follow').click();
  await page.keyboard.press('Escape');
  await lookAt(page);
  await (await handsOn(page)).pen.draw(line({ x: 750, y: 900 }, { x: 950, y: 900 }));
  await expect.poll(async () => (await lookAt(page)).inkAt({ x: 200, y: 900 })).toBe(true);
});

test('the ruler keeps its angle and its knob through the panel and rotation', async ({ page }) => {
  await newDocument(page);
  await page.getByTestId('tool-ruler').click();
  const middle = async (testID: string) => {
    const { x, y, width, height } = await page.getByTestId(testID).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const angle = async () => {
    const [from, to] = [await middle('ruler'), await middle('ruler-knob')];
    return Math.atan2(to.y - from.y, to.x - from.x);
  };
  const { pen } = await handsOn(page);
  const center = await middle('ruler');
  await pen.draw(line(await middle('ruler-knob'), { x: center.x + 200, y: center.y + 200 }));
  for (const change of [
    () => pen.draw(line(center, { x: 1000, y: 1350 })),
    () => page.getByTestId('editor-structure').click(),
    () => page.setViewportSize({ width: 1366, height: 700 }),
  ]) {
    await change();
    await expect(page.getByTestId('ruler-knob')).toBeInViewport({ ratio: 0.75 });
    await expect.poll(angle).toBeCloseTo(Math.PI / 4);
  }
});

test('on a phone a figure opens larger from its icon, and Fit keeps it whole and uncovered', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openChapter(page, '/learn/thesis');
  const inPage = await page.getByTestId('figure-enlarge').first().boundingBox();
  await page.getByTestId('figure-enlarge-icon').first().click();
  const picture = page.getByTestId('figure-viewer').locator('svg').first();
  await expect(picture).toBeInViewport({ ratio: 0.999 });
  expect((await picture.boundingBox()).width).toBeGreaterThan(1.05 * inPage.width);

  await page.setViewportSize({ width: 844, height: 390 });
  const zoom = page.getByTestId('figure-viewer-zoom');
  await zoom.click();
  await page.getByTestId('zoom-fit').click();
  await expect(picture).toBeInViewport({ ratio: 0.999 });
  const pill = await zoom.boundingBox();
  expect(pill.y + pill.height).toBeLessThanOrEqual((await picture.boundingBox()).y);
});

test('the desk shows above the first sheet, wherever the zoom was chosen', async ({ page }) => {
  await newDocument(page, 'Top', { paper: 'plain' });
  const topOfPage = async () =>
    (await lookAt(page)).find({ x: 500, y: 105 }, { x: 501, y: 300 }, isPage).top;
  const before = await topOfPage();
  await page.mouse.move(500, 600);
  await wheelZoom(page, 150);
  await lookAt(page);
  await page.mouse.wheel(0, -2000);
  await expect.poll(topOfPage).toBe(before);
});

test('ink never goes blank during a pinch', async ({ page }) => {
  await newDocument(page, 'Steady', { paper: 'plain' });
  const { pen, fingers, wait } = await handsOn(page, { ownClock: true });
  await page.getByTestId('width-broad').click();
  await pen.draw(line({ x: 20, y: 600 }, { x: 1000, y: 600 }));
  await wait(2000);
  await fingers.sweep(
    line({ x: 450, y: 600 }, { x: 300, y: 600 }),
    line({ x: 550, y: 600 }, { x: 700, y: 600 }),
  );
  await editorReady(page);
  await fingers.down(0, { x: 100, y: 600 });
  await fingers.down(1, { x: 900, y: 600 });
  for (const half of [350, 300, 250, 200]) {
    await fingers.move({ 0: { x: 500 - half, y: 600 }, 1: { x: 500 + half, y: 600 } });
    const screen = pixelsOf(await page.screenshot());
    for (let x = 30; x < 990; x += 40) expect(screen.inkAt({ x, y: 600 })).toBe(true);
  }
});

test.describe('at double density', () => {
  test.use({ deviceScaleFactor: 2 });

  for (const percent of [50, 137, 400]) {
    test(`lines are sharp and even, and ink has no seams, at ${percent}%`, async ({ page }) => {
      await newDocument(page, 'Sharp', { paper: 'ruled' });
      await choose(page, 'actual');
      await lookAt(page);
      await page.mouse.move(512, 110);
      await wheelZoom(page, percent);
      expect(await zoomPercent(page)).toBe(percent);

      const ruled = await lookAt(page);
      const column = Array.from({ length: 700 }, (_, y) =>
        ruled.colorAt({ x: 1024, y: 260 + y }).join(),
      );
      expect(new Set(column)).toEqual(new Set(['0,0,0', '48,53,63']));
      const thicknesses = column
        .map((color) => (color === '0,0,0' ? ' ' : '#'))
        .join('')
        .match(/(?<= )#+(?= )/g);
      expect(new Set(thicknesses).size).toBe(1);

      await page.getByTestId('width-broad').click();
      await (await handsOn(page)).pen.draw(line({ x: 370, y: 300 }, { x: 655, y: 300 }));
      const inked = await lookAt(page);
      const across = Array.from({ length: 540 }, (_, x) =>
        inked.colorAt({ x: 750 + x, y: 600 }).join(),
      );
      expect(new Set(across)).toEqual(new Set(['255,255,255']));
      const softPixels = Array.from(
        { length: 40 },
        (_, y) => inked.colorAt({ x: 1000, y: 580 + y })[0],
      ).filter((red) => red > 48 && red < 255);
      expect(softPixels.length).toBeLessThanOrEqual(2);
    });
  }
});
