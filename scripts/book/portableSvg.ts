// The part of SVG that browsers and both of react-native-svg's native renderers draw alike.
import { figureColors } from '@/book/figureColors';
import { FONT_BY_CLASS } from '@/book/figureMarkup';
import { pathFault } from './pathFault';

const NUMBER = String.raw`(?:\d*\.\d+|\d+)`;
const GAP = String.raw`(?:,\s*|\s+)`;
const numbers = (repeats: string) => `-?${NUMBER}(?:${GAP}-?${NUMBER})${repeats}`;
const TRANSFORM = [
  String.raw`(?:translate|scale)\(${numbers('?')}\)`,
  String.raw`(?:rotate|skewX|skewY)\(${numbers('{0}')}\)`,
  String.raw`rotate\(${numbers('{2}')}\)`,
  String.raw`matrix\(${numbers('{5}')}\)`,
].join('|');

type Rules = Record<string, (value: string) => boolean>;

const matches = (pattern: string) => (value: string) => new RegExp(`^(?:${pattern})$`).test(value);
const isColor = (name = '') => Object.hasOwn(figureColors.light, name);
const isPaint = (value: string) => value === 'none' || isColor(/^var\(--(.+)\)$/.exec(value)?.[1]);
const isCoordinate = matches(`-?${NUMBER}`);
const isSize = matches(NUMBER);
const isPoints = matches(`${numbers('{1}')}(?:${GAP}${numbers('{1}')})+`);

const PAINT: Rules = {
  fill: isPaint,
  'fill-opacity': isSize,
  'fill-rule': matches('nonzero|evenodd'),
  stroke: isPaint,
  'stroke-opacity': isSize,
  'stroke-width': isSize,
  'stroke-linecap': matches('butt|round|square'),
  'stroke-linejoin': matches('miter|round|bevel'),
  'stroke-dasharray': matches(`(?=.*[1-9])${NUMBER}(?:${GAP}${NUMBER})*`),
};
const SHAPE: Rules = {
  ...PAINT,
  opacity: isSize,
  transform: matches(String.raw`(?:(?:${TRANSFORM})\s*)+`),
};
const FONT: Rules = {
  class: (value) => Object.hasOwn(FONT_BY_CLASS, value),
  'font-size': isSize,
  'text-anchor': matches('start|middle|end'),
};
/** A device passes no marker down from a group, and a browser draws none on the other shapes. */
const MARKABLE: Rules = {
  ...SHAPE,
  'marker-end': (value) => isColor(/^url\(#arrow-([a-z]+)\)$/.exec(value)?.[1]),
};
const CORNER = { x: isCoordinate, y: isCoordinate };
const CENTER = { cx: isCoordinate, cy: isCoordinate };

const ELEMENTS: Record<string, Rules> = {
  svg: { xmlns: Boolean, viewBox: Boolean },
  g: { ...SHAPE, ...FONT },
  path: { ...MARKABLE, d: Boolean },
  line: { ...MARKABLE, x1: isCoordinate, y1: isCoordinate, x2: isCoordinate, y2: isCoordinate },
  polyline: { ...MARKABLE, points: isPoints },
  polygon: { ...MARKABLE, points: isPoints },
  rect: { ...SHAPE, ...CORNER, width: isSize, height: isSize, rx: isSize, ry: isSize },
  circle: { ...SHAPE, ...CENTER, r: isSize },
  ellipse: { ...SHAPE, ...CENTER, rx: isSize, ry: isSize },
  text: { ...SHAPE, ...FONT, ...CORNER },
  tspan: { ...PAINT, ...FONT, ...CORNER },
};

export function elementFault(name: string, attributes: Record<string, string>): string | undefined {
  if (!Object.hasOwn(ELEMENTS, name)) return `<${name}> is not supported`;
  const rules = ELEMENTS[name]!;
  for (const [attribute, value] of Object.entries(attributes))
    if (!Object.hasOwn(rules, attribute) || !rules[attribute]!(value))
      return `${attribute}="${value}" is not supported on <${name}>`;
  if (name !== 'path') return;

  const { d = '', 'marker-end': marker } = attributes;
  // Android lists a circular arc as a curve of one point, and its markers read the third.
  if (marker && /a/i.test(d)) return 'an arrowhead on a path with an arc crashes Android: use C';
  return pathFault(d);
}

/** `runs` are the stretches of characters between the tags of one `<text>`. */
export function textFault(runs: string[]): string | undefined {
  // A browser collapses white space. A device keeps it, but drops a run that has nothing else.
  if (/^ | $| {2}|[\t\n]/.test(runs.join('')) || runs.some((run) => !run.trim()))
    return `the text "${runs.join('').trim()}" has white space that a device would draw differently`;
}
