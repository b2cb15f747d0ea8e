import { kindChapters } from '@/book/contents';
import { figureColors, MARK_COLORS, type FigureColors } from '@/book/figureColors';
import { STICKY_HEIGHT, TWO_COLUMNS } from '@/components/learn/diagram/StructureDiagram';
import { RADIUS, SPACING } from '@/theme/metrics';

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

/** Search, the glossary and a term's popover. */
const lookupStyles = `
mark { border-radius: 3px; background: ${MARK_COLORS.backgroundColor}; color: ${MARK_COLORS.color}; }
[role='search'] { margin-top: -32px; font: 1rem/1.5 Inter_400Regular, sans-serif; }
[role='search'] > :not(input):empty, [role='search']:has(#results > *) ~ section { display: none; }
[role='search'] p, ::placeholder { margin: 0; color: var(--muted); }
#search { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 20px; border: 1px solid var(--muted); border-radius: 999px; appearance: none; background: none; color: inherit; font: inherit; scroll-margin: ${SPACING}px; }
#results { display: grid; gap: 12px; overflow-wrap: anywhere; }
#results > * { display: grid; gap: 2px; padding: 12px ${SPACING}px; border: 1px solid var(--faint); border-radius: ${RADIUS}px; color: inherit; text-decoration: none; }
#results small { color: var(--muted); font: 0.75rem/1.5 Inter_600SemiBold, sans-serif; letter-spacing: 0.5px; text-transform: uppercase; }
#results b { color: var(--claim); font: 1rem/1.5 Inter_600SemiBold, sans-serif; }
#results span { font: 1rem/1.6 Literata_400Regular, serif; }
#results article, .glossary :target { background: var(--claim-tint); }
.glossary { display: grid; max-width: 42rem; padding: 24px 0; }
.glossary nav { column-gap: 0; margin: 12px 0; }
.glossary nav a { min-width: 2.75rem; text-align: center; }
.glossary article { margin: 0 -8px; padding: 14px 8px 2px; border-top: 1px solid var(--faint); break-inside: avoid; }
[popover] { box-sizing: border-box; width: min(28rem, 100% - ${2 * SPACING}px); max-height: 90%; padding: ${SPACING}px ${SPACING}px 4px; border: 1px solid var(--faint); border-radius: 16px; background: var(--paper); }
[popover]::backdrop { background: rgb(0 0 0 / 45%); }
[popover] h2 { padding-right: 32px; }
[popover] button { position: absolute; top: 4px; right: 4px; z-index: 1; display: grid; place-content: center; width: 44px; height: 44px; border: 0; background: none; cursor: pointer; }`;

/** What the components' own styles leave out: the page around them, and print. */
export const editionStyles = (fontFiles: string[]) => `
${fontFiles.map(fontFace).join('\n')}
:root { color-scheme: light dark; ${declare(figureColors.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${declare(figureColors.dark)} } }
body { padding: 0 ${SPACING}px; background: var(--paper); color: var(--ink); }
header, main { max-width: 70rem; margin: 0 auto; }
[hidden] { display: none !important; }
.links { display: flex; flex-wrap: wrap; column-gap: 12px; }
header a:first-child { margin-right: auto; }
.links a { padding: 0.9rem 0; color: var(--claim); font: 0.9375rem Inter_600SemiBold, sans-serif; }
.contents, section { display: grid; gap: 16px; }
.contents { max-width: 51.25rem; gap: 40px; padding: 40px 0; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, max(8.5rem, 30%)), 1fr)); gap: 16px; }
${diagramStyles}
${lookupStyles}
@media print {
  body { print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  header, .neighbors, ${marked('diagram-hint', 'model-switch', 'row-to-model', 'row-to-repair', 'model-to-row', 'repair-to-row')} { display: none !important; }
  ${marked('figure', 'sticky-head', 'structure-row', 'model-paragraph', 'repair-paragraph', 'sound-text', 'broken-text', 'chapter-card')} { break-inside: avoid; }
  ${marked('model-paragraph', 'repair-paragraph')} { padding-bottom: 20px; }
  div:has(> h2) { break-after: avoid; }
}
`;
