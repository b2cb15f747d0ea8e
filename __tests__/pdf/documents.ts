import { strokeThrough } from '@/ink/stroke';
import { Draft } from '@/notebook/document/draft';
import { add } from '@/notebook/document/commands';

let nextId = 1;
export const ink = (spots, style = {}, pressure = 0.5) =>
  strokeThrough(
    spots.map(([x, y]) => ({ x, y, pressure })),
    { nib: 'pen', color: 'default', width: 4, ...style },
    nextId++,
  );
export const across = (y, style?) =>
  ink(
    [100, 200, 300].map((x) => [x, y]),
    style,
  );
export const down = (x, top, bottom, style?) =>
  ink(
    [top, bottom].map((y) => [x, y]),
    style,
  );
export const typed = (text, x = 36, y = 48) => ({
  id: `${nextId++}`,
  x,
  y,
  width: 500,
  text,
  fontSize: 14,
});

export function documentOf(added, paper = 'plain') {
  const draft = new Draft();
  draft.perform(add(added));
  return { info: { title: 'Essay', paper, pageColor: 'black' }, draft };
}
