/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import * as fc from 'fast-check';
import { Skia } from '@shopify/react-native-skia';
import { bitmaps } from '@/canvas/bitmaps';
import { bitmaps as webBitmaps } from '@/canvas/bitmaps.web';
import { overlayPicture, tilesPicture } from '@/canvas/skia/skiaPictures';
import { TileCache } from '@/canvas/tiles/tileCache';
import { add } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';
import { Editor } from '@/notebook/editor/editor';
import { layOutText } from '@/notebook/text/layout';
import { denseSheet } from '../support/handwriting';
import { draftWithSheets, type } from '../support/writer';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());

const STYLE = { paper: 'grid', pageColor: 'black' };
const WINDOW = { width: 360, height: 300 };
const TABLET = { width: 1024, height: 1366 };
const PEN = { name: 'ink', style: { nib: 'pen', color: 'default', width: 3 } };
const at = (x: number, y: number) => ({ x, y, pressure: 0.5 });
const largestTiles = fc.constantFrom(bitmaps.largestTile, webBitmaps.largestTile);

beforeAll(() => bitmaps.loadFont());

function open(draft = new Draft(), maker = bitmaps) {
  const editor = new Editor(draft, () => 'block');
  const tiles = new TileCache(editor.page, STYLE, maker);
  editor.page.onChange((change) => tiles.change(change));
  return { editor, tiles };
}

function paintAll(tiles, camera, window = WINDOW) {
  while (!tiles.advance({ camera, window, pixelRatio: 2, activity: 'idle' }).done);
}

/** The window's red channel, drawn as the device's view draws it. */
function windowOf({ picture, origin }, camera) {
  const surface = Skia.Surface.Make(WINDOW.width * 2, WINDOW.height * 2);
  const canvas = surface.getCanvas();
  const density = camera.scale * 2;
  canvas.translate(
    Math.round((origin.x - camera.left) * density),
    Math.round((origin.y - camera.top) * density),
  );
  canvas.scale(density, density);
  canvas.drawPicture(picture);
  const red = surface
    .makeImageSnapshot()
    .readPixels()
    .filter((_, index) => index % 4 === 0);
  const at = (x: number, y: number) =>
    red[
      Math.round((y - camera.top) * density) * WINDOW.width * 2 +
        Math.round((x - camera.left) * density)
    ];
  return { red, at };
}

const shown = (tiles, camera) => windowOf(tilesPicture(tiles.levels, camera.top), camera);

function use(editor, tool, points) {
  editor.begin(tool, points[0], 1);
  for (const point of points.slice(1)) editor.extend(point);
  editor.finish();
}

function expectAsIfFresh({ editor, tiles }, camera) {
  const fresh = open(editor.draft).tiles;
  for (const cache of [tiles, fresh]) paintAll(cache, camera);
  const [kept, repainted] = [shown(tiles, camera).red, shown(fresh, camera).red];
  // Edges may be softened a little differently where a repaint cut through them.
  expect(kept.filter((red, index) => Math.abs(red - repainted[index]) > 90)).toHaveLength(0);
  for (const cache of [tiles, fresh]) cache.dispose();
}

test('ink, text and the live stroke are drawn in place, even on sheet 1,000', () => {
  const top = 999 * 792;
  const camera = { left: 20, top, scale: 1.37 };
  const { editor, tiles } = open(draftWithSheets(1000));
  editor.begin(PEN, at(50, top + 30), 1);
  editor.extend(at(250, top + 30));
  expect(windowOf(overlayPicture(editor.overlay(1), 'black'), camera).at(150, top + 30)).toBe(255);
  editor.typeAt(at(48, top + 100));
  editor.changeBlock({ text: 'IIIIIIIIIIIIIIII' });
  editor.commit();
  paintAll(tiles, camera);

  const pixels = shown(tiles, camera);
  for (let x = 51; x < 250; x += 0.3) expect(pixels.at(x, top + 30)).toBe(255);
  expect(pixels.at(151, top + 33)).toBe(0);
  const stems = Array.from({ length: 800 }, (_, step) => 40 + step / 4).filter(
    (x) => pixels.at(x, top + 109) > 150,
  );
  const [[run]] = layOutText(editor.draft.blocks[0]);
  expect(Math.abs((stems[0] + stems.at(-1)) / 2 - (48 + run.width / 2))).toBeLessThan(1);
});

