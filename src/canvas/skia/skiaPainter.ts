import {
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPathBuilder,
} from '@shopify/react-native-skia';
import type { PagePoint } from '@/geometry/box';
import { followOutline } from '@/ink/outline';
import type { Painter, PixelArea } from '@/notebook/painter';
import type { TextRun } from '@/notebook/text/layout';

const UNWRAPPED = 100_000;

/** A paragraph, unlike `drawText`, shapes its text and falls back to the system's fonts. */
function drawWithSystemFonts(canvas: SkCanvas, run: TextRun, fontSize: number, color: string) {
  const paragraph = Skia.ParagraphBuilder.Make()
    .pushStyle({ fontSize, color: Skia.Color(color) })
    .addText(run.text)
    .build();
  paragraph.layout(UNWRAPPED);
  const [line] = paragraph.getLineMetrics();
  if (line?.width) {
    canvas.scale(run.width / line.width, 1);
    paragraph.paint(canvas, 0, -line.baseline);
  }
  paragraph.dispose();
}

export function skiaPainter(
  canvas: SkCanvas,
  { origin, density }: PixelArea,
  font: SkFont | null,
): Painter {
  const brush = Skia.Paint();
  const brushOf = (color: string, opacity = 1) => {
    brush.setColor(Skia.Color(color));
    brush.setAlphaf(opacity);
    return brush;
  };
  // Positions are made relative here, in double precision, so sheet 1,000 is as exact as sheet 1.
  const startingAt = ({ x, y }: PagePoint, draw: () => void) => {
    canvas.save();
    canvas.translate((x - origin.x) * density, (y - origin.y) * density);
    canvas.scale(density, density);
    draw();
    canvas.restore();
  };
  const drawPath = (start: PagePoint, trace: (builder: SkPathBuilder) => void, paint = brush) => {
    const builder = Skia.PathBuilder.Make();
    trace(builder);
    const path = builder.detach();
    startingAt(start, () => canvas.drawPath(path, paint));
    path.dispose();
    builder.dispose();
  };
  return {
    density,
    fillBox({ left, top, right, bottom }, color) {
      const rect = { x: 0, y: 0, width: right - left, height: bottom - top };
      startingAt({ x: left, y: top }, () => canvas.drawRect(rect, brushOf(color)));
    },
    fillOutline(outline, start, { color, opacity }) {
      drawPath(start, (builder) => followOutline(outline, builder), brushOf(color, opacity));
    },
    drawRun(run, start, fontSize, color) {
      startingAt(start, () => {
        if (!run.bundled || !font) return drawWithSystemFonts(canvas, run, fontSize, color);
        font.setSize(fontSize);
        canvas.drawText(run.text, 0, 0, brushOf(color), font);
      });
    },
    dashLoop(points, width, color) {
      const dashed = brushOf(color).copy();
      dashed.setStyle(PaintStyle.Stroke);
      dashed.setStrokeWidth(width);
      dashed.setPathEffect(Skia.PathEffect.MakeDash([width * 4, width * 3]));
      const corners = points.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
      drawPath(origin, (builder) => builder.addPoly(corners, true), dashed);
      dashed.dispose();
    },
  };
}
