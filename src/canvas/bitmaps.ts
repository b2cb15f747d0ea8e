import {
  AlphaType,
  ClipOp,
  ColorType,
  loadData,
  Skia,
  type SkFont,
  type SkImage,
} from '@shopify/react-native-skia';
import { pixelsOf, type Painter, type PixelArea } from '@/notebook/painter';
import LiterataPage from '@/theme/pageFont.generated.ttf';
import type { BitmapMaker } from './bitmapContract';
import { skiaPainter } from './skia/skiaPainter';

let pageFont: SkFont | null = null;

export const pagePainter = (canvas: Parameters<typeof skiaPainter>[0], area: PixelArea): Painter =>
  skiaPainter(canvas, area, pageFont);

export const bitmaps: BitmapMaker<SkImage> = {
  // A tile is painted in one go, for which the pen may have to wait.
  largestTile: { width: 512, height: 448 },
  async loadFont() {
    if (pageFont) return;
    const typeface = await loadData(LiterataPage, (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (!typeface) throw new Error('The page font could not be read.');
    pageFont = Skia.Font(typeface);
    // Unhinted advances, as the layout assumes.
    pageFont.setLinearMetrics(true);
  },
  create(area) {
    // A CPU surface: GPU contexts are per thread, and the UI thread draws these images.
    const surface = Skia.Surface.Make(area.width, area.height);
    if (!surface) throw new Error('No memory for a bitmap.');
    const canvas = surface.getCanvas();
    const painter = pagePainter(canvas, area);
    let snapshot: SkImage | null = null;
    const image = () => (snapshot ??= surface.makeImageSnapshot());
    // A picture that is still on screen holds its own reference to the pixels.
    const dropSnapshot = () => {
      snapshot?.dispose();
      snapshot = null;
    };
    return {
      area,
      paint(clip, draw) {
        dropSnapshot();
        canvas.save();
        canvas.clipRect(pixelsOf(clip, area), ClipOp.Intersect, false);
        draw(painter);
        canvas.restore();
      },
      image,
      toPngBase64: () => image().encodeToBase64(),
      toRgba: () =>
        image().readPixels(0, 0, {
          ...area,
          colorType: ColorType.RGBA_8888,
          alphaType: AlphaType.Unpremul,
        }) as Uint8Array,
      dispose() {
        dropSnapshot();
        surface.dispose();
      },
    };
  },
};
