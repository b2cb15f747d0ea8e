import type { Spot } from '../../../e2e/support/hands';
import { FRAME, glide, report, seededChance, touch, toward, type Report } from './movements';

const [HEEL, KNUCKLE, THUMB, INDEX] = [0, 1, 2, 3];

/** What a step is meant to do. Anything left out is meant not to happen. */
type Intent = { strokes?: number; scroll?: number; zoom?: number | 'toggles' };

export interface Step extends Intent {
  name: string;
  reports: Report[];
  /** What the pen has shown before this step. The hand is seen when it rests through a stroke. */
  evidence: 'no pen yet' | 'pen seen' | 'hand seen';
}

/** One seeded spell of writing in a 1024 × 1366 window. docs/input.md lists the ranges. */
export function spellOfWriting(seed: number) {
  const { between, odds, oneOf } = seededChance(seed);
  const leftHanded = odds(0.5);
  const fingerDraw = oneOf('untouched', 'on', 'off');
  const penHovers = odds(0.5);
  const bearing = leftHanded ? between(100, 160) : between(20, 80);
  const reach = between(170, 330);
  const fingertip = () => between(24, 62);

  const steps: Step[] = [];
  const resting = new Map<number, Spot>();
  let tip: Spot = { x: between(400, 600), y: between(350, 650) };
  let evidence: Step['evidence'] = 'no pen yet';

  function step(name: string, reports: Report[], intent: Intent = {}) {
    const pause = oneOf(between(50, 500), between(500, 2000), between(2000, 10_000));
    const creep = [...resting].flatMap(([who, spot]) =>
      glide(who, toward(spot, between(0, 360), between(0, 3)), spot, 0, pause, pause / 2),
    );
    const later = reports.map((each) => ({ ...each, time: pause + FRAME + each.time }));
    const all = [...creep, ...later].sort((a, b) => a.time - b.time);
    for (const { who, phase, spot } of all) {
      if (phase === 'up') resting.delete(who);
      else if (who !== 'pen') resting.set(who, spot);
    }
    steps.push({ name, reports: all, evidence, ...intent });
  }

  const hover = (from: Spot, to: Spot, start: number, ms: number) =>
    penHovers
      ? glide('pen', from, to, start, ms, 2 * FRAME).map((each) => ({ ...each, phase: 'hover' }))
      : [];

  /** Flesh may land small and flatten, and slides as it takes the hand's weight. */
  function flesh(who, place: Spot, size, { start, slide, ms, hold }) {
    const landing = { ...place, size: odds(0.5) ? size : Math.min(size, between(25, 70)) };
    const flattenMs = Math.min(ms, between(30, 100));
    const reports = touch(who, landing, toward(landing, between(0, 360), slide), {
      start,
      ms,
      hold,
    });
    return reports.map((each) => {
      const flat =
        each === reports.findLast(({ phase }) => phase === 'move')
          ? 1
          : (each.time - start) / flattenMs;
      return {
        ...each,
        spot: { ...each.spot, size: landing.size + (size - landing.size) * Math.min(1, flat) },
      };
    });
  }

  const heelPlace = () => toward(tip, bearing + between(-12, 12), reach * between(0.9, 1.1));
  const palmSize = () => between(90, 160);

  function handLands(start: number) {
    const place = heelPlace();
    const settling = (at) => ({
      start: at,
      slide: between(0, 25),
      ms: between(100, 300),
      hold: null,
    });
    const heel = flesh(HEEL, place, palmSize(), settling(start + 60));
    if (odds(0.6)) return heel;
    const beside = toward(place, between(0, 360), between(50, 100));
    return [
      ...heel,
      ...flesh(KNUCKLE, beside, between(30, 100), settling(start + between(0, 160))),
    ];
  }

  function handBumps() {
    const place = heelPlace();
    const bump = (start, slide, ms) =>
      flesh(HEEL, place, palmSize(), { start, slide, ms, hold: FRAME });
    if (odds(0.5)) step('brush', bump(0, between(15, 45), between(60, 200)));
    else
      step(
        'bounce',
        [0, 200].flatMap((start) => bump(start, between(0, 6), between(40, 120))),
      );
  }

  const handParts = () => [...resting].filter(([who]) => who !== THUMB);

  function write() {
    const end = toward(tip, between(0, 360), oneOf(0, between(10, 70), between(10, 70)));
    const handComes = !resting.has(HEEL) && odds(0.7);
    const ms = handComes ? between(350, 600) : between(60, 400);
    const dragged = handParts().flatMap(([who, spot]) =>
      glide(who, spot, toward(spot, between(0, 360), between(0, 12)), 100, ms, 4 * FRAME),
    );
    const pen = touch('pen', tip, end, { start: 100, ms, hold: FRAME, every: 3 * FRAME });
    const approach = hover(toward(tip, between(0, 360), 15), tip, 0, 64);
    const reports = [...approach, ...pen, ...(handComes ? handLands(between(0, 150)) : dragged)];
    step('write', reports, { strokes: 1 });
    tip = end;
    if (evidence !== 'hand seen') evidence = resting.has(HEEL) ? 'hand seen' : 'pen seen';
    if (resting.has(THUMB)) step('thumb lifts', [report(THUMB, 'up', resting.get(THUMB), 0)]);
  }

  function moveOn() {
    const next = { x: between(400, 600), y: between(350, 650) };
    const along = (spot) => ({ ...spot, x: spot.x + next.x - tip.x, y: spot.y + next.y - tip.y });
    const ms = between(200, 500);
    const slide = handParts().flatMap(([who, spot]) =>
      glide(who, spot, along(spot), 0, ms, 2 * FRAME),
    );
    step('move on', [...hover(tip, next, 0, ms), ...slide]);
    tip = next;
  }

  /** The other hand works on its own side of the window. */
  const freePlace = () => ({
    x: (leftHanded ? 740 : 280) + between(-60, 60),
    y: between(550, 850),
  });

  /** Two hands cannot be in one place, so the free one moves out from under the other. */
  function clearOfHand(paths: Spot[][]): Spot[][] {
    const collides = handParts().some(([, part]) =>
      paths.some(([{ x, y }]) => Math.hypot(x - part.x, y - part.y) < 140),
    );
    const outward = (spot: Spot) => toward(spot, leftHanded ? 0 : 180, 20);
    return collides ? clearOfHand(paths.map((path) => path.map(outward))) : paths;
  }

  function fingers(paths: Spot[][], { thumbStays = false } = {}) {
    const [ms, gap] = [between(200, 600), between(0, 80)];
    return clearOfHand(paths).flatMap(([from, to], index) => {
      const [size, start] = [fingertip(), index * gap];
      const hold = thumbStays && index === 0 ? null : 200 + start;
      const timing = { start, delay: 100 - start, ms, hold, every: 2 * FRAME };
      return touch(
        [THUMB, INDEX][index],
        { ...from, size: size * between(0.7, 1) },
        { ...to, size },
        timing,
      );
    });
  }

  let [scrolled, zoomed] = [0, 1];
  function scroll(count: number) {
    const distance = (scrolled > 0 ? -1 : 1) * between(130, 350);
    const first = freePlace();
    const tilt = between(-40, 40);
    const second = toward(first, tilt, between(60, 120));
    const paths = [
      [first, toward(first, -90, distance)],
      [second, toward(toward(second, -90, distance), tilt, between(-10, 10))],
    ];
    scrolled += distance;
    step(`scroll with ${count}`, fingers(paths.slice(0, count)), { scroll: distance });
  }

  function pinch() {
    const zoom = between(1.5, 2.2) ** (zoomed > 1 ? -1 : 1);
    const [middle, tilt, narrow] = [freePlace(), between(60, 120), between(110, 160)];
    const gaps = zoom > 1 ? [narrow, narrow * zoom] : [narrow / zoom, narrow];
    const thumbShare = oneOf(0, between(0.3, 0.5), between(0.3, 0.5));
    const thumb = gaps.map((gap) =>
      toward(middle, tilt, gaps[0] / 2 + (gap - gaps[0]) * thumbShare),
    );
    const index = gaps.map((gap, end) => toward(thumb[end], tilt, -gap));
    const thumbStays = odds(0.3);
    zoomed *= zoom;
    step('pinch', fingers([thumb, index], { thumbStays }), { zoom });
    if (!thumbStays) return;
    // Until the pen lands that thumb still holds the page, so it is kept from trembling.
    const spot = resting.get(THUMB);
    resting.delete(THUMB);
    write();
    resting.set(THUMB, spot);
    write();
  }

  function doubleTap() {
    const [[place]] = clearOfHand([[freePlace()]]);
    const tap = (start) => {
      const spot = { ...toward(place, between(0, 360), between(0, 8)), size: fingertip() };
      return touch(INDEX, spot, spot, { start, ms: FRAME, hold: between(30, 80) });
    };
    zoomed = zoomed === 1 ? 2 : 1;
    step('double tap', [...tap(400), ...tap(600)], { zoom: 'toggles' });
  }

  function fingerStroke() {
    const from = freePlace();
    step('finger stroke', fingers([[from, toward(from, between(0, 360), between(0, 200))]]), {
      strokes: 1,
    });
  }

  function otherHand() {
    const oneFinger =
      evidence !== 'no pen yet' || fingerDraw === 'off'
        ? [() => scroll(1), doubleTap]
        : [doubleTap];
    oneOf(() => scroll(2), pinch, ...(fingerDraw === 'on' ? [fingerStroke] : oneFinger))();
  }

  for (let word = 0; word < 3; word++) {
    if (!resting.has(HEEL) && odds(0.4)) handBumps();
    if (!resting.has(HEEL) && odds(0.6)) step('hand lands', handLands(0));
    if (odds(0.6)) otherHand();
    write();
    if (odds(0.3)) moveOn();
    if (odds(0.5))
      step(
        'hand lifts',
        handParts().map(([who, spot]) => report(who, 'up', spot, between(0, 60))),
      );
  }
  step(
    'hand lifts',
    handParts().map(([who, spot]) => report(who, 'up', spot, 0)),
  );
  return { fingerDraw, steps: steps.filter(({ reports }) => reports.length > 0) };
}
