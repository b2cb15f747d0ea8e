import * as fc from 'fast-check';
import { InkCanvas } from '@/canvas/inkCanvas';
import { boxesOverlap, boxHolds, commonBox, growBox } from '@/geometry/box';
import { sweepTouches } from '@/ink/erase';
import { pathOf } from '@/ink/stroke';
import { FIRST_VIEW } from '@/notebook/document/details';
import { pageBox } from '@/notebook/paper';
import { caretBox } from '@/notebook/text/caret';
import {
  resetActiveTools,
  switchKeyboard,
  activeTool,
  useActiveTools,
  useToolChoices,
} from '@/store/tools';
import { toScreen, visibleBox } from '@/viewport/camera/camera';
import { draftWithSheets } from '../support/writer';

const at = (x: number, y: number) => ({ x, y });

beforeEach(() => {
  jest.useFakeTimers();
  resetActiveTools();
});

/** A canvas at actual size, scrolled to its top left corner. */
function openCanvas(window: { width: number; height: number }, sheetCount = 1) {
  const draft = draftWithSheets(sheetCount);
  const canvas = new InkCanvas(draft, FIRST_VIEW, {
    newBlockId: () => 'block',
    tool: activeTool,
    ruler: () => null,
    stylusSeen() {},
    drawing() {},
    strokeDrawn() {},
    sheetAdded() {},
  });
  const { editor, viewport } = canvas;
  const camera = () => {
    jest.advanceTimersByTime(1000);
    return viewport.state.get().camera;
  };
  const scroll = (screenX: number, screenY: number) => {
    viewport.send({ type: 'scrollBy', by: { screenX, screenY } });
    camera();
  };
  viewport.send({ type: 'setLayout', change: { window } });
  viewport.send({ type: 'showView', mode: 'actual' });
  scroll(-9999, -9999);
  const send = (phase, spot) =>
    canvas.route({
      id: 1,
      kind: 'pen',
      phase,
      pressure: 0.5,
      time: Date.now(),
      ...spot,
      inWindow: spot,
    });
  const use = (tool, ...points) => {
    useActiveTools.setState({ tool });
    const spots = points.map((point) => toScreen(camera(), point));
    spots.forEach((spot, index) => send(index ? 'move' : 'down', spot));
    send('up', spots.at(-1));
  };
  const view = () => visibleBox(camera(), window);
  const strokes = () => draft.marksIn(pageBox(9)).strokes;
  return { canvas, editor, draft, scroll, send, use, view, strokes };
}

const TALL = { width: 900, height: 2000 };
const NARROW = { width: 300, height: 400 };

test('writing below the last sheet adds the sheets that it needs', () => {
  const { draft, use, strokes } = openCanvas(TALL);
  use('pen', at(100, 1700), at(300, 1700));
  expect([strokes().length, draft.sheetCount]).toEqual([1, 3]);
});

test('typing below the last sheet has its paper from the first letter', () => {
  const { canvas, editor, draft, use } = openCanvas(TALL);
  canvas.setKeyboardMode(true);
  use('pen', at(100, 1700));
  editor.changeBlock({ text: 'A' });
  expect([draft.blocks.length, draft.sheetCount]).toEqual([1, 3]);
});

test('the pen keeps all that it draws on the paper in view, and nothing else', () => {
  const point = fc.record({
    x: fc.integer({ min: -200, max: 800 }),
    y: fc.integer({ min: -200, max: 800 }),
  });
  const path = fc.array(point, { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom(TALL, NARROW), path, (window, points) => {
      const { use, view, strokes } = openCanvas(window);
      const paper = commonBox(view(), pageBox(9));
      use('pen', ...points);
      const inked = (spot) => strokes().some((stroke) => sweepTouches(stroke, [spot, spot], 0.5));
      const kept = strokes().flatMap(pathOf);
      expect(kept.filter((spot) => !boxHolds(growBox(paper, 0.5), spot))).toEqual([]);
      expect(points.filter((spot) => boxHolds(paper, spot) && !inked(spot))).toEqual([]);
    }),
    { seed: 13 },
  );
});

