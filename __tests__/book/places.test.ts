import { act, renderHook } from '@testing-library/react-native';
import { usePlaces } from '@/components/learn/reader/usePlaces';

/** A page whose places are drawn when the test says, as a slow device draws a chapter. */
function openPage() {
  const places = renderHook(() => usePlaces({ place: 'opening', scrollOffset: 0 })).result.current;
  const page = {
    ...places,
    scrollTop: 0,
    draw: (place, top) =>
      places.markPlace(place).ref({ measureLayout: (_, report) => report(0, top, 300, 100) }),
    growTo: (height) => act(() => places.scrollProps.onContentSizeChange(300, height)),
  };
  places.scroll.contentRef.current = {};
  places.scrollProps.ref.current = { scrollTo: ({ y }) => (page.scrollTop = y) };
  page.draw('opening', 0);
  return page;
}

test('a link to a place that is not drawn yet is followed once it is', async () => {
  const page = openPage();
  await page.goTo('model-3');
  await page.growTo(2000);
  expect(page.scrollTop).toBe(0);
  page.draw('model-3', 5000);
  await page.growTo(9000);
  expect(page.scrollTop).toBeCloseTo(5000, -2);
});

test('a link that is followed as the page grows is not undone', async () => {
  const page = openPage();
  page.draw('block-3', 1200);
  await page.goTo('block-3');
  await page.growTo(9000);
  expect(page.scrollTop).toBeCloseTo(1200, -2);
});

test('a link is forgotten if the page changes before its place is drawn', async () => {
  const page = openPage();
  await page.goTo('block-5');
  page.expectChange();
  page.draw('block-5', 2000);
  await page.growTo(9000);
  expect(page.scrollTop).toBe(0);
});
