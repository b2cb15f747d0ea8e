import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { PagePoint } from '@/geometry/box';
import type { PageColor } from '@/notebook/pageColors';
import type { Overlay } from '@/notebook/tools/toolRun';
import { pagePainter } from '../bitmaps';
import type { TileLevel } from '../tiles/tileLevel';

/** A picture in page points, measured from a nearby `origin` because Skia's floats are single. */
export interface PinnedPicture {
  picture: SkPicture;
  origin: PagePoint;
}

const ANYWHERE = { x: -1e5, y: -1e5, width: 2e5, height: 2e5 };

function record(origin: PagePoint, draw: (canvas: SkCanvas) => void): PinnedPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(ANYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return { picture, origin };
}

export const emptyPicture = () => record({ x: 0, y: 0 }, () => undefined);

export function tilesPicture(
  levels: readonly TileLevel<SkImage>[],
  cameraTop: number,
): PinnedPicture {
  // On a pixel of the sharp level, so that its tiles land on whole device pixels.
  const { density } = levels[levels.length - 1]!;
  const origin = { x: 0, y: Math.floor(cameraTop * density) / density };
  return record(origin, (canvas) => {
    for (const bitmap of levels.flatMap((level) => level.bitmaps)) {
      const { origin: corner, density: pixels, width, height } = bitmap.area;
      const place = {
        x: corner.x,
        y: corner.y - origin.y,
        width: width / pixels,
        height: height / pixels,
      };
      canvas.drawImageRectOptions(
        bitmap.image(),
        { x: 0, y: 0, width, height },
        place,
        FilterMode.Linear,
        MipmapMode.None,
      );
    }
  });
}

export function overlayPicture({ bounds, paint }: Overlay, pageColor: PageColor): PinnedPicture {
  const origin = { x: bounds.left, y: bounds.top };
  const size = {
    width: Math.max(0, bounds.right - bounds.left),
    height: Math.max(0, bounds.bottom - bounds.top),
  };
  return record(origin, (canvas) => {
    canvas.clipRect({ x: 0, y: 0, ...size }, ClipOp.Intersect, false);
    paint(pagePainter(canvas, { origin, density: 1, ...size }), pageColor);
  });
}
