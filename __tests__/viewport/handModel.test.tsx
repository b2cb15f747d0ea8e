import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { InkCanvas } from '@/canvas/inkCanvas';
import { PointerSurface } from '@/gestures/PointerSurface';
import { Draft } from '@/notebook/document/draft';
import { FITTED_AT_START } from '@/viewport/camera/views';
import { inkFault, playReports, viewFault } from '../support/handModel/play';
import { spellOfWriting } from '../support/handModel/writer';
import { nativeHands, TOOLBAR } from '../support/nativeHands';

/** iOS and Android take half of the 1,000 runs each. */
const RUNS = 500;
const FIRST_SEED = Number(process.env.HAND_SEED ?? 1) + (Platform.OS === 'ios' ? 0 : RUNS);
const FINGER_DRAW = { untouched: 'offered', on: true, off: false };
/** Each has a touch that barely moves, which a finger and a palm make alike. */
const TOLD_BY_PLACE_ALONE = ['bounce', 'brush', 'double tap', 'finger stroke', 'pinch'];

const wait = (ms: number) => void jest.advanceTimersByTime(ms);

function openLongDocument(fingerDraw) {
  const canvas = new InkCanvas(new Draft(), FITTED_AT_START, {
    newBlockId: () => crypto.randomUUID(),
    tool: () => ({ name: 'ink', style: { nib: 'pen', color: 'default', width: 1 } }),
    ruler: () => null,
    stylusSeen() {
      if (fingerDraw === 'untouched') canvas.setFingerDraw(false);
      fingerDraw = 'off';
    },
    drawing() {},
    strokeDrawn() {},
    sheetAdded() {},
  });
  const { editor, viewport } = canvas;
  editor.typeAt({ x: 100, y: 9000 });
  editor.changeBlock({ text: 'The end' });
  editor.deselect();
  canvas.setFingerDraw(FINGER_DRAW[fingerDraw]);
  viewport.send({ type: 'setLayout', change: { window: { width: 1024, height: 1366 - TOOLBAR } } });
  viewport.send({ type: 'showSheet', sheet: 5 });
  render(<PointerSurface viewport={viewport} onPointer={canvas.route} />);
  wait(100);
  return canvas;
}

async function outcomesOf(seed: number, withSize: boolean) {
  const { fingerDraw, steps } = spellOfWriting(seed);
  const canvas = openLongDocument(fingerDraw);
  const { state, subscribe } = canvas.viewport;
  const hands = nativeHands({ wait, emit: (events) => (events(), jest.runAllTicks()) });
  let [views, edits] = [[], 0];
  subscribe(() => views.push(state.get().camera));
  canvas.onStrokeChanged(() => edits++);
  const outcomes = [];
  for (const step of steps) {
    [views, edits] = [[state.get().camera], 0];
    await playReports(hands, step.reports, withSize);
    do wait(50);
    while (state.get().animation);
    const fault = inkFault(step, edits) ?? viewFault(step, views);
    outcomes.push({ seed, step: step.name, evidence: step.evidence, fault });
  }
  screen.unmount();
  return outcomes;
}

function printRates(outcomes, title: string) {
  const faulty = outcomes.filter(({ fault }) => fault);
  const rows = [
    `${title}: ${new Set(faulty.map(({ seed }) => seed)).size} of ${RUNS} runs had a fault`,
  ];
  for (const stage of new Set(outcomes.map(({ evidence }) => evidence))) {
    const inStage = ({ evidence }) => evidence === stage;
    const kinds = {};
    for (const { step, fault } of faulty.filter(inStage))
      kinds[`${step}: ${fault}`] = (kinds[`${step}: ${fault}`] ?? 0) + 1;
    rows.push(
      `  ${stage}: ${faulty.filter(inStage).length} of ${outcomes.filter(inStage).length} steps ${JSON.stringify(kinds)}`,
    );
  }
  process.stdout.write(`${rows.join('\n')}\n`);
}

async function allOutcomes(withSize: boolean) {
  const outcomes = [];
  for (let run = 0; run < RUNS; run++)
    outcomes.push(...(await outcomesOf(FIRST_SEED + run, withSize)));
  if (process.env.HAND_SEED)
    printRates(outcomes, `${Platform.OS}, ${withSize ? 'with' : 'without'} size`);
  return outcomes;
}

beforeEach(() => jest.useFakeTimers());

test('with contact size, the writing hand does nothing and the other does all that it means', async () => {
  expect((await allOutcomes(true)).filter(({ fault }) => fault)).toEqual([]);
}, 180_000);

test('without size, the same holds wherever the pen or the movement tells palm from finger', async () => {
  const outcomes = await allOutcomes(false);
  const faults = outcomes.filter(({ fault }) => fault);
  expect(faults.filter(({ step, fault }) => step === 'write' && fault === 'lost stroke')).toEqual(
    [],
  );
  const afterPen = faults.filter(({ evidence }) => evidence !== 'no pen yet');
  expect(afterPen.filter(({ step }) => !TOLD_BY_PLACE_ALONE.includes(step))).toEqual([]);
  const handSeen = ({ evidence }) => evidence === 'hand seen';
  expect(faults.filter(handSeen).length / outcomes.filter(handSeen).length).toBeLessThan(0.004);
}, 180_000);