test('tiles kept up to date through edits match tiles painted afresh', () => {
  const point = fc.record({
    x: fc.integer({ min: 30, max: 280 }),
    y: fc.integer({ min: 690, max: 880 }),
    pressure: fc.constant(0.5),
  });
  const tool = fc.constantFrom(
    PEN,
    { name: 'ink', style: { nib: 'marker', color: 'yellow', width: 14 } },
    { name: 'eraser', mode: 'part' },
    { name: 'eraser', mode: 'stroke' },
    { name: 'lasso' },
    'undo',
  );
  const camera = { left: 20, top: 680, scale: 1.37 };
  fc.assert(
    fc.property(
      fc.array(fc.tuple(tool, fc.array(point, { minLength: 2, maxLength: 4 })), {
        minLength: 6,
        maxLength: 12,
      }),
      (uses) => {
        const { editor, tiles } = open(draftWithSheets(2));
        for (const [tool, points] of uses) {
          paintAll(tiles, camera);
          if (tool === 'undo') editor.undo();
          else use(editor, tool, points);
        }
        expectAsIfFresh({ editor, tiles }, camera);
      },
    ),
    { numRuns: 8 },
  );
});

test('inserted space shows in one frame from moved pixels, and is then painted exactly', () => {
  const camera = { left: 20, top: 20, scale: 1.37 };
  const { editor, tiles } = open();
  for (const y of [60, 156]) use(editor, PEN, [at(50, y), at(250, y)]);
  paintAll(tiles, camera);
  editor.begin({ name: 'space' }, at(100, 120), 1);
  for (const distance of [72, 24, -24]) {
    editor.extend(at(100, 120 + distance));
    tiles.advance({ camera, window: WINDOW, pixelRatio: 2, activity: 'writing' });
    const pixels = shown(tiles, camera);
    const inked = [60, 132, 156, 180, 228].filter((y) => pixels.at(240, y) > 200);
    expect(inked).toEqual([60, 156 + distance]);
  }
  editor.finish();
  const fresh = open(editor.draft).tiles;
  for (const cache of [tiles, fresh]) paintAll(cache, camera);
  expect(Buffer.compare(shown(tiles, camera).red, shown(fresh, camera).red)).toBe(0);
});

test('inserted space leaves no trace above its line of the strokes and text that it parts', () => {
  const camera = { left: 20, top: 20, scale: 1.37 };
  const height = fc.integer({ min: 30, max: 235 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.integer({ min: 30, max: 280 }), height, height), { minLength: 3 }),
      // Below the first row of tiles.
      fc.constantFrom(192, 216, 264),
      fc.array(fc.constantFrom(72, 24, 0, -24), { minLength: 1, maxLength: 3 }),
      fc.boolean(),
      (strokes, line, drags, typed) => {
        const { editor, tiles } = open();
        if (typed) type(editor.draft, 'Rivers run to the sea. '.repeat(40), 'essay');
        for (const [x, top, length] of strokes) use(editor, PEN, [at(x, top), at(x, top + length)]);
        editor.begin({ name: 'space' }, at(100, line), 1);
        for (const distance of drags) {
          paintAll(tiles, camera);
          editor.extend(at(100, line + distance));
        }
        editor.finish();
        expectAsIfFresh({ editor, tiles }, camera);
      },
    ),
    { numRuns: 8 },
  );
});

