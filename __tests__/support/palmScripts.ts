import { line, type Spot } from '../../e2e/support/hands';
import { at, landmark, slide, stopAndLift, twoFingers } from './gestureScripts';

const [HEEL, SIDE] = [5, 6];
const sized = (size: number) => (spot: Spot) => ({ ...spot, size });
export const [palm, fingertip] = [sized(90), sized(30)];
const fingerLine = (from: Spot, to: Spot) => line(from, to).map(fingertip);

async function brush(hands, path: Spot[]) {
  await hands.fingers.down(HEEL, palm(path[0]));
  await slide(hands, HEEL, path.slice(1).map(palm));
  await hands.fingers.up(HEEL);
}

/** As `gestureScripts`, on glass that tells a contact's size, and long after the pen. */
export const palmScripts = {
  async 'a scroll beside a resting palm keeps its zoom, and the pen lands on what it showed'(
    hands,
    page,
    expect,
  ) {
    await landmark(hands, at(500, 1300));
    await hands.fingers.down(HEEL, palm(at(700, 900)));
    await hands.fingers.down(0, fingertip(at(200, 800)));
    await slide(hands, 0, fingerLine(at(200, 800), at(200, 550)));
    await stopAndLift(hands, 0);
    expect(await page.inkAt(at(500, 1050))).toBe(true);
    await hands.pen.draw(line(at(400, 700), at(500, 700)));
    await hands.fingers.up(HEEL);
    expect(await page.percent()).toBe(163);
    for (const spot of [at(500, 1050), at(450, 700)]) expect(await page.inkAt(spot)).toBe(true);
  },

  async 'a pinch stands when the pen lands beside a thumb that was left down'(hands, page, expect) {
    await landmark(hands, at(500, 600));
    await hands.fingers.down(0, fingertip(at(400, 600)));
    await hands.fingers.down(1, fingertip(at(600, 600)));
    await slide(hands, 1, fingerLine(at(600, 600), at(800, 600)));
    await stopAndLift(hands, 1);
    await page.framesPass();
    await hands.pen.draw([at(500, 900)]);
    await slide(hands, 0, fingerLine(at(400, 600), at(400, 580)));
    await hands.fingers.up(0);
    expect(await page.percent()).toBe(327);
    for (const spot of [at(600, 600), at(500, 900)]) expect(await page.inkAt(spot)).toBe(true);
  },

  async 'a palm leaves no mark, before the first pen stroke or with finger drawing on'(
    hands,
    page,
    expect,
  ) {
    await brush(hands, line(at(600, 900), at(750, 900)));
    expect(await page.fingerDraw()).toBe(false);
    await page.toggleFingerDraw();
    await brush(hands, [at(600, 900)]);
    await hands.fingers.sweep(
      line(at(600, 900), at(630, 900)).map((spot, step) => ({ ...spot, size: 30 + 6 * step })),
    );
    expect(await page.undoSteps()).toBe(0);
  },

  async 'a palm that bounces, brushes, flattens or lands in two parts moves nothing'(
    hands,
    page,
    expect,
  ) {
    await landmark(hands, at(500, 1300));
    await brush(hands, [at(300, 500)]);
    await brush(hands, [at(302, 500)]);
    await brush(hands, line(at(300, 500), at(300, 460), 4));
    await hands.fingers.sweep([...fingerLine(at(300, 500), at(300, 440)), palm(at(300, 439))]);
    await hands.fingers.down(HEEL, palm(at(300, 500)));
    await hands.fingers.down(SIDE, fingertip(at(360, 560)));
    await slide(hands, SIDE, fingerLine(at(360, 560), at(380, 580)));
    await stopAndLift(hands, HEEL, SIDE);
    expect(await page.percent()).toBe(163);
    expect(await page.inkAt(at(500, 1300))).toBe(true);
  },

  async 'a pinch beside a resting palm is as large as the fingers make it'(hands, page, expect) {
    await landmark(hands, at(300, 600));
    await hands.fingers.down(HEEL, palm(at(700, 900)));
    await twoFingers(
      hands,
      fingerLine(at(250, 600), at(200, 600)),
      fingerLine(at(350, 600), at(400, 600)),
    );
    expect(await page.percent()).toBe(327);
    expect(await page.inkAt(at(300, 600))).toBe(true);
  },

  async 'a finger writes with the side of the hand down, whether or not its size is told'(
    hands,
    page,
    expect,
  ) {
    await page.toggleFingerDraw();
    for (const [row, side, tip] of [
      [400, (spot) => spot, (spot) => spot],
      [700, palm, fingertip],
    ]) {
      await hands.fingers.down(SIDE, side(at(600, row + 200)));
      await hands.wait(600);
      await hands.fingers.sweep(line(at(400, row), at(440, row)).map(tip));
      await hands.fingers.sweep([tip(at(460, row))]);
      await hands.fingers.up(SIDE);
      for (const x of [420, 460]) expect(await page.inkAt(at(x, row))).toBe(true);
    }
    expect(await page.undoSteps()).toBe(4);
  },

  async 'two fingers that drift apart as they scroll keep the zoom'(hands, page, expect) {
    await landmark(hands, at(500, 1300));
    await twoFingers(hands, line(at(300, 800), at(295, 500)), line(at(360, 800), at(365, 500)));
    expect(await page.percent()).toBe(163);
    expect(await page.inkAt(at(500, 1000))).toBe(true);
  },

  async 'with no size, a left hand is known by where it rested, however long the pause'(
    hands,
    page,
    expect,
  ) {
    await hands.pen.down(at(600, 400));
    await hands.fingers.down(HEEL, at(400, 600));
    await hands.pen.up(at(600, 400));
    await hands.fingers.up(HEEL);
    await hands.wait(10_000);
    await hands.fingers.sweep([at(330, 500)]);
    await hands.fingers.sweep([at(330, 500)]);
    await hands.fingers.sweep(line(at(300, 800), at(300, 720)));
    expect(await page.percent()).toBe(163);
    expect(await page.inkAt(at(600, 400))).toBe(true);
  },
};
