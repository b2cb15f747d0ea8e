import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { chapters, findChapter } from '@/book/contents';
import { Drawing } from '@/components/learn/page/Drawing';
import { HangingText } from '@/components/learn/page/HangingText';
import { StickyColumn } from '@/components/learn/page/StickyColumn';
import { ScrollContext } from '@/components/learn/page/stickyContract';
import { HANGING_INDENT } from '@/components/learn/page/textUnits';
import { StructurePanel } from '@/components/learn/panel/StructurePanel';
import { useReading } from '@/store/reading';
import { openAt } from '../support/bookScreens';

const openChapter = (chapterId) => openAt({ name: 'Chapter', params: { chapterId } });
const press = (testID) => act(async () => fireEvent.press(screen.getAllByTestId(testID)[0]));

beforeEach(() => useReading.setState(useReading.getInitialState()));

test('a card opens its chapter, and the shelves then offer to continue it', async () => {
  openAt({ name: 'Shelves' });
  expect(screen.getAllByTestId('chapter-card')).toHaveLength(31);
  await press('chapter-card');
  expect(screen.getByTestId('chapter-body')).toHaveTextContent(/^Chapter 1 /);
  await press('chapter-next');
  await press('chapter-back');
  expect(screen.getByTestId('continue-reading')).toHaveTextContent(/2\. Paragraphs and Moves/);
});

test('a kind shows every row, and its stepper follows a swipe', async () => {
  openChapter('compare-contrast');
  const [{ rows }] = findChapter('compare-contrast').structure.arrangements;
  const diagram = within((await screen.findAllByTestId('structure-diagram'))[0]);
  expect(diagram.getAllByTestId('row-purpose').map((text) => text.props.children)).toEqual(
    rows.map((row) => row.purpose),
  );
  await press('diagram-step');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('stepper-page'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -20 },
      { state: State.END, translationX: -120 },
    ]),
  );
  expect(screen.getByTestId('stepper-position')).toHaveTextContent('Paragraph 2 of 6');
});

test('the switch changes the diagram, model and stepper, and each is remembered', async () => {
  const block = findChapter('compare-contrast').structure.arrangements[1];
  openChapter('compare-contrast');
  await act(async () =>
    fireEvent.press(screen.getAllByTestId('arrangement-choice')[1], { preventDefault() {} }),
  );
  await press('diagram-step');
  await press('stepper-next');
  screen.unmount();

  openChapter('compare-contrast');
  expect((await screen.findAllByTestId('arrangement-choice'))[1]).toBeSelected();
  expect(screen.getAllByTestId('row-term').map((text) => text.props.children)).toEqual(
    block.rows.map((row) => row.term),
  );
  expect(screen.getByText(block.model.paragraphs[3].reason)).toBeTruthy();
  await press('diagram-step');
  expect(screen.getByTestId('stepper-position')).toHaveTextContent('Paragraph 2 of 5');
});

test('a sticky head follows the scroll from its column’s top to its foot', () => {
  const scroll = { offset: new Animated.Value(0), contentRef: { current: {} } };
  render(
    <ScrollContext value={scroll}>
      <StickyColumn sticks />
    </ScrollContext>,
  );
  View.prototype.measureLayout.mockImplementationOnce((_, done) => done(0, 200, 400, 3000));
  fireEvent(screen.getByTestId('sticky-column'), 'layout');
  fireEvent(screen.getByTestId('sticky-head'), 'layout', {
    nativeEvent: { layout: { height: 500 } },
  });
  for (const [offset, translateY] of [
    [150, 0],
    [1450, 1250],
    [9000, 2500],
  ]) {
    act(() => scroll.offset.setValue(offset));
    expect(screen.getByTestId('sticky-head')).toHaveStyle({ transform: [{ translateY }] });
  }
});

test('a reference hangs from its first line', () => {
  render(<HangingText runs={[{ text: 'Okafor. ' }, { text: 'The Night Shift', style: 'em' }]} />);
  fireEvent(screen.getByTestId('hanging-measure', { includeHiddenElements: true }), 'textLayout', {
    nativeEvent: { lines: [{ text: 'Okafor. The ' }, { text: 'Night Shift' }] },
  });
  const [first, rest] = screen.toJSON().children.slice(1);
  expect([first, rest].map((text) => StyleSheet.flatten(text.props.style).marginLeft)).toEqual([
    undefined,
    HANGING_INDENT,
  ]);
  expect(screen.getByText('Okafor. The')).toBeTruthy();
  expect(screen.getByText('Night Shift')).toHaveStyle({ fontFamily: 'Literata_400Regular_Italic' });
});

test('Android’s back button closes a full-screen figure and stays in the chapter', async () => {
  openAt({ name: 'Shelves' });
  await press('chapter-card');
  await press('figure-enlarge');
  // While a modal is up, Android gives it the back button.
  await act(async () => fireEvent(screen.getByTestId('figure-viewer'), 'requestClose'));
  expect(screen.queryByTestId('figure-viewer')).toBeNull();
  expect(screen.getByTestId('chapter-body')).toHaveTextContent(/^Chapter 1 /);
});

test('the drawer turns to another chapter', async () => {
  openChapter('thesis');
  await press('chapter-menu');
  // The drawer stays hidden until it slides in, which takes the native animation thread.
  const entry = screen.getByTestId('chapter-list-order', { includeHiddenElements: true });
  await act(async () => fireEvent.press(entry));
  expect(screen.getByTestId('chapter-body')).toHaveTextContent(/^Chapter 15 /);
});

test('an unknown chapter leaves the bookmark alone', async () => {
  useReading.setState({ chapterId: 'thesis' });
  openChapter('sonnets');
  await press('chapter-to-shelves');
  expect(screen.getByTestId('continue-reading')).toHaveTextContent(/The Thesis/);
});

test('the native SVG library takes every figure without complaint', () => {
  const complaints = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  for (const { figure } of chapters.flatMap((chapter) => chapter.blocks)) {
    if (!figure) continue;
    const drawn = JSON.stringify(render(<Drawing figure={figure} />).toJSON(), (key, value) =>
      key === 'xml' ? undefined : value,
    );
    expect(drawn.match(/"RNSVGText"/g) ?? []).toHaveLength(figure.markup.split('<text').length - 1);
  }
  for (const spy of complaints) expect(spy).not.toHaveBeenCalled();
});

test('the panel asks for a kind, and then steps through each of its arrangements', async () => {
  function Host() {
    const [place, setPlace] = useState({ panelKind: 'thesis', panelParagraph: 9 });
    const move = (change) => setPlace({ ...place, ...change });
    return <StructurePanel place={place} onMove={move} plan={{}} />;
  }
  render(<Host />);
  expect(screen.getAllByRole('radio')).toHaveLength(9);
  await press('panel-kind-argumentative');
  await press('panel-paragraph-6');
  await press('panel-next');
  expect(screen.getByTestId('structure-row')).toHaveTextContent(/Paragraph 7 of 7/);
  await press('panel-picker');
  await press('panel-arrangement-rogerian');
  expect(screen.getByTestId('structure-row')).toHaveTextContent(/Paragraph 1 of 5/);
  await press('panel-picker');
  await press('panel-change-kind');
  await press('panel-kind-narrative');
  expect(screen.getByTestId('structure-row')).toHaveTextContent(/Paragraph 1 of 6/);
});