test('a page that is skimmed shows its ink, and is sharpened only once it slows', () => {
  const { editor, tiles } = open(draftWithSheets(9));
  use(editor, PEN, [at(50, 6030), at(250, 6030)]);
  paintAll(tiles, { left: 20, top: 0, scale: 1.37 });
  const look = { camera: { left: 20, top: 6000, scale: 1.37 }, window: WINDOW, pixelRatio: 2 };
  const sharpWhen = (activity) => {
    while (!tiles.advance({ ...look, activity }).done);
    return tiles.advance({ ...look, activity }).sharp;
  };
  expect(sharpWhen('skimming')).toBe(false);
  expect(shown(tiles, look.camera).at(150, 6030)).toBeGreaterThan(200);
  expect(sharpWhen('moving')).toBe(true);
});

test('zooming out shows ink at once, from pixels that were already there', () => {
  const { editor, tiles } = open();
  editor.perform(add({ strokes: denseSheet(0) }));
  paintAll(tiles, { left: 0, top: 0, scale: 4 });
  const { red } = shown(tiles, { left: 0, top: 0, scale: 0.5 });
  const lastRows = red.slice(red.length * 0.9);
  expect(lastRows.filter((value) => value > 120).length).toBeGreaterThan(lastRows.length / 20);
});

test('cached pixels stay under 200 MB through any zooming and scrolling of a long document', () => {
  const looks = fc.record({
    camera: fc.record({
      left: fc.integer({ min: 0, max: 300 }),
      top: fc.integer({ min: 0, max: 70_000 }),
      scale: fc.constantFrom(0.5, 0.8, 1.63, 2.4, 4),
    }),
    activity: fc.constantFrom('idle', 'moving', 'skimming', 'zooming', 'writing'),
  });
  fc.assert(
    fc.property(
      fc.array(looks, { maxLength: 20, size: 'max' }),
      largestTiles,
      (history, largestTile) => {
        let bytes = 0;
        const counting = {
          largestTile,
          create(area) {
            bytes += 4 * area.width * area.height;
            expect(bytes).toBeLessThan(200e6);
            return { area, paint() {}, dispose: () => (bytes -= 4 * area.width * area.height) };
          },
        };
        const { tiles } = open(draftWithSheets(100), counting);
        // Twice, since the second frame paints ahead of what the first covered.
        for (const look of history.flatMap((look) => [look, look]))
          tiles.advance({ ...look, window: TABLET, pixelRatio: 2 });
        tiles.dispose();
        expect(bytes).toBe(0);
      },
    ),
    { numRuns: 30 },
  );
});

test('the fewest tiles and pixels make a window sharp, and after a rest half a screenful needs no more', () => {
  const cameras = fc.record({
    left: fc.double({ min: 0, max: 50, noNaN: true }),
    top: fc.double({ min: 0, max: 70_000, noNaN: true }),
    scale: fc.double({ min: 2, max: 4, noNaN: true }),
  });
  fc.assert(
    fc.property(cameras, fc.constantFrom(-1, 1), largestTiles, (camera, direction, largestTile) => {
      const paint = jest.fn();
      const maker = { largestTile, create: (area) => ({ area, paint, dispose() {} }) };
      const { tiles } = open(draftWithSheets(100), maker);
      const look = { camera, window: { width: 1000, height: 1250 }, pixelRatio: 2 };
      while (!tiles.advance({ ...look, activity: 'writing' }).sharp);
      expect(paint).toHaveBeenCalledTimes(Math.ceil(2000 / largestTile.width) * 6);
      const { width, height } = tiles.levels.at(-1).bitmaps[0].area;
      const needed = Math.min(1000, (612 - camera.left) * camera.scale) * 1250 * 4;
      expect((paint.mock.calls.length * width * height) / needed).toBeLessThan(1.02);

      paintAll(tiles, camera, look.window);
      paint.mockClear();
      const top = Math.max(0, camera.top + (direction * 625) / camera.scale);
      const scrolled = { ...look, camera: { ...camera, top }, activity: 'moving' };
      expect(tiles.advance(scrolled).sharp).toBe(true);
      expect(paint).not.toHaveBeenCalled();
    }),
  );
});
