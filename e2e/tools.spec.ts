import { expect, test, type Page } from '@playwright/test';
import { at, handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';
import { isWhite, lookAt } from './support/screen';

const isRed = ([red, green]) => red > 200 && green < 140;
const loopAround = (left, top, right, bottom) =>
  [at(left, top), at(right, top), at(right, bottom), at(left, bottom), at(left, top)].flatMap(
    (corner, index, corners) => (index ? line(corners[index - 1], corner) : []),
  );
const inkAt = async (page: Page, ...spots) => {
  const screen = await lookAt(page);
  return spots.map((spot) => screen.inkAt(spot));
};

async function penOnPlainPaper(page: Page) {
  await newDocument(page, 'Tools', { paper: 'plain' });
  return (await handsOn(page)).pen;
}

test('check 2: a ruled document in the default colour is black, ruled and one sheet long', async ({
  page,
}) => {
  await newDocument(page, 'Ruled', { paper: 'ruled' });
  const screen = await lookAt(page);
  const column = Array.from({ length: 1176 }, (_, y) => screen.colorAt(at(500, 120 + y))[2]);
  expect(column.filter((blue) => blue === 0).length).toBeGreaterThan(1130);
  expect(column.filter((blue) => blue > 40)).toHaveLength(30);
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 1');
});

test('check 4: drawing near the bottom adds a sheet, and moves nothing', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw(line(at(200, 1200), at(400, 1200)));
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 1');
  await pen.draw(line(at(200, 1280), at(400, 1280)));
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 1 of 2');
  expect(await inkAt(page, at(300, 1200), at(300, 1280))).toEqual([true, true]);
  await page.mouse.wheel(0, 1000);
  await expect(page.getByTestId('editor-position')).toHaveText('Sheet 2 of 2');
});

test('a mouse draws, and undo and redo work by button and key', async ({ page }) => {
  await penOnPlainPaper(page);
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(400, 400, { steps: 5 });
  await page.mouse.up();
  await page.getByTestId('editor-undo').click();
  expect(await inkAt(page, at(300, 400))).toEqual([false]);
  await page.keyboard.press('Control+Shift+Z');
  expect(await inkAt(page, at(300, 400))).toEqual([true]);
  await expect(page.getByTestId('editor-redo')).toBeDisabled();
});

test('pressure widens the line', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await page.getByTestId('width-broad').click();
  await pen.draw(
    line(at(200, 400), at(600, 400), 40).map((spot, step) => ({
      ...spot,
      pressure: 0.1 + step * 0.022,
    })),
  );
  const screen = await lookAt(page);
  const widthAt = (x: number) => {
    const { top, bottom } = screen.find(at(x, 380), at(x + 1, 420));
    return bottom - top + 1;
  };
  expect(widthAt(580)).toBeGreaterThan(1.4 * widthAt(220));
});

test('changing the page colour never hides writing', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw(line(at(200, 400), at(400, 400)));
  await page.getByTestId('editor-settings').click();
  await page.getByTestId('document-color-white').click();
  await page.getByTestId('sheet-close').click();
  const screen = await lookAt(page);
  expect(screen.colorAt(at(300, 500))).toEqual([255, 255, 255]);
  expect(screen.colorAt(at(300, 400))).toEqual([0, 0, 0]);
});

test('the marker lets ink show, and is even where it crosses itself', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw(line(at(300, 350), at(300, 450)));
  await page.getByTestId('tool-marker').click();
  await pen.draw([...line(at(200, 400), at(500, 400)), ...line(at(500, 400), at(400, 400))]);
  const screen = await lookAt(page);
  expect(screen.colorAt(at(250, 400))).toEqual(screen.colorAt(at(450, 400)));
  expect(screen.colorAt(at(250, 400))[0]).toBeCloseTo(101, -1);
  expect(isWhite(screen.colorAt(at(300, 400)))).toBe(true);
});

test('the eraser takes whole strokes or parts, each as one undo step', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  for (const y of [400, 450]) await pen.draw(line(at(200, y), at(600, y)));
  const spots = [at(250, 400), at(400, 400), at(415, 400), at(550, 450)];
  await page.getByTestId('tool-eraser').click();
  await pen.draw([at(400, 350), at(400, 500)]);
  expect(await inkAt(page, ...spots)).toEqual([false, false, false, false]);
  await page.getByTestId('editor-undo').click();
  await page.getByTestId('eraser-part').click();
  await pen.draw(line(at(400, 350), at(400, 500)));
  expect(await inkAt(page, ...spots)).toEqual([true, false, true, true]);
  await page.reload();
  expect(await inkAt(page, ...spots)).toEqual([true, false, true, true]);
});

