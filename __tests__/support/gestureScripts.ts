import { line, type Spot } from '../../e2e/support/hands';

/**
 * Scripts for hands, played both in a browser and through the native adapter. Each starts on a
 * blank black document in a 1024 × 1366 window. `page` answers once the camera is at rest.
 */
export const at = (x: number, y: number): Spot => ({ x, y });
const PEN_GONE = 2000;

/** A dot to follow the page by. */
export async function landmark({ pen, wait }, spot: Spot) {
  await pen.draw([spot]);
  await wait(PEN_GONE);
}

export async function slide({ fingers }, id: number, path: Spot[]) {
  for (const spot of path) await fingers.move({ [id]: spot });
}

/** Lifts after a pause, so that nothing glides. */
export async function stopAndLift({ fingers, wait }, ...ids: number[]) {
  await wait(300);
  for (const id of ids) await fingers.up(id);
}

export async function twoFingers(hands, first: Spot[], second: Spot[]) {
  await hands.fingers.down(0, first[0]);
  await hands.fingers.down(1, second[0]);
  for (let step = 1; step < first.length; step++)
    await hands.fingers.move({ 0: first[step], 1: second[step] });
  await stopAndLift(hands, 0, 1);
}

const spreadTo = (hands, half: number) =>
  twoFingers(
    hands,
    line(at(400, 600), at(500 - half, 600)),
    line(at(600, 600), at(500 + half, 600)),
  );

