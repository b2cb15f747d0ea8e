import { CameraActivity } from '@/canvas/tiles/cameraActivity';

/** Each frame is its time, and how the camera then differs from the opening one. */
function activitiesOf(...frames) {
  const watcher = new CameraActivity();
  return [[0, {}], ...frames]
    .map(([time, { top = 0, scale = 2, gesture = null }]) =>
      watcher.in({ camera: { left: 0, top, scale }, gesture, animation: null }, time),
    )
    .map(({ activity, expires }) => activity + (expires ? '…' : ''))
    .slice(1);
}

test('a jump to another sheet is sharpened at once', () => {
  expect(activitiesOf([16, { top: 5000 }], [32, { top: 5000 }])).toEqual(['idle', 'idle']);
});

test('a turning wheel counts as a scroll until the camera has been still for a while', () => {
  expect(
    activitiesOf([500, { top: 5 }], [516, { top: 10 }], [550, { top: 10 }], [600, { top: 10 }]),
  ).toEqual(['idle', 'moving…', 'moving…', 'idle']);
});

test('a fast scroll skims until it slows, and fingers that rest need no more frames', () => {
  const at = (top) => ({ top, gesture: {} });
  expect(activitiesOf([500, at(30)], [516, at(60)], [532, at(65)], [700, at(65)])).toEqual([
    'moving',
    'skimming…',
    'moving…',
    'moving',
  ]);
});

test('a zoom ends as the fingers lift, or once a wheel has been still for a while', () => {
  expect(activitiesOf([500, { scale: 3, gesture: {} }], [516, { scale: 3 }])).toEqual([
    'zooming…',
    'idle',
  ]);
  expect(activitiesOf([500, { scale: 3 }], [516, { scale: 3 }], [600, { scale: 3 }])).toEqual([
    'zooming…',
    'zooming…',
    'idle',
  ]);
});
