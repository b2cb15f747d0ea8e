import * as fc from 'fast-check';
import { RulerDrag } from '@/canvas/rulerDrag';
import { knobDistance, withinReach } from '@/canvas/rulerPose';
import { real, windows } from '../support/cameras';

const spots = fc.record({ screenX: real(-500, 2000), screenY: real(-500, 2000) });

const knobOf = ({ screenX, screenY, angle, length }) => ({
  screenX: screenX + knobDistance(length) * Math.cos(angle),
  screenY: screenY + knobDistance(length) * Math.sin(angle),
});

function expectInReach(pose, { width, height }) {
  for (const { screenX, screenY } of [pose, knobOf(pose)])
    expect(Math.min(screenX, screenY, width - screenX, height - screenY)).toBeGreaterThan(22);
}

test('the ruler keeps its angle, and its knob stays in any new window', () => {
  fc.assert(
    fc.property(spots, real(-7, 7), windows, (spot, angle, window) => {
      const pose = withinReach({ ...spot, angle, length: 760 }, window);
      expect(pose.angle).toBe(angle);
      expectInReach(pose, window);
      expect(withinReach(pose, window)).toEqual(pose);
    }),
  );
});

test('neither sliding nor turning takes it out of reach', () => {
  fc.assert(
    fc.property(
      spots,
      spots,
      real(-7, 7),
      windows,
      fc.boolean(),
      (spot, to, angle, window, turns) => {
        let pose = withinReach({ ...spot, angle, length: 760 }, window);
        const drag = new RulerDrag(
          { ruler: () => pose, moveRuler: (next) => (pose = next) },
          () => window,
        );
        const from = [{ ...(turns ? knobOf(pose) : pose), id: 1 }];
        drag.send({ type: 'touchesJoin', ids: [1], from, to: [{ ...to, id: 1 }] }, false);
        expectInReach(pose, window);
        if (!turns) expect(pose.angle).toBe(angle);
      },
    ),
  );
});
