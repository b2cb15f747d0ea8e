import { PbfReader, PbfWriter } from 'pbf';
import { atOnce, type Steps } from '@/work/steps';
import { GRID, INK_COLORS, NIBS, withBounds, type Stroke } from './stroke';

/** Each point is stored as its step from the one before, which mostly fits in three bytes. */
function writeStroke(writer: PbfWriter, { id, order, nib, color, width, x, y, points }: Stroke) {
  writer.writeVarint(id);
  writer.writeSVarint(id - order);
  writer.writeVarint(NIBS.indexOf(nib));
  writer.writeVarint(INK_COLORS.indexOf(color));
  writer.writeVarint(Math.round(width * GRID));
  writer.writeSVarint(Math.round(x * GRID));
  writer.writeSVarint(Math.round(y * GRID));
  writer.writeVarint(points.length / 3);
  points.forEach((value, at) => writer.writeSVarint(at < 3 ? value : value - points[at - 3]!));
}

/** Each step gives the number of samples that it encoded. */
export function* encodeInSteps(strokes: readonly Stroke[]): Steps<Uint8Array> {
  const writer = new PbfWriter();
  for (const stroke of strokes) {
    writeStroke(writer, stroke);
    yield stroke.points.length / 3;
  }
  return writer.finish();
}

export const encodeStrokes = (strokes: readonly Stroke[]) => atOnce(encodeInSteps(strokes));

/** Most steps take one byte, and those are read here, as a call for each is slow without a JIT. */
function readPoints(reader: PbfReader, length: number): Int32Array {
  const points = new Int32Array(length);
  const { buf } = reader;
  let { pos } = reader;
  for (let at = 0; at < length; at++) {
    let step = buf[pos++]!;
    if (step < 0x80) step = (step >> 1) ^ (0 - (step & 1));
    else {
      reader.pos = pos - 1;
      step = reader.readSVarint();
      pos = reader.pos;
    }
    points[at] = at < 3 ? step : step + points[at - 3]!;
  }
  reader.pos = pos;
  return points;
}

function readStroke(reader: PbfReader): Stroke {
  const id = reader.readVarint();
  const order = id - reader.readSVarint();
  const nib = NIBS[reader.readVarint()];
  const color = INK_COLORS[reader.readVarint()];
  const width = reader.readVarint() / GRID;
  const x = reader.readSVarint() / GRID;
  const y = reader.readSVarint() / GRID;
  const length = reader.readVarint() * 3;
  if (!nib || !color || length === 0 || length > reader.length - reader.pos) {
    throw new Error('Malformed stroke');
  }
  return withBounds({ id, order, nib, color, width, x, y, points: readPoints(reader, length) });
}

/** Throws on bytes that are not strokes. */
export function* readStrokes(bytes: Uint8Array): Generator<Stroke, void> {
  const reader = new PbfReader(bytes);
  while (reader.pos < reader.length) yield readStroke(reader);
}

export const decodeStrokes = (bytes: Uint8Array): Stroke[] => Array.from(readStrokes(bytes));
