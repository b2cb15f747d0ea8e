import { kindChapters } from '@/book/contents';
import { figureColors, type FigureColors } from '@/book/figureColors';
import { STICKY_HEIGHT, TWO_COLUMNS } from '@/components/learn/diagram/StructureDiagram';
import { SPACING } from '@/theme/metrics';

/** With no script to read the colour scheme, every colour is a variable that CSS switches. */
export const variableColors = Object.fromEntries(
  Object.keys(figureColors.light).map((name) => [name, `var(--${name})`]),
) as FigureColors;

const declare = (colors: FigureColors) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

const fontFace = (file: string) =>
  `@font-face { font-family: ${file.replace('.ttf', '')}; src: url(fonts/${file}); font-display: swap; }`;

const marked = (...testIDs: string[]) => testIDs.map((id) => `[data-testid='${id}']`).join(', ');

const MOST_PARAGRAPHS = Math.max(
  ...kindChapters.flatMap(({ structure }) => structure.arrangements.map(({ rows }) => rows.length)),
);
const paragraphs = Array.from({ length: MOST_PARAGRAPHS }, (_, index) => index + 1);
const TWO_COLUMN_WINDOW = `(min-width: ${(TWO_COLUMNS + 2 * SPACING) / 16}em)`;

/** Outlines a piece while its row crosses a line near the top of the window. */
const markInView = (number: number) => `
    ${marked('structure-row')}:nth-child(${number}) { view-timeline-name: --row-${number}; view-timeline-inset: 250px calc(100% - 250px); }
    ${marked(`silhouette-piece-${number}`)} { animation: in-view; animation-timeline: --row-${number}; }`;

/** Does for the diagram what the app does by measuring its window and following the scroll. */
const diagramStyles = `
@keyframes in-view { from, to { stroke-width: 6px; } }
@media screen and ${TWO_COLUMN_WINDOW} and (min-height: ${STICKY_HEIGHT}px) {
  ${marked('sticky-head')} { position: sticky; top: 0; z-index: 1; }
  @supports (timeline-scope: --row-1) {
    ${marked('row-to-shape')} { display: none; }
    ${marked('structure-diagram')} { timeline-scope: ${paragraphs.map((number) => `--row-${number}`).join(', ')}; }${paragraphs.map(markInView).join('')}
  }
}
@media not all and ${TWO_COLUMN_WINDOW} {
  ${marked('diagram-aside')} { display: contents; }
  ${marked('sticky-head', 'diagram-notes')} { width: 100%; }
  ${marked('diagram-notes')} { order: 1; }
  ${marked('diagram-overview')} { max-width: max(19rem, 60%); }
  ${marked('arrangement-thumbnail')} { display: none; }
}`;

/** What the components' own styles leave out: the page around them, and print. */
export const editionStyles = (fontFiles: string[]) => `
${fontFiles.map(fontFace).join('\n')}
:root { color-scheme: light dark; ${declare(figureColors.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${declare(figureColors.dark)} } }
body { padding: 0 ${SPACING}px; background: var(--paper); color: var(--ink); }
header, main { max-width: 70rem; margin: 0 auto; }
header a { display: inline-block; padding: 0.9rem 0; color: var(--claim); font: 0.9375rem Inter_600SemiBold, sans-serif; }
.contents, section { display: grid; gap: 16px; }
.contents { max-width: 51.25rem; gap: 40px; padding: 40px 0; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, max(10rem, 30%)), 1fr)); gap: 16px; }
${diagramStyles}
@media print {
  body { print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  header, .neighbors, ${marked('diagram-hint', 'model-switch', 'row-to-model', 'row-to-repair', 'model-to-row', 'repair-to-row')} { display: none !important; }
  ${marked('figure', 'sticky-head', 'structure-row', 'model-paragraph', 'repair-paragraph', 'sound-text', 'broken-text', 'chapter-card')} { break-inside: avoid; }
  ${marked('model-paragraph', 'repair-paragraph')} { padding-bottom: 20px; }
  div:has(> h2) { break-after: avoid; }
}
`;
