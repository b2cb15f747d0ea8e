import type { Page } from '@playwright/test';

export type Spot = { x: number; y: number; pressure?: number; size?: number };
type PenEventType = 'mousePressed' | 'mouseMoved' | 'mouseReleased';
type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

export const at = (x: number, y: number): Spot => ({ x, y });

export function line(from: Spot, to: Spot, steps = 12): Spot[] {
  return Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));
}

/**
 * A real pen and real fingers, through the browser's own input pipeline. With `ownClock`, events
 * are stamped `eventMs` apart and `wait` only moves that clock, however busy the machine is.
 * Chromium's own scrolling cannot use it: touches stamped seconds ahead throw a scroller to its top.
 */
export async function handsOn(page: Page, { ownClock = false, eventMs = 16 } = {}) {
  const session = await page.context().newCDPSession(page);
  let clock = Date.now();
  const wait = async (ms: number) => void (clock += ms);
  const stamp = () => (ownClock ? { timestamp: (clock += eventMs) / 1000 } : {});
  const penEvent = (type: PenEventType, { x, y, pressure = 0.5 }: Spot, touching: boolean) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      pointerType: 'pen',
      button: touching || type === 'mouseReleased' ? 'left' : 'none',
      buttons: touching ? 1 : 0,
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: touching ? pressure : 0,
      ...stamp(),
    });
  const pen = {
    hover: (spot: Spot) => penEvent('mouseMoved', spot, false),
    down: (spot: Spot) => penEvent('mousePressed', spot, true),
    move: (spot: Spot) => penEvent('mouseMoved', spot, true),
    up: (spot: Spot) => penEvent('mouseReleased', spot, false),
    async draw(path: Spot[]) {
      await pen.down(path[0]!);
      for (const spot of path.slice(1)) await pen.move(spot);
      await pen.up(path.at(-1)!);
    },
  };

  const touching = new Map<number, Spot>();
  const touchEvent = (type: TouchEventType, ids = [...touching.keys()]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: ids.map((id) => {
        const { x, y, size } = touching.get(id)!;
        return { id, x, y, ...(size && { radiusX: size / 2, radiusY: size / 2 }) };
      }),
      ...stamp(),
    });
  const fingers = {
    async down(id: number, spot: Spot) {
      touching.set(id, spot);
      await touchEvent('touchStart');
    },
    /** Moves several fingers in one event; `spots` is keyed by finger id. */
    async move(spots: Record<number, Spot>) {
      for (const [id, spot] of Object.entries(spots)) touching.set(Number(id), spot);
      await touchEvent('touchMove');
    },
    async up(id: number) {
      await touchEvent('touchEnd', [id]);
      touching.delete(id);
    },
    async cancel() {
      touching.clear();
      await touchEvent('touchCancel');
    },
    /** One finger along each path, all of the same length. */
    async sweep(...paths: Spot[][]) {
      for (const [id, path] of paths.entries()) await fingers.down(id, path[0]!);
      for (let step = 1; step < paths[0]!.length; step++)
        await fingers.move(paths.map((path) => path[step]!));
      for (const id of paths.keys()) await fingers.up(id);
    },
  };
  return { pen, fingers, wait, session };
}
