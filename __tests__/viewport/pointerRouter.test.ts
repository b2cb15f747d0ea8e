import * as fc from 'fast-check';
import { PointerRouter } from '@/viewport/input/pointerRouter';

const POINTERS = [
  { id: 1, kind: 'pen' },
  { id: 2, kind: 'touch' },
  { id: 3, kind: 'touch' },
  { id: 4, kind: 'mouse' },
];
const histories = fc.array(
  fc.record({
    pointer: fc.constantFrom(...POINTERS),
    phase: fc.constantFrom('down', 'move', 'move', 'move', 'up', 'cancel'),
    screenY: fc.integer({ min: 0, max: 60 }),
    pressure: fc.constantFrom(0, 0.3, 1),
    size: fc.constantFrom(1, 1, 30, 30, 90),
    pause: fc.constantFrom(0, 16, 900),
  }),
  { maxLength: 50, size: 'max' },
);

/** Plays a history, in which a sample's `screenX` names its pointer, and logs what the target hears. */
function heard(history, job, toCamera = (_event) => {}) {
  const log = [];
  const note = (name) => (argument) => log.push([name, argument]);
  const calls = ['confirmed', 'lifted', 'begin', 'extend', 'finish', 'abandon', 'tap'];
  const router = new PointerRouter(
    { jobOf: () => job, ...Object.fromEntries(calls.map((name) => [name, note(name)])) },
    { touched() {}, grabsThumb: () => false, send: toCamera },
    { isUnder: () => false },
  );
  let time = 0;
  const lifts = POINTERS.map((pointer) => ({
    pointer,
    phase: 'up',
    screenY: 0,
    pressure: 0,
    size: 1,
    pause: 0,
  }));
  for (const { pointer, pause, ...sample } of [...history, ...lifts]) {
    const inWindow = { screenX: pointer.id * 100, screenY: sample.screenY * pointer.id };
    router.route({ ...pointer, ...sample, screenX: pointer.id, inWindow, time: (time += pause) });
  }
  expect(router.contacts.all()).toEqual([]);
  return log;
}

test('strokes never overlap, always end, and take points from one pointer alone', () => {
  fc.assert(
    fc.property(histories, fc.constantFrom('draw', 'drawOrTap', 'tap'), (history, job) => {
      const log = heard(history, job);
      expect(log.map(([name]) => `${name} `).join('')).toMatch(
        /^((confirmed )?(begin (extend )*(confirmed (extend )*)?(finish|abandon) lifted |lifted (tap )?))*$/,
      );
      let owner;
      for (const [name, point] of log) {
        if (name === 'begin') owner = point.screenX;
        if (name === 'abandon') expect([2, 3]).toContain(owner);
        if (name !== 'begin' && name !== 'extend') continue;
        expect(point.screenX).toBe(owner);
        expect(point.pressure).toBeGreaterThan(0);
        expect(point.pressure).toBeLessThanOrEqual(1);
      }
    }),
    { numRuns: 500 },
  );
});

test('the pen draws the same whatever the hand does', () => {
  const penPoints = (history) =>
    heard(history, 'draw')
      .filter(([, point]) => point?.screenX === 1)
      .map(([name, point]) => [name, point.screenY]);
  fc.assert(
    fc.property(histories, (history) => {
      expect(penPoints(history)).toEqual(
        penPoints(history.filter(({ pointer }) => pointer.kind === 'pen')),
      );
    }),
    { numRuns: 500 },
  );
});

test('only touches reach the camera, and each one that joins leaves again', () => {
  fc.assert(
    fc.property(histories, (history) => {
      const joined = new Set();
      heard(history, 'tap', ({ type, id, ids = [] }) => {
        for (const joining of ids) {
          expect([2, 3].filter((touch) => !joined.has(touch))).toContain(joining);
          joined.add(joining);
        }
        if (/^touch(Up|Cancel|Undo)$/.test(type)) expect(joined.delete(id)).toBe(true);
      });
      expect(joined.size).toBe(0);
    }),
    { numRuns: 500 },
  );
});