test('the lasso moves ink to another sheet, and deletes it', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw([at(900, 1300)]);
  await page.mouse.wheel(0, 600);
  await lookAt(page);
  for (const y of [400, 600]) await pen.draw(line(at(200, y), at(400, y)));
  await page.getByTestId('tool-lasso').click();
  await pen.draw(loopAround(150, 350, 450, 450));
  await pen.draw(line(at(300, 400), at(500, 1000)));
  const spots = [at(300, 400), at(300, 600), at(500, 1000)];
  expect(await inkAt(page, ...spots)).toEqual([false, true, true]);
  await page.getByTestId('selection-delete').click();
  expect(await inkAt(page, ...spots)).toEqual([false, true, false]);
  await page.getByTestId('editor-undo').click();
  await page.getByTestId('editor-undo').click();
  expect(await inkAt(page, ...spots)).toEqual([true, true, false]);
});

test('the pen follows a ruler that has been moved and turned', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await page.getByTestId('tool-ruler').click();
  const middle = async (testID: string) => {
    const { x, y, width, height } = await page.getByTestId(testID).boundingBox();
    return at(x + width / 2, y + height / 2);
  };
  const start = await middle('ruler');
  await pen.draw(line(start, at(start.x - 100, start.y), 25));
  const centre = await middle('ruler');
  expect(centre.x).toBeCloseTo(start.x - 100, -1.3);
  const arm = (await middle('ruler-knob')).x - centre.x;
  const quarterTurn = Array.from({ length: 51 }, (_, step) => (step * Math.PI) / 100);
  await pen.draw(
    quarterTurn.map((angle) =>
      at(centre.x + arm * Math.cos(angle), centre.y + arm * Math.sin(angle)),
    ),
  );

  await pen.draw([
    at(centre.x + 45, 500),
    at(centre.x + 90, 600),
    at(centre.x + 40, 700),
    at(centre.x + 70, 900),
  ]);
  await page.getByTestId('tool-ruler').click();
  const ink = (await lookAt(page)).find(at(100, 200), at(900, 1200));
  expect(ink.right - ink.left).toBeLessThan(4);
  expect(Math.abs(ink.left - (centre.x + 32))).toBeLessThan(2);
  expect(ink.bottom - ink.top).toBeGreaterThan(395);
});

test('on a phone every control fits, and a second tap on a tool gives its options', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const pen = await penOnPlainPaper(page);
  for (const control of await page
    .locator('[data-testid^=editor-][role], [data-testid^=tool-]')
    .all()) {
    const { x, width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(320);
  }
  const twoRowsOfControls = 110;
  expect((await page.getByTestId('editor-canvas').boundingBox()).y).toBeLessThan(twoRowsOfControls);
  await page.getByTestId('tool-pen').click();
  await page.getByTestId('ink-red').click();
  await page.getByTestId('width-broad').click();
  await page.getByTestId('sheet-close').click();
  await pen.draw(line(at(60, 300), at(260, 300)));
  expect((await lookAt(page)).inkAt(at(160, 300), ([red, green]) => isRed([red + 60, green]))).toBe(
    true,
  );
});

test('a pen that lands just on the ruler draws along it, and does not drag it', async ({
  page,
}) => {
  const pen = await penOnPlainPaper(page);
  await page.getByTestId('tool-ruler').click();
  const { y, height } = await page.getByTestId('ruler').boundingBox();
  const edge = Math.round(y + height / 2 - 32);
  await pen.draw(line(at(300, edge + 3), at(600, edge + 8)));
  await page.getByTestId('tool-ruler').click();
  expect(await inkAt(page, at(310, edge - 2), at(590, edge - 2))).toEqual([true, true]);
});

test('keys do not change the page behind a dialog', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw([at(300, 600)]);
  await page.getByTestId('editor-settings').click();
  await page.getByTestId('sheet-close').press('Control+z');
  await page.getByTestId('sheet-close').click();
  expect(await inkAt(page, at(300, 600))).toEqual([true]);
});

test('undo and redo scroll to a change that is out of view, and only then', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw(line(at(200, 1340), at(400, 1340)));
  await pen.draw(line(at(200, 300), at(400, 300)));
  const position = page.getByTestId('editor-position');
  for (const button of ['editor-undo', 'editor-redo']) {
    await position.click();
    await page.getByTestId('sheet-last').click();
    await expect(position).toHaveText('Sheet 2 of 2');
    await page.getByTestId(button).click();
    await expect(position).toHaveText('Sheet 1 of 2');
  }
  const strokeInView = async () => (await lookAt(page)).find(at(190, 115), at(410, 400));
  const redone = await strokeInView();
  expect(redone).not.toBeNull();
  await page.getByTestId('editor-undo').click();
  await page.getByTestId('editor-redo').click();
  expect(await strokeInView()).toEqual(redone);
});

test('Escape drops a selection, and leaves its ink', async ({ page }) => {
  const pen = await penOnPlainPaper(page);
  await pen.draw(line(at(200, 400), at(400, 400)));
  await page.getByTestId('tool-lasso').click();
  await pen.draw(loopAround(150, 350, 450, 450));
  await expect(page.getByTestId('selection-delete')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('selection-delete')).toBeHidden();
  expect(await inkAt(page, at(300, 400))).toEqual([true]);
});
