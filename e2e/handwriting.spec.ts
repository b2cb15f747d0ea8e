import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test, type Page } from '@playwright/test';
import { isDark } from '../__tests__/support/readPdf';
import { around, downloadPdf, locateSheet } from './support/exporting';
import { handsOn, line } from './support/hands';
import { newDocument } from './support/notebook';
import { lookAt } from './support/screen';

const INK_SAMPLES = process.env.INK_SAMPLES;
/** Longer rests are cut to this, which still lets the autosave's pause run out. */
const LONGEST_REST_MS = 2100;

/** A recording, scaled to lie across the top of a sheet. */
function recording(name: string) {
  const { strokes } = JSON.parse(readFileSync(join(INK_SAMPLES, `${name}.json`), 'utf8'));
  const [xs, ys] = [0, 1].map((field) => strokes.flat().map((point) => point[field]));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const scale = 520 / (Math.max(...xs) - left);
  return strokes.map((stroke) =>
    stroke.map(([x, y, pressure, ms]) => ({
      x: 46 + (x - left) * scale,
      y: 80 + (y - top) * scale,
      pressure,
      ms,
    })),
  );
}

async function replay(page: Page, strokes, hand: 'pen' | 'finger') {
  const { pen, fingers } = await handsOn(page);
  const finger = {
    down: (spot) => fingers.down(0, spot),
    move: (spot) => fingers.move([spot]),
    up: () => fingers.up(0),
  };
  const { down, move, up } = hand === 'pen' ? pen : finger;
  let [due, recordedAt] = [Date.now(), strokes[0][0].ms];
  for (const stroke of strokes) {
    // A real hand does not wait for the app to take each sample.
    const sent = [];
    for (const [index, spot] of stroke.entries()) {
      due += Math.min(LONGEST_REST_MS, Math.max(0, spot.ms - recordedAt));
      recordedAt = spot.ms;
      await sleep(Math.max(0, due - Date.now()));
      sent.push(index ? move(spot) : down(spot));
    }
    await Promise.all([...sent, up(stroke.at(-1))]);
  }
}

/** Every sample is inked on screen, after a reload and in the PDF, which has one shape a stroke. */
async function expectKept(page: Page, strokes, onScreen) {
  const samples = strokes.flat();
  for (const reloaded of [false, true]) {
    if (reloaded) await page.reload();
    const screen = await lookAt(page);
    const inked = (spot) => {
      const [x, y] = [Math.round(spot.x), Math.round(spot.y)];
      return screen.find({ x: x - 3, y: y - 3 }, { x: x + 3, y: y + 3 }, ([red]) => red > 60);
    };
    expect(samples.filter((sample) => !inked(onScreen(sample)))).toEqual([]);
  }
  const [sheet] = (await downloadPdf(page)).pages;
  expect(sheet.inkStrokes).toBe(strokes.length);
  expect(samples.filter((sample) => !sheet.boxOf(isDark, around(sample, 2)))).toEqual([]);
}

for (const [name, hand] of [
  ['jsdraw-pen-writing', 'pen'],
  ['jsdraw-touch-writing', 'finger'],
  ['wacom-processable', 'pen'],
] as const) {
  test(`real handwriting arrives, survives and is exported: ${name}`, async ({ page }) => {
    test.skip(!INK_SAMPLES, 'INK_SAMPLES names no folder of recordings.');
    test.setTimeout(400_000);
    const strokes = recording(name);
    await newDocument(page, name, { paper: 'plain' });
    const onScreen = await locateSheet(page);
    await replay(
      page,
      strokes.map((stroke) => stroke.map(onScreen)),
      hand,
    );
    await expectKept(page, strokes, onScreen);
  });
}

test('dots, zero pressure and missing pressure all draw and export', async ({ page }) => {
  await newDocument(page, 'Dots', { paper: 'plain' });
  const onScreen = await locateSheet(page);
  const { pen } = await handsOn(page);
  const dotAndLine = (y: number) => [[{ x: 100, y }], line({ x: 150, y }, { x: 250, y })];
  const withPen = [0, 0.01, 1].flatMap((pressure, row) =>
    dotAndLine(100 + row * 30).map((stroke) => stroke.map((spot) => ({ ...spot, pressure }))),
  );
  for (const stroke of withPen) await pen.draw(stroke.map(onScreen));

  const withMouse = dotAndLine(220);
  for (const stroke of withMouse) {
    const [first, ...rest] = stroke.map(onScreen);
    await page.mouse.move(first.x, first.y);
    await page.mouse.down();
    for (const { x, y } of rest) await page.mouse.move(x, y);
    await page.mouse.up();
  }
  await expectKept(page, [...withPen, ...withMouse], onScreen);
});

for (const pageColor of ['black', 'white'] as const) {
  test(`on a ${pageColor} page the marker goes under ink, in hand and pass after pass`, async ({
    page,
  }) => {
    await newDocument(page, 'Marked', { paper: 'plain', pageColor });
    const { pen } = await handsOn(page);
    await page.getByTestId('width-broad').click();
    // A long stroke's start is painted on the page, and only its end on the overlay.
    const inked = [220, 480];
    for (const x of inked) await pen.draw(line({ x, y: 350 }, { x, y: 450 }, 2));
    const colorsAt = async (xs: number[]) => {
      const screen = await lookAt(page);
      return xs.map((x) => screen.colorAt({ x, y: 400 }));
    };
    const [ink] = await colorsAt(inked);
    const tint = pageColor === 'black' ? [101, 90, 28] : [254, 243, 181];

    await page.getByTestId('tool-marker').click();
    for (const steps of [120, 3, 3]) {
      const [first, ...rest] = line({ x: 200, y: 400 }, { x: 500, y: 400 }, steps);
      await pen.down(first);
      await Promise.all(rest.map((spot) => pen.move(spot)));
      expect(await colorsAt([...inked, 240, 460])).toEqual([ink, ink, tint, tint]);
      await pen.up(rest.at(-1));
      expect(await colorsAt([...inked, 240, 460])).toEqual([ink, ink, tint, tint]);
    }
  });
}

test('the finest nib is half a point, and choices stored before it are kept', async ({ page }) => {
  await page.goto('/write');
  await page.evaluate(() => {
    const state = {
      pen: { color: 'default', size: 'fine' },
      marker: { color: 'red', size: 'broad' },
    };
    localStorage.setItem('tools', JSON.stringify({ state, version: 1 }));
  });
  await newDocument(page, 'Fine', { paper: 'plain' });
  const onScreen = await locateSheet(page);
  const { pen } = await handsOn(page);
  const drawAt = (y: number) => pen.draw(line({ x: 100, y }, { x: 300, y }, 2).map(onScreen));
  await drawAt(100);
  await page.getByTestId('width-finest').click();
  await drawAt(200);
  await page.getByTestId('tool-marker').click();
  await expect(page.getByTestId('width-broad')).toBeChecked();
  await expect(page.getByTestId('width-finest')).toBeHidden();

  const [sheet] = (await downloadPdf(page)).pages;
  const widthAt = (y: number) =>
    Array.from(
      { length: 18 },
      (_, row) => 1 - sheet.colorAt(200, y - 2.9 + row / 3)[0] / 255,
    ).reduce((sum, darkness) => sum + darkness / 3, 0);
  expect([widthAt(100), widthAt(200)]).toEqual([expect.closeTo(1, 0.7), expect.closeTo(0.5, 0.7)]);
});
