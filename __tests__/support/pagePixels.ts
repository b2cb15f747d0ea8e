import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { StaticContainer } from '@shopify/react-native-skia/lib/module/sksg/StaticContainer';
import { screen } from '@testing-library/react-native';
import { PageView } from '@/canvas/PageView';
import { TOOLBAR } from './nativeHands';
import { pictureOf } from './readPdf';

export const BLACK = [0, 0, 0];
/** The default ink and typed text on a black page. Its rules are darker, and the desk is bluer. */
export const isInk = (color: number[]) => color[0] > 150 && color[0] === color[2];

export const around = ({ x, y }, reach: number) => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

export const shownCanvas = () => screen.UNSAFE_getByType(PageView).props.source;

/** The nodes that Skia's reconciler makes of the same elements, shared values and all. */
const nodesUnder = (element) =>
  element.children.flatMap((child) =>
    typeof child.type === 'string'
      ? { type: child.type.replace('Skia', 'sk'), props: child.props, children: nodesUnder(child) }
      : nodesUnder(child),
  );

/** `PageView`'s scene as Skia's own player draws it, at the window's coordinates. */
export function pagePixels() {
  const { window } = shownCanvas().viewport.state.get().layout;
  const size = { width: window.width, height: TOOLBAR + window.height };
  const scene = new StaticContainer(Skia, -1);
  scene.root = nodesUnder(screen.UNSAFE_getByType('SkiaCanvas'));
  scene.redraw();
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  canvas.translate(0, TOOLBAR);
  scene.drawOnCanvas(canvas);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const picture = pictureOf(canvas.readPixels(0, 0, { ...size, ...format }), size.width, 1);
  surface.dispose();
  return { ...picture, hasInkAt: (spot) => picture.boxOf(isInk, around(spot, 3)) !== null };
}