describe('a tool that runs on past the window', () => {
  function inkOnBothSides() {
    const opened = openCanvas(NARROW);
    const edge = opened.view().right;
    opened.use('pen', at(200, 100), at(200, 140));
    opened.scroll(200, 0);
    for (const x of [edge + 3, 400]) opened.use('pen', at(x, 100), at(x, 140));
    opened.scroll(-200, 0);
    const [seen, ...hidden] = opened.strokes();
    return { ...opened, seen, hidden };
  }

  test.each(['stroke', 'part'])('erases only what shows, by %s', (eraser) => {
    const { use, strokes, seen, hidden } = inkOnBothSides();
    useToolChoices.setState({ eraser });
    use('eraser', at(150, 120), at(450, 120), at(350, 110));
    expect(strokes()).toEqual(expect.arrayContaining(hidden));
    expect(strokes()).not.toContain(seen);
  });

  test('selects only what shows, and drags it no further than the edge', () => {
    const { editor, use, view, seen } = inkOnBothSides();
    use('lasso', at(150, 80), at(450, 80), at(450, 160), at(150, 160));
    expect(editor.status.getState().selection.strokes).toEqual([seen]);
    use('lasso', at(195, 120), at(550, 120));
    const [moved] = editor.status.getState().selection.strokes;
    expect(moved.x).toBeGreaterThan(250);
    expect(boxesOverlap(moved.bounds, view())).toBe(true);
  });
});

test('a selection that is held at the window’s edge scrolls the page, and goes along', () => {
  const { editor, send, use, view } = openCanvas(NARROW, 3);
  use('pen', at(100, 100), at(150, 100));
  use('lasso', at(50, 50), at(200, 50), at(200, 150), at(50, 150));
  send('down', { screenX: 130, screenY: 100 - view().top });
  send('move', { screenX: 130, screenY: NARROW.height - 2 });
  jest.advanceTimersByTime(1200);
  send('up', { screenX: 130, screenY: NARROW.height - 2 });
  const [moved] = editor.status.getState().selection.strokes;
  expect([moved.y > 1000, boxesOverlap(moved.bounds, view())]).toEqual([true, true]);
});

describe('the page goes to', () => {
  test('a selection that is deleted out of view', () => {
    const { editor, draft, use, scroll, view } = openCanvas(NARROW, 3);
    use('pen', at(100, 100), at(150, 100));
    use('lasso', at(50, 50), at(200, 50), at(200, 150), at(50, 150));
    scroll(0, 900);
    editor.deleteSelection();
    expect([draft.strokesOn(0), boxHolds(view(), at(125, 100))]).toEqual([[], true]);
  });

  test.each(['deleteBlock', 'dropBlock'])('a block out of view, on %s', (action) => {
    const { editor, scroll, view } = openCanvas(NARROW, 3);
    editor.typeAt(at(100, 100));
    editor.changeBlock({ text: 'Words' });
    scroll(300, 0);
    editor[action]();
    expect(boxHolds(view(), at(100, 100))).toBe(true);
  });

  test('an undone stroke of which only a sliver shows', () => {
    const { editor, use, scroll, view } = openCanvas(NARROW, 3);
    use('pen', at(100, 100), at(100, 200));
    scroll(0, 198 - view().top);
    editor.undo();
    expect(boxHolds(view(), at(100, 100))).toBe(true);
  });

  test('the very row that undo and redo change in a long block', () => {
    const { editor, draft, scroll, view } = openCanvas(NARROW);
    const text = 'Line\n'.repeat(90);
    editor.typeAt(at(100, 100));
    editor.changeBlock({ text });
    editor.changeBlock({ text: `${text.slice(0, 300)}x${text.slice(300)}` });
    editor.commit();
    for (const action of ['undo', 'redo']) {
      scroll(0, -9999);
      editor[action]();
      expect(boxesOverlap(caretBox(draft.blocks[0], 300), view())).toBe(true);
    }
  });
});

test.each([
  ['eraser', 'pen'],
  ['lasso', 'pen'],
  ['marker', 'marker'],
])('after the %s, the keyboard leaves the %s in hand', (tool, nib) => {
  useActiveTools.setState({ tool });
  switchKeyboard(true);
  expect([useActiveTools.getState().tool, activeTool().style.nib]).toEqual([nib, nib]);
});
