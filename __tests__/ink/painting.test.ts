/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { Skia } from '@shopify/react-native-skia';
import { bitmaps } from '@/canvas/bitmaps';
import { overlayPicture, tilesPicture } from '@/canvas/skia/skiaPictures';
import { TileCache } from '@/canvas/tiles/tileCache';
import { INK_COLORS } from '@/ink/stroke';
import { Draft } from '@/notebook/document/draft';
import { Editor } from '@/notebook/editor/editor';
import { paintMarks } from '@/notebook/paintPage';
import { sheetBox } from '@/notebook/paper';
import { denseSheet } from '../support/handwriting';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());

const SIZE = 300;
const at = (x: number, y: number) => ({ x, y, pressure: 0.5 });
const pen = (color = 'default') => ({ name: 'ink', style: { nib: 'pen', color, width: 3 } });
const marker = (color = 'yellow') => ({ name: 'ink', style: { nib: 'marker', color, width: 14 } });
const ERASER = { name: 'eraser', mode: 'part' };
/** Back and forth, slowly working down. */
const shading = (count: number, height: number) =>
  Array.from({ length: count }, (_, step) =>
    at(150 + 100 * Math.sin(step / 12), 60 + (height * step) / count),
  );

function contrast(...colors: number[][]) {
  const [dark, light] = colors
    .map((color) => color.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)
    .sort((a, b) => a - b);
  return light / dark;
}

/** An editor, and the pixels that a device's view would show of it. */
function open(pageColor = 'black') {
  const editor = new Editor(new Draft(), () => 'block');
  const tiles = new TileCache(editor.page, { paper: 'plain', pageColor }, bitmaps);
  editor.page.onChange((change) => tiles.change(change));
  const look = {
    camera: { left: 0, top: 0, scale: 1 },
    window: { width: SIZE, height: SIZE },
    pixelRatio: 1,
    activity: 'writing',
  };
  function frame() {
    const overlay = editor.overlay(1);
    tiles.showTrail(overlay?.trail ?? []);
    while (!tiles.advance(look).sharp);
    return [
      tilesPicture(tiles.levels, 0),
      ...(overlay ? [overlayPicture(overlay, pageColor)] : []),
    ];
  }
  return {
    editor,
    frame,
    drag(tool, [first, ...rest]) {
      editor.begin(tool, first, 1);
      for (const point of rest) editor.extend(point);
    },
    screen() {
      const surface = Skia.Surface.Make(SIZE, SIZE);
      const canvas = surface.getCanvas();
      for (const { picture, origin } of frame()) {
        canvas.save();
        canvas.translate(origin.x, origin.y);
        canvas.drawPicture(picture);
        canvas.restore();
      }
      const pixels = surface.makeImageSnapshot().readPixels();
      const colorAt = (x, y) => [...pixels.subarray(4 * (y * SIZE + x), 4 * (y * SIZE + x) + 3)];
      return { pixels, colorAt };
    },
  };
}

const differing = (a, b) =>
  a.pixels.filter((value, index) => Math.abs(value - b.pixels[index]) > 90).length;

/** The characters of path text that reach Skia during some work. */
function tracedBy(work: () => void): number {
  const parse = jest.spyOn(Skia.Path, 'MakeFromSVGString');
  work();
  const traced = parse.mock.calls.join('').length;
  parse.mockRestore();
  return traced;
}

beforeAll(() => bitmaps.loadFont());

