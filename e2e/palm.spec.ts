import { expect, test, type Page } from '@playwright/test';
import { playReports, viewFault } from '../__tests__/support/handModel/play';
import { spellOfWriting } from '../__tests__/support/handModel/writer';
import { fingertip, palm } from '../__tests__/support/palmScripts';
import { topRange } from '../src/viewport/camera/layout';
import { at, handsOn, line, type Spot } from './support/hands';
import { newDocument, undoAll } from './support/notebook';
import { framesPass, lookAt } from './support/screen';

const upFrom = (spot: Spot, by: number) => line(spot, at(spot.x, spot.y - by));

async function middleOf(page: Page, testID: string) {
  const { x, y, width, height } = await page.getByTestId(testID).boundingBox();
  return at(x + width / 2, y + height / 2);
}

async function afterAStroke(page: Page, path = line(at(100, 400), at(200, 400))) {
  await newDocument(page, 'Palm', { paper: 'plain' });
  const hands = await handsOn(page, { ownClock: true });
  await hands.pen.draw(path);
  await hands.wait(2000);
  return hands;
}

test('a palm presses no button, and keeps neither finger nor pen from pressing one', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { pen, fingers } = await afterAStroke(page);
  await pen.draw([at(150, 300)]);
  await pen.draw([at(150, 200)]);
  const inkLeft = async () => {
    const screen = await lookAt(page);
    return [400, 300, 200].filter((y) => screen.inkAt(at(150, y), ([red]) => red > 20)).length;
  };
  const undo = await middleOf(page, 'editor-undo');
  await fingers.sweep([palm(undo)]);
  await fingers.sweep([fingertip(undo), palm(at(undo.x + 1, undo.y))]);
  expect(await inkLeft()).toBe(3);
  await fingers.down(5, palm(at(300, 550)));
  await fingers.sweep([fingertip(undo)]);
  expect(await inkLeft()).toBe(2);
  await pen.draw([undo]);
  expect(await inkLeft()).toBe(1);
  await fingers.up(5);
  await fingers.sweep([fingertip(undo)]);
  await expect.poll(inkLeft).toBe(0);
});

test('a palm does not drag the ruler, and fingers beside it slide and turn it', async ({
  page,
}) => {
  const { fingers } = await afterAStroke(page);
  await page.getByTestId('tool-ruler').click();
  const { x, y } = await middleOf(page, 'ruler');
  await fingers.down(5, palm(at(x + 250, y)));
  for (const spot of upFrom(at(x + 250, y), 100)) await fingers.move({ 5: palm(spot) });
  await framesPass(page);
  expect(await middleOf(page, 'ruler')).toEqual(at(x, y));
  await fingers.sweep(upFrom(at(x - 200, y), 100).map(fingertip));
  await expect.poll(() => middleOf(page, 'ruler')).toEqual(at(x, y - 100));
  await fingers.sweep(
    ...[-1, 1].map((side) =>
      line(at(x + 80 * side, y - 100), at(x, y - 100 + 80 * side)).map(fingertip),
    ),
  );
  await expect.poll(async () => (await middleOf(page, 'ruler-knob')).x).toBeCloseTo(x, 0);
});

test('a palm does not scroll the panel, and a finger does, beside a palm or alone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  const { fingers } = await afterAStroke(page);
  await page.getByTestId('editor-structure').click();
  await page.getByTestId('panel-kind-argumentative').click();
  const rowTop = async () => {
    await framesPass(page);
    return (await page.getByTestId('structure-diagram').boundingBox()).y;
  };
  const start = await rowTop();
  await fingers.sweep(upFrom(at(1100, 600), 150).map(palm));
  expect(await rowTop()).toBe(start);
  await fingers.down(5, palm(at(400, 600)));
  await fingers.sweep(upFrom(at(1100, 600), 150).map(fingertip));
  expect(await rowTop()).toBeCloseTo(start - 150, 0);
  await fingers.up(5);
  // This scroll is the browser's own, so it needs the browser's clock.
  const inRealTime = await handsOn(page);
  await inRealTime.fingers.sweep(upFrom(at(1100, 600), 150).map(fingertip));
  await expect.poll(rowTop).toBeLessThan(start - 200);
});

