import type { Box } from '@/geometry/box';
import { followOutline, outlinesIn, type CurvePath } from '@/ink/outline';
import { roughLine } from '@/ink/roughLine';
import { GRID } from '@/ink/stroke';
import { pixelsOf, type Painter, type PixelArea } from '@/notebook/painter';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import { fitOf } from '@/notebook/text/runs';

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

function canvasPainter(context: Context, { origin, density }: PixelArea): Painter {
  // Positions are made relative here, in double precision, so sheet 1,000 is as exact as sheet 1.
  const startAt = (x: number, y: number) =>
    context.setTransform(
      density,
      0,
      0,
      density,
      (x - origin.x) * density,
      (y - origin.y) * density,
    );
  const path: CurvePath = {
    moveTo: (x, y) => context.moveTo(x, y),
    quadTo: (controlX, controlY, x, y) => context.quadraticCurveTo(controlX, controlY, x, y),
  };
  return {
    density,
    fillBox({ left, top, right, bottom }, color) {
      startAt(left, top);
      context.fillStyle = color;
      context.fillRect(0, 0, right - left, bottom - top);
    },
    drawStroke(stroke, region, color, blend) {
      if (blend) context.globalCompositeOperation = blend;
      startAt(stroke.x, stroke.y);
      context.fillStyle = color;
      for (const outline of outlinesIn(stroke, region)) {
        context.beginPath();
        followOutline(outline, path);
        context.fill();
      }
      if (blend) context.globalCompositeOperation = 'source-over';
    },
    drawRoughStroke(stroke, color) {
      startAt(stroke.x, stroke.y);
      context.strokeStyle = color;
      context.lineWidth = stroke.width;
      context.lineCap = context.lineJoin = 'round';
      context.beginPath();
      const line = roughLine(stroke, density);
      for (let at = 0; at < line.length; at += 2)
        context.lineTo(line[at]! / GRID, line[at + 1]! / GRID);
      context.stroke();
    },
    drawRun(run, { x, y }, fontSize, color) {
      context.font = `${fontSize}px ${PAGE_FONT}`;
      context.textRendering = 'geometricPrecision';
      context.direction = run.rightToLeft ? 'rtl' : 'ltr';
      context.textAlign = 'left';
      startAt(x, y);
      if (!run.bundled) {
        const { inset, scaleX, scaleY } = fitOf(run, context.measureText(run.text).width);
        context.transform(scaleX, 0, 0, scaleY, inset, 0);
      }
      context.fillStyle = color;
      context.fillText(run.text, 0, 0);
    },
    dashLoop(points, width, color) {
      startAt(origin.x, origin.y);
      Object.assign(context, { strokeStyle: color, lineWidth: width });
      context.setLineDash([width * 4, width * 3]);
      context.beginPath();
      for (const { x, y } of points) context.lineTo(x - origin.x, y - origin.y);
      context.closePath();
      context.stroke();
    },
  };
}

/** Paints inside `clip`, on a browser's canvas that covers `area`. */
export function paintOnCanvas(
  context: Context,
  area: PixelArea,
  clip: Box,
  draw: (painter: Painter) => void,
): void {
  const { x, y, width, height } = pixelsOf(clip, area);
  context.save();
  context.beginPath();
  context.rect(x, y, width, height);
  context.clip();
  draw(canvasPainter(context, area));
  context.restore();
}
