import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ZoomableView } from '@/components/common/ZoomableView';
import { Sharpened } from '@/components/viewport/Sharpened';
import '@/i18n';

jest.useFakeTimers();

const FIGURE = { width: 480, height: 560 };
/** Fits the figure at 200%. */
const WINDOW = { width: 984, height: 1300 };

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const layOut = (view, layout) => fireEvent(view, 'layout', { nativeEvent: { layout } });

async function openFigure(pixelRatio: number) {
  const window = { ...WINDOW, scale: pixelRatio, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  render(
    <ZoomableView
      contentWidth={FIGURE.width}
      testID="viewer"
      renderFrame={(view, zoomControl) => (
        <>
          {zoomControl}
          {view}
        </>
      )}
    >
      <View testID="content">
        <Sharpened>
          <View />
        </Sharpened>
      </View>
    </ZoomableView>,
  );
  layOut(screen.getByTestId('viewer'), WINDOW);
  for (const testID of ['content', 'sharpened']) layOut(screen.getByTestId(testID), FIGURE);
  await wait(100);
}

async function fingers(handler: string, spread: number, numberOfTouches = 2) {
  const changedTouches = [-1, 1].map((side, id) => ({ id, x: 492 + (side * spread) / 2, y: 600 }));
  const event = { changedTouches, numberOfTouches, pointerType: PointerType.TOUCH };
  act(() => getByGestureTestId('touches').handlers[handler](event, { fail() {} }));
  await wait(1000);
}

/** How many times its place the picture is laid out at. It must still cover just that place. */
function growth(): number {
  const [picture] = screen.getByTestId('sharpened').children;
  const { width, height, transform } = StyleSheet.flatten(picture.props.style);
  expect(height).toBe(width);
  expect(parseFloat(width) * transform[0].scale).toBeCloseTo(100);
  return parseFloat(width) / 100;
}

test('a picture is laid out as large as it is shown, but only once the fingers lift', async () => {
  await openFigure(2);
  expect(growth()).toBeCloseTo(2);
  await fingers('onTouchesDown', 200);
  await fingers('onTouchesMove', 300);
  expect(screen.getByTestId('viewer-zoom')).toHaveTextContent('300%');
  expect(growth()).toBeCloseTo(2);
  await fingers('onTouchesUp', 300, 0);
  expect(growth()).toBeCloseTo(3);
});

test('at 400% on a dense screen its bitmap stays within what Android will draw', async () => {
  await openFigure(3.5);
  await fingers('onTouchesDown', 200);
  await fingers('onTouchesMove', 500);
  await fingers('onTouchesUp', 500, 0);
  expect(screen.getByTestId('viewer-zoom')).toHaveTextContent('400%');
  expect(growth() * FIGURE.height * 3.5).toBeCloseTo(4096);
});
