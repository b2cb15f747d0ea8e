import { SaxesParser } from 'saxes';
import { figureColors } from '@/book/figureColors';
import { expandFigure, FONT_BY_CLASS } from '@/book/figureMarkup';
import type { Figure } from '@/book/types';
import { BookFault } from './source';

const ELEMENTS = 'svg g path line polyline polygon rect circle ellipse text tspan'.split(' ');

const isColor = (name = '') => Object.hasOwn(figureColors.light, name);

function isAllowed(attribute: string, value: string): boolean {
  if (attribute === 'fill' || attribute === 'stroke')
    return value === 'none' || isColor(/^var\(--(.+)\)$/.exec(value)?.[1]);
  if (attribute === 'marker-end') return isColor(/^url\(#arrow-([a-z]+)\)$/.exec(value)?.[1]);
  if (attribute === 'class') return Object.hasOwn(FONT_BY_CLASS, value);
  return !/^(style$|on|href$|id$)/.test(attribute);
}

/** Accepts only the SVG that a browser and a device draw alike. */
export function readDrawing(svg: string, where: string): Pick<Figure, 'markup' | 'height'> {
  const parser = new SaxesParser();
  parser.on('error', (error) => {
    throw new BookFault(where, error.message);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (!ELEMENTS.includes(name)) parser.fail(`<${name}> is not supported`);
    for (const [attribute, value] of Object.entries(attributes))
      if (!isAllowed(attribute, value)) parser.fail(`${attribute}="${value}" is not supported`);
  });
  parser.write(svg).close();

  const height = Number(/<svg[^>]* viewBox="0 0 360 (\d+)"/.exec(svg)?.[1]);
  if (!(height >= 160 && height <= 420))
    throw new BookFault(where, 'needs viewBox="0 0 360 H", with H from 160 to 420');
  // react-native-svg shows an entity as it is typed, and reads a bare ampersand as itself.
  const entity = /&(?!amp;)[^;]+;/.exec(svg);
  if (entity) throw new BookFault(where, `type the character itself in place of ${entity[0]}`);
  return {
    height,
    markup: expandFigure(svg.replaceAll('&amp;', '&').replace(/>\s*\n\s*</g, '><')),
  };
}