export const gestureScripts = {
  async 'a pinch keeps the point between the fingers under them, while panning too'(
    hands,
    page,
    expect,
  ) {
    await landmark(hands, at(500, 600));
    await twoFingers(hands, line(at(400, 600), at(250, 450)), line(at(600, 600), at(630, 450)));
    expect(await page.percent()).toBe(Math.round((1000 / 612) * 190));
    expect(await page.inkAt(at(440, 450))).toBe(true);
    expect(await page.undoSteps()).toBe(1);
  },

  async 'a pinch springs back to 400% and to 50%'(hands, page, expect) {
    await spreadTo(hands, 450);
    expect(await page.percent()).toBe(400);
    await twoFingers(hands, line(at(50, 600), at(480, 600)), line(at(950, 600), at(520, 600)));
    expect(await page.percent()).toBe(50);
  },

  async 'a pinch that ends near Actual size or Fit settles on it'(hands, page, expect) {
    await spreadTo(hands, 63);
    expect(await page.percent()).toBe(100);
    await spreadTo(hands, 160);
    expect(await page.percent()).toBe(163);
  },

  async 'lifting and adding a finger causes no jump'(hands, page, expect) {
    await landmark(hands, at(500, 600));
    await hands.fingers.down(0, at(400, 600));
    await hands.fingers.down(1, at(600, 600));
    await hands.fingers.move({ 0: at(300, 600), 1: at(700, 600) });
    await hands.fingers.up(1);
    await slide(hands, 0, line(at(300, 600), at(300, 500)));
    await hands.fingers.down(1, at(900, 900));
    await stopAndLift(hands, 0, 1);
    expect(await page.inkAt(at(500, 500))).toBe(true);
  },

  async 'with finger drawing off, one finger scrolls and draws nothing'(hands, page, expect) {
    await landmark(hands, at(500, 600));
    await hands.fingers.down(0, at(300, 800));
    await slide(hands, 0, line(at(300, 800), at(300, 740)));
    await stopAndLift(hands, 0);
    expect(await page.inkAt(at(500, 540))).toBe(true);
    expect(await page.undoSteps()).toBe(1);
  },

  async 'a double tap goes to a close view of that spot, and back to Fit'(hands, page, expect) {
    await landmark(hands, at(300, 500));
    const doubleTap = async () => {
      await hands.fingers.sweep([at(300, 500)]);
      await hands.fingers.sweep([at(300, 500)]);
      await hands.wait(1000);
    };
    await doubleTap();
    expect(await page.percent()).toBe(327);
    expect(await page.inkAt(at(300, 500))).toBe(true);
    await doubleTap();
    expect(await page.percent()).toBe(163);
  },

  async 'the first finger stroke turns finger drawing on, and a stylus turns it off'(
    hands,
    page,
    expect,
  ) {
    await hands.fingers.sweep(line(at(200, 400), at(400, 400)));
    expect(await page.inkAt(at(202, 400))).toBe(true);
    expect(await page.fingerDraw()).toBe(true);
    await landmark(hands, at(500, 600));
    expect(await page.fingerDraw()).toBe(false);
    expect(await page.undoSteps()).toBe(2);
  },

  async 'a choice made with the switch outlasts a stylus'(hands, page, expect) {
    await page.toggleFingerDraw();
    await landmark(hands, at(500, 600));
    await hands.fingers.sweep([at(200, 400)]);
    expect(await page.fingerDraw()).toBe(true);
    expect(await page.inkAt(at(200, 400))).toBe(true);
  },

  async 'a second finger that lands late leaves no ink, and takes no finished stroke'(
    hands,
    page,
    expect,
  ) {
    await page.toggleFingerDraw();
    await hands.fingers.sweep(line(at(200, 300), at(400, 300)));
    await hands.fingers.down(0, at(400, 600));
    await slide(hands, 0, line(at(400, 600), at(400, 660)));
    await hands.wait(500);
    await hands.fingers.down(1, at(600, 660));
    await stopAndLift(hands, 0, 1);
    expect(await page.inkAt(at(400, 630))).toBe(false);
    expect(await page.inkAt(at(300, 300))).toBe(true);
    expect(await page.undoSteps()).toBe(1);
  },

  async 'a long finger line goes on through another touch, on a page that holds still'(
    hands,
    page,
    expect,
  ) {
    await hands.fingers.down(0, at(200, 400));
    await slide(hands, 0, line(at(200, 400), at(500, 400)));
    await hands.fingers.down(1, at(600, 900));
    await slide(hands, 0, line(at(500, 400), at(800, 400)));
    await stopAndLift(hands, 0, 1);
    for (const x of [210, 490, 790]) expect(await page.inkAt(at(x, 400))).toBe(true);
    expect(await page.percent()).toBe(163);
    expect(await page.undoSteps()).toBe(1);
  },

  async 'a long finger line is kept when the pen or the system cuts it short'(hands, page, expect) {
    await page.toggleFingerDraw();
    await hands.fingers.down(0, at(200, 300));
    await slide(hands, 0, line(at(200, 300), at(600, 300)));
    await hands.fingers.cancel();
    await hands.fingers.down(0, at(200, 400));
    await slide(hands, 0, line(at(200, 400), at(600, 400)));
    await hands.pen.draw([at(300, 800)]);
    await hands.fingers.up(0);
    for (const y of [300, 400, 800]) expect(await page.inkAt(at(300, y))).toBe(true);
    expect(await page.undoSteps()).toBe(3);
  },

  async 'a palm neither moves the page nor bends the stroke while the pen is down'(
    hands,
    page,
    expect,
  ) {
    await landmark(hands, at(500, 300));
    await hands.pen.down(at(200, 500));
    await hands.fingers.down(0, at(600, 900));
    for (const [step, spot] of line(at(200, 500), at(440, 500)).entries()) {
      await hands.pen.move(spot);
      await hands.fingers.move({ 0: at(600, 900 - 10 * step) });
    }
    await hands.pen.up(at(440, 500));
    await hands.wait(PEN_GONE);
    await slide(hands, 0, line(at(600, 780), at(600, 600)));
    await hands.fingers.up(0);
    for (const spot of [at(500, 300), at(210, 500), at(330, 500), at(430, 500)])
      expect(await page.inkAt(spot)).toBe(true);
    expect(await page.undoSteps()).toBe(2);
  },

  async 'a palm that lands before the pen, and drifts, leaves the page where it was'(
    hands,
    page,
    expect,
  ) {
    await landmark(hands, at(500, 300));
    await hands.fingers.down(0, at(600, 900));
    await slide(hands, 0, line(at(600, 900), at(600, 870)));
    await hands.pen.draw(line(at(200, 500), at(440, 500)));
    await hands.fingers.up(0);
    expect(await page.inkAt(at(500, 300))).toBe(true);
    expect(await page.inkAt(at(330, 500))).toBe(true);
  },

  async 'the pen takes back the ink of a palm that landed first'(hands, page, expect) {
    await page.toggleFingerDraw();
    await hands.fingers.down(0, at(600, 900));
    await slide(hands, 0, line(at(600, 900), at(600, 860)));
    await hands.pen.draw(line(at(200, 500), at(440, 500)));
    await hands.fingers.up(0);
    expect(await page.inkAt(at(600, 880))).toBe(false);
    expect(await page.undoSteps()).toBe(1);
  },

  async 'a palm does nothing while the pen hovers or has just lifted'(hands, page, expect) {
    await page.toggleFingerDraw();
    await hands.pen.draw([at(500, 300)]);
    await hands.fingers.sweep(line(at(600, 900), at(600, 800)));
    await hands.wait(PEN_GONE);
    await page.toggleFingerDraw();
    await hands.pen.hover(at(400, 400));
    await hands.fingers.sweep(line(at(600, 900), at(600, 800)));
    expect(await page.inkAt(at(500, 300))).toBe(true);
    expect(await page.undoSteps()).toBe(1);
  },

  async 'a palm that settles as two contacts neither zooms nor scrolls'(hands, page, expect) {
    await hands.pen.draw([at(500, 400)]);
    await twoFingers(hands, line(at(700, 700), at(692, 684)), line(at(740, 760), at(748, 752)));
    expect(await page.percent()).toBe(163);
    expect(await page.inkAt(at(500, 400))).toBe(true);
  },

  async 'a pinch straight after a stroke works, and the pen is then accurate'(hands, page, expect) {
    await hands.pen.draw([at(500, 600)]);
    await spreadTo(hands, 200);
    expect(await page.percent()).toBe(327);
    expect(await page.inkAt(at(500, 600))).toBe(true);
    await hands.pen.draw([at(700, 800)]);
    expect(await page.inkAt(at(700, 800))).toBe(true);
    expect(await page.inkAt(at(707, 800))).toBe(false);
  },

  async 'a cancelled touch leaves no ink and nothing stuck'(hands, page, expect) {
    await page.toggleFingerDraw();
    await hands.fingers.down(0, at(300, 400));
    await slide(hands, 0, line(at(300, 400), at(400, 400)));
    await hands.fingers.cancel();
    await hands.fingers.sweep(line(at(300, 700), at(400, 700)));
    expect(await page.inkAt(at(350, 400))).toBe(false);
    expect(await page.inkAt(at(350, 700))).toBe(true);
    expect(await page.undoSteps()).toBe(1);
  },
};