test('a palm erases nothing; the other end of the stylus does, and its tip writes on', async ({
  page,
}) => {
  const { pen, fingers } = await afterAStroke(page);
  const across = line(at(150, 370), at(150, 430));
  await page.getByTestId('editor-finger').click();
  await page.getByTestId('tool-eraser').click();
  await fingers.sweep(across.map(palm));
  expect((await lookAt(page)).inkAt(at(120, 400))).toBe(true);

  await page.getByTestId('tool-pen').click();
  // The browser's input protocol has no eraser button.
  const surface = page.locator('[data-pointer-surface]');
  for (const [type, { x, y }, button, buttons] of [
    ['pointerdown', across[0], 5, 32],
    ['pointermove', across.at(-1), -1, 32],
    ['pointerup', across.at(-1), 5, 0],
  ])
    await surface.dispatchEvent(type, {
      pointerId: 7,
      pointerType: 'pen',
      clientX: x,
      clientY: y,
      button,
      buttons,
    });
  expect((await lookAt(page)).find(at(90, 360), at(210, 440))).toBeNull();
  await pen.draw(across);
  expect((await lookAt(page)).inkAt(at(150, 380))).toBe(true);
});

test('the line being written stays in the window through the panel and a turn', async ({
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const { pen } = await afterAStroke(page, line(at(100, 1100), at(200, 1100)));
  const inkBetween = async (left: number, right: number) => {
    await framesPass(page);
    return (await lookAt(page)).find(at(left, 120), at(right, 800));
  };
  await page.setViewportSize({ width: 1180, height: 820 });
  expect(await inkBetween(100, 300)).not.toBeNull();
  await page.getByTestId('editor-structure').click();
  expect(await inkBetween(100, 300)).not.toBeNull();
  await pen.draw(line(at(400, 780), at(450, 780)));
  await page.getByTestId('panel-close').click();
  expect(await inkBetween(550, 750)).not.toBeNull();
});

/** The view at rest, read from the width of the sheets and the place of the scroll indicator. */
async function restingView(page: Page, sheets: number, thumbStart: number, last?) {
  await framesPass(page);
  const [window, thumb, paper] = await Promise.all(
    [
      page.getByTestId('editor-canvas'),
      page.getByTestId('scroll-thumb'),
      page.locator('[style*="var(--page)"]'),
    ].map((part) => part.boundingBox()),
  );
  const scale = paper.width / 612;
  const layout = {
    window,
    content: { width: 612, height: sheets * 792 },
    sheetHeight: 792,
    bottomInset: 48,
  };
  const { from, to } = topRange(layout, scale);
  const track = window.height - thumb.height - 2 * (thumbStart - window.y);
  const view = { scale, top: from + ((to - from) * (thumb.y - thumbStart)) / track };
  return view.scale === last?.scale && view.top === last.top
    ? view
    : restingView(page, sheets, thumbStart, view);
}

// Without size, these are seeds in which the hand does nothing that a finger might before the pen.
for (const [seed, withSize] of [
  [1, true],
  [2, true],
  [3, true],
  [4, true],
  [5, false],
  [8, false],
] as const) {
  test(`the model of a writing hand, seed ${seed}, ${withSize ? 'with' : 'without'} size`, async ({
    page,
  }) => {
    await newDocument(page, 'Model', { paper: 'plain' });
    const { fingerDraw, steps } = spellOfWriting(seed);
    const { y: thumbStart } = await page.getByTestId('scroll-thumb').boundingBox();
    const sheetsAdded = 3;
    for (let sheet = 0; sheet < sheetsAdded; sheet++) {
      await page.mouse.click(900, 1300);
      if (sheet < sheetsAdded - 1) await page.mouse.wheel(0, 1294);
      await framesPass(page);
    }
    for (let click = 0; click < { untouched: 0, on: 1, off: 2 }[fingerDraw]; click++)
      await page.getByTestId('editor-finger').click();
    const hands = await handsOn(page, { ownClock: true, eventMs: 0 });
    let before = await restingView(page, sheetsAdded + 1, thumbStart);
    for (const step of steps) {
      await playReports(hands, step.reports, withSize);
      const after = await restingView(page, sheetsAdded + 1, thumbStart, before);
      expect(viewFault(step, [before, after]), step.name).toBeNull();
      before = after;
    }
    expect(await undoAll(page)).toBe(
      steps.reduce((sum, { strokes = 0 }) => sum + strokes, sheetsAdded),
    );
  });
}
