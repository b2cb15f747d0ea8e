/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { render, screen } from '@testing-library/react-native';
import { InkCanvas } from '@/canvas/inkCanvas';
import { PageView } from '@/canvas/PageView';
import { FIRST_VIEW } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';
import { PAGE_LOOKS } from '@/notebook/pageColors';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());
jest.useFakeTimers();

test('Skia is given a new scene only for a new colour', () => {
  const source = new InkCanvas(new Draft(), FIRST_VIEW, {});
  const page = (pageColor) => (
    <PageView source={source} paper="plain" pageColor={pageColor} deskColor="#888" />
  );
  const scene = () => screen.UNSAFE_getByType('SkiaCanvas').props.children;
  render(page('black'));
  const first = scene();
  screen.rerender(page('black'));
  expect(scene() === first).toBe(true);

  screen.rerender(page('white'));
  const fills = screen.UNSAFE_getAllByType('SkiaFill').map(({ props }) => props.color);
  expect(fills).toEqual(['#888', PAGE_LOOKS.white.page]);
});