describe.each(['black', 'white'])('on a %s page', (pageColor) => {
  test.each(INK_COLORS)(
    'the %s marker goes under writing, in hand and pass after pass',
    (color) => {
      const { editor, drag, screen } = open(pageColor);
      editor.typeAt(at(36, 100));
      editor.changeBlock({ text: '■' });
      INK_COLORS.forEach((ink, index) =>
        drag(pen(ink), [at(100 + 20 * index, 60), at(100 + 20 * index, 160)]),
      );
      editor.commit();
      const spots = [41, ...INK_COLORS.map((_, index) => 100 + 20 * index)];
      const writing = ({ colorAt }) => spots.map((x) => colorAt(x, 109));
      const contrasts = (seen) => writing(seen).map((ink) => contrast(ink, seen.colorAt(70, 109)));
      const bare = screen();
      const passes = [1, 2, 3].map(() => {
        drag(
          marker(color),
          Array.from({ length: 120 }, (_, step) => at(20 + 2 * step, 109)),
        );
        const inHand = screen();
        editor.finish();
        return { inHand, lifted: screen() };
      });
      const once = passes[0].lifted;
      expect(once.colorAt(70, 109)).not.toEqual(bare.colorAt(70, 109));
      expect(Math.min(...contrasts(once).slice(0, 2))).toBeGreaterThan(4.5);
      for (const { inHand, lifted } of passes) {
        expect([writing(lifted), contrasts(lifted)]).toEqual([writing(bare), contrasts(once)]);
        expect([70, 240].map((x) => inHand.colorAt(x, 109))).toEqual(
          Array(2).fill(once.colorAt(70, 109)),
        );
        expect(contrasts(inHand).filter((ratio, index) => ratio < contrasts(once)[index])).toEqual(
          [],
        );
      }
    },
  );

  test('a scribbled highlight is one color before and after it is trimmed', () => {
    const { editor, drag, screen } = open(pageColor);
    const colorsDown = ({ colorAt }) =>
      new Set(Array.from({ length: 30 }, (_, row) => String(colorAt(120, 65 + row))));
    drag(marker(), shading(600, 40));
    editor.finish();
    const before = colorsDown(screen());
    drag(ERASER, [at(245, 40), at(245, 120)]);
    editor.finish();
    expect(editor.draft.strokesOn(0).length).toBeGreaterThan(5);
    expect([before.size, colorsDown(screen())]).toEqual([1, before]);
  });
});

describe.each([pen(), marker()])('a long stroke of the $style.nib', (tool) => {
  test('costs no more to show late than early', () => {
    const { editor, drag, frame } = open();
    const [first, ...path] = shading(4000, 200);
    drag(tool, [first]);
    const costOf = (points) =>
      tracedBy(() =>
        points.forEach((point, index) => {
          editor.extend(point);
          if (index % 16 === 0) frame();
        }),
      );
    const [early, , late] = [path.slice(0, 500), path.slice(500, -500), path.slice(-500)].map(
      costOf,
    );
    expect(late).toBeGreaterThan(0);
    expect(late).toBeLessThan(1.5 * early);
  });

  test('looks in hand as it does once lifted, and leaves nothing when dropped', () => {
    const { editor, drag, screen } = open();
    const blank = screen();
    drag(tool, shading(500, 200));
    const inHand = screen();
    editor.abandon();
    expect(differing(screen(), blank)).toBe(0);
    drag(tool, shading(500, 200));
    screen();
    editor.finish();
    expect(differing(inHand, blank)).toBeGreaterThan(5000);
    expect(differing(screen(), inHand)).toBe(0);
    editor.undo();
    expect(differing(screen(), blank)).toBe(0);
  });
});

test('the part eraser redraws only the shading around it', () => {
  const { editor, drag, frame } = open();
  drag(pen(), shading(4000, 200));
  const whole = tracedBy(() => {
    editor.finish();
    frame();
  });
  const around = tracedBy(() => {
    drag(ERASER, [at(150, 150)]);
    frame();
  });
  expect(around).toBeGreaterThan(0);
  expect(around).toBeLessThan(whole / 5);
});

test('space that is shown in hand is kept without painting it again', () => {
  const { editor, drag, screen } = open();
  drag(pen(), shading(200, 40));
  editor.finish();
  const before = screen();
  drag({ name: 'space' }, [at(20, 24), at(20, 96)]);
  const repaint = jest.fn();
  editor.page.onChange(repaint);
  editor.finish();
  expect(repaint).not.toHaveBeenCalled();
  const kept = screen();
  expect(differing(kept, before)).toBeGreaterThan(1000);
  editor.undo();
  expect(differing(screen(), before)).toBe(0);
  editor.redo();
  expect(differing(screen(), kept)).toBe(0);
});

test('a stroke crosses into Skia as one path', () => {
  const [parse, build] = [
    jest.spyOn(Skia.Path, 'MakeFromSVGString'),
    jest.spyOn(Skia.PathBuilder, 'Make'),
  ];
  const bitmap = bitmaps.create(
    { origin: at(0, 0), density: 0.5, width: 306, height: 396 },
    'opaque',
  );
  bitmap.paint(sheetBox(0), (painter) =>
    paintMarks(painter, sheetBox(0), { strokes: denseSheet(0), blocks: [] }, 'black'),
  );
  expect([parse.mock.calls.length, build.mock.calls.length]).toEqual([600, 0]);
});
