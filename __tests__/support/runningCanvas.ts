import { InkCanvas } from '@/canvas/inkCanvas';
import { FIRST_VIEW } from '@/notebook/document/details';
import { draftWithSheets } from './writer';

jest.mock('@/gestures/uiThread', () => require('@/gestures/uiThread.web'));

/** A canvas with its camera, and pointers that reach both as a platform's do. */
export function runningCanvas({ window, view = {}, sheets = 1 }) {
  const hand = { tool: { name: 'ink', style: { nib: 'pen', color: 'default', width: 1 } } };
  const canvas = new InkCanvas(
    draftWithSheets(sheets),
    { ...FIRST_VIEW, ...view },
    {
      tool: () => hand.tool,
      ruler: () => null,
      stylusSeen() {},
      drawing() {},
      strokeDrawn() {},
      sheetAdded() {},
    },
  );
  const { send, state } = canvas.viewport;
  send({ type: 'setLayout', change: { window } });
  const point = (kind, phase, spot, { id = 1, size = 0 } = {}) => {
    const time = Date.now();
    canvas.route({ id, kind, phase, size, time, pressure: 0.5, inWindow: spot, ...spot });
    if (phase === 'move') send({ type: 'touchesMove', touches: [{ id, ...spot }], time });
  };
  return { canvas, hand, point, camera: () => state.get().camera };
}
