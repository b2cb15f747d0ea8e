import type { FigureColor, FigureColors } from './figureColors';

export const FONT_BY_CLASS: Record<string, string> = {
  strong: 'Inter_600SemiBold',
  words: 'Literata_400Regular',
  aside: 'Literata_400Regular_Italic',
};

const DEFAULTS =
  'fill="none" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" font-family="Inter_400Regular" font-size="14"';

function arrowhead(color: string): string {
  return `<marker id="arrow-${color}" viewBox="0 0 10 10" refX="7" refY="5" markerWidth="5" markerHeight="5" orient="auto"><path d="M0 0.5L10 5L0 9.5z" fill="var(--${color})" stroke="none"/></marker>`;
}

/** Spells out a figure's shorthand, since react-native-svg has no style sheets. */
export function expandFigure(source: string): string {
  const arrowColors = new Set(source.match(/(?<=url\(#arrow-)[a-z]+/g));
  return source
    .replace(/class="(\w+)"/g, (_, name: string) => `font-family="${FONT_BY_CLASS[name]}"`)
    .replace(/<text(?![^>]* fill=)/g, '<text fill="var(--ink)"')
    .replace(/<text(?![^>]* stroke=)/g, '<text stroke="none"')
    .replace(
      /<svg[^>]*>/,
      `$&<defs>${[...arrowColors].map(arrowhead).join('')}</defs><g ${DEFAULTS}>`,
    )
    .replace('</svg>', '</g></svg>');
}

/** Fills in colours. `scope` keeps arrowhead ids apart when a page shows several figures. */
export function colorFigure(markup: string, colors: FigureColors, scope: string): string {
  return markup
    .replace(/var\(--([a-z-]+)\)/g, (_, name: FigureColor) => colors[name])
    .replace(/(#|id=")arrow-/g, `$1${scope}-arrow-`);
}
