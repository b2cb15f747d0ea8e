import type { TextBlock } from '../document/marks';

/** In layout points. */
const SMALLEST_READABLE = 10;

export const isReadableAt = ({ fontSize }: Pick<TextBlock, 'fontSize'>, scale: number) =>
  fontSize * scale >= SMALLEST_READABLE;

/** Whether a block is too small to be typed at this zoom, and too wide for `room` at actual size. */
export const isCramped = (block: TextBlock, scale: number, room: number) =>
  !isReadableAt(block, scale) && block.width > room;
