import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkFont,
} from '@shopify/react-native-skia';
import type { PagePoint } from '@/geometry/box';
import { outlinesIn, type Outline } from '@/ink/outline';
import { roughLine } from '@/ink/roughLine';
import { GRID } from '@/ink/stroke';
import type { Painter, PixelArea } from '@/notebook/painter';
import { fitOf, inVisualOrder, type TextRun } from '@/notebook/text/runs';

const UNWRAPPED = 100_000;
/** Units to a point in a path's text. Whole numbers are quick to write, and exact to read. */
const PATH_GRID = 512;

/**
 * An outline as SVG, which crosses into Skia in one call. `T` mirrors the last control point in the
 * midpoint that it starts from, which gives the next one, so only midpoints are written.
 */
function pathText(outline: Outline): string {
  const { length } = outline;
  const controls = new Int32Array(length + 2);
  for (let at = 0; at < length + 2; at++) controls[at] = outline[at % length]! * (PATH_GRID / 2);
  const midpoints = new Int32Array(length + 2);
  for (let at = 0; at < length; at++) midpoints[at + 2] = controls[at]! + controls[at + 2]!;
  midpoints.copyWithin(0, length);
  const first = `M${midpoints[0]} ${midpoints[1]}Q${2 * controls[0]!} ${2 * controls[1]!}`;
  return `${first} ${midpoints[2]} ${midpoints[3]}T${midpoints.subarray(4).join(' ')}`;
}

/** A paragraph, unlike `drawText`, shapes its text and falls back to the system's fonts. */
function drawWithSystemFonts(canvas: SkCanvas, run: TextRun, fontSize: number, color: string) {
  const textDirection = run.rightToLeft ? TextDirection.RTL : TextDirection.LTR;
  const paragraph = Skia.ParagraphBuilder.Make({ textDirection, textAlign: TextAlign.Left })
    .pushStyle({ fontSize, color: Skia.Color(color) })
    .addText(run.text)
    .build();
  paragraph.layout(UNWRAPPED);
  const [line] = paragraph.getLineMetrics();
  if (line?.width) {
    const { inset, scaleX, scaleY } = fitOf(run, line.width);
    canvas.translate(inset, 0);
    canvas.scale(scaleX, scaleY);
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
  const brushOf = (color: string) => {
    brush.setColor(Skia.Color(color));
    return brush;
  };
  // Positions are made relative here, in double precision, so sheet 1,000 is as exact as sheet 1.
  const startingAt = ({ x, y }: PagePoint, draw: () => void, grid = 1) => {
    canvas.save();
    canvas.translate((x - origin.x) * density, (y - origin.y) * density);
    canvas.scale(density / grid, density / grid);
    draw();
    canvas.restore();
  };
  return {
    density,
    fillBox({ left, top, right, bottom }, color) {
      const rect = { x: 0, y: 0, width: right - left, height: bottom - top };
      startingAt({ x: left, y: top }, () => canvas.drawRect(rect, brushOf(color)));
    },
    drawStroke(stroke, region, color, blend) {
      if (blend) brush.setBlendMode(blend === 'lighten' ? BlendMode.Lighten : BlendMode.Darken);
      for (const outline of outlinesIn(stroke, region)) {
        const path = Skia.Path.MakeFromSVGString(pathText(outline))!;
        startingAt(stroke, () => canvas.drawPath(path, brushOf(color)), PATH_GRID);
        path.dispose();
      }
      if (blend) brush.setBlendMode(BlendMode.SrcOver);
    },
    drawRoughStroke(stroke, color) {
      const path = Skia.Path.MakeFromSVGString(`M${roughLine(stroke, density).join(' ')}`)!;
      const nib = brushOf(color).copy();
      nib.setStyle(PaintStyle.Stroke);
      nib.setStrokeWidth(stroke.width * GRID);
      nib.setStrokeCap(StrokeCap.Round);
      nib.setStrokeJoin(StrokeJoin.Round);
      startingAt(stroke, () => canvas.drawPath(path, nib), GRID);
      path.dispose();
      nib.dispose();
    },
    drawRun(run, start, fontSize, color) {
      startingAt(start, () => {
        if (!run.bundled || !font) return drawWithSystemFonts(canvas, run, fontSize, color);
        font.setSize(fontSize);
        canvas.drawText(inVisualOrder(run), 0, 0, brushOf(color), font);
      });
    },
    dashLoop(points, width, color) {
      const dashed = brushOf(color).copy();
      dashed.setStyle(PaintStyle.Stroke);
      dashed.setStrokeWidth(width);
      dashed.setPathEffect(Skia.PathEffect.MakeDash([width * 4, width * 3]));
      const corners = points.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
      const loop = Skia.Path.Polygon(corners, true);
      startingAt(origin, () => canvas.drawPath(loop, dashed));
      loop.dispose();
      dashed.dispose();
    },
  };
}
