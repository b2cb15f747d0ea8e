import { SaxesParser } from 'saxes';
import { expandFigure } from '@/book/figureMarkup';
import type { Figure } from '@/book/types';
import { elementFault, textFault } from './portableSvg';
import { BookFault } from './source';

/** Accepts only the SVG that a browser and a device draw alike. */
export function readDrawing(svg: string, where: string): Pick<Figure, 'markup' | 'height'> {
  const parser = new SaxesParser();
  parser.on('error', (error) => {
    throw new BookFault(where, error.message);
  });
  const report = (fault?: string) => fault && parser.fail(fault);
  let runs: string[] = [];
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'text') runs = [];
    report(elementFault(name, attributes));
  });
  parser.on('text', (run) => runs.push(run));
  parser.on('closetag', ({ name }) => name === 'text' && report(textFault(runs)));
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
