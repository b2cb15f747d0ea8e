import { followOutline, type CurvePath } from '@/ink/outline';
import type { Painter, PixelArea } from '@/notebook/painter';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import type { BitmapMaker } from './bitmapContract';
import { returnCanvas, takeCanvas } from './canvasPool';

function canvasPainter(context: CanvasRenderingContext2D, { origin, density }: PixelArea): Painter {
  // Positions are made relative here, in double precision, so sheet 1,000 is as exact as sheet 1.
  const startAt = (x: number, y: number, stretch = 1) =>
    context.setTransform(
      density * stretch,
      0,
      0,
      density,
      (x - origin.x) * density,
      (y - origin.y) * density,
    );
  const setFill = (color: string, opacity = 1) => {
    context.fillStyle = color;
    context.globalAlpha = opacity;
  };
  const path: CurvePath = {
    moveTo: (x, y) => context.moveTo(x, y),
    quadTo: (controlX, controlY, x, y) => context.quadraticCurveTo(controlX, controlY, x, y),
  };
  return {
    density,
    fillBox({ left, top, right, bottom }, color) {
      startAt(left, top);
      setFill(color);
      context.fillRect(0, 0, right - left, bottom - top);
    },
    fillOutline(outline, { x, y }, { color, opacity }) {
      startAt(x, y);
      setFill(color, opacity);
      context.beginPath();
      followOutline(outline, path);
      context.fill();
    },
    drawRun(run, { x, y }, fontSize, color) {
      context.font = `${fontSize}px ${PAGE_FONT}`;
      context.fontKerning = 'none';
      context.textRendering = 'geometricPrecision';
      // Any letter spacing turns ligatures off, and other scripts need theirs.
      context.letterSpacing = run.bundled ? '0.0001px' : '0px';
      startAt(x, y, run.bundled ? 1 : run.width / context.measureText(run.text).width);
      setFill(color);
      context.fillText(run.text, 0, 0);
    },
    dashLoop(points, width, color) {
      startAt(origin.x, origin.y);
      Object.assign(context, { strokeStyle: color, globalAlpha: 1, lineWidth: width });
      context.setLineDash([width * 4, width * 3]);
      context.beginPath();
      for (const { x, y } of points) context.lineTo(x - origin.x, y - origin.y);
      context.closePath();
      context.stroke();
    },
  };
}

export const bitmaps: BitmapMaker<HTMLCanvasElement> = {
  async loadFont() {
    await document.fonts.load(`1em ${PAGE_FONT}`);
  },
  create(area, backing) {
    const context = takeCanvas(area, backing === 'clear');
    const { canvas } = context;
    const painter = canvasPainter(context, area);
    const toPixels = (length: number) => Math.round(length * area.density);
    return {
      area,
      paint({ left, top, right, bottom }, draw) {
        context.save();
        context.beginPath();
        context.rect(
          toPixels(left - area.origin.x),
          toPixels(top - area.origin.y),
          toPixels(right - left),
          toPixels(bottom - top),
        );
        context.clip();
        draw(painter);
        context.restore();
      },
      image: () => canvas,
      toPngBase64: () => canvas.toDataURL().replace('data:image/png;base64,', ''),
      dispose: () => returnCanvas(context),
    };
  },
};
