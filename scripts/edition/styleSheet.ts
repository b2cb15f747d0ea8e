import { figureColors, type FigureColors } from '@/book/figureColors';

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

/** What the components' own styles leave out: the page around them, and print. */
export const editionStyles = (fontFiles: string[]) => `
${fontFiles.map(fontFace).join('\n')}
:root { color-scheme: light dark; ${declare(figureColors.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${declare(figureColors.dark)} } }
body { padding: 0 16px; background: var(--paper); color: var(--ink); }
header, main { max-width: 51.25rem; margin: 0 auto; }
header a { display: inline-block; padding: 0.9rem 0; color: var(--claim); font: 0.9375rem Inter_600SemiBold, sans-serif; }
.contents, section { display: grid; gap: 16px; }
.contents { gap: 40px; padding: 40px 0; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, max(10rem, 30%)), 1fr)); gap: 16px; }
@media print {
  body { print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  header, nav, ${marked('row-to-model', 'row-to-repair', 'model-to-row', 'repair-to-row')} { display: none !important; }
  ${marked('figure', 'diagram-overview', 'structure-row', 'model-paragraph', 'repair-paragraph', 'sound-text', 'broken-text', 'chapter-card')} { break-inside: avoid; }
  ${marked('model-paragraph', 'repair-paragraph')} { padding-bottom: 20px; }
  div:has(> h2) { break-after: avoid; }
}
`;
