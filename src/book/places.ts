/**
 * Names for the places in a chapter. They are link targets, and what a bookmark holds. Each block
 * of the text also carries a name of its own.
 */
export const places = {
  opening: 'opening',
  shape: (arrangementId: string) => `${arrangementId}-shape`,
  row: (arrangementId: string, paragraph: number) => `${arrangementId}-${paragraph}`,
  /** Only where a diagram's notes follow its rows. Elsewhere they are on the first screen. */
  notes: 'diagram-notes',
  modelEssay: 'passage-model',
  model: (paragraph: number) => `model-${paragraph}`,
  repair: (paragraph: number) => `repair-${paragraph}`,
};

/** A place, and how far down it the reader is, as a share of its height. */
export interface Bookmark {
  place: string;
  scrollOffset: number;
}

/** A place anywhere in the book, with the arrangement that shows it if only one does. */
export interface Destination {
  chapterId: string;
  arrangementId?: string;
  place: string;
  scrollOffset?: number;
}

export interface PlaceSpan {
  place: string;
  top: number;
  height: number;
}

/** A place ends where a smaller one begins inside it or beside it. */
function ownHeight({ top, height }: PlaceSpan, spans: PlaceSpan[]): number {
  const later = spans.filter((span) => span.top >= top && span.height < height);
  return Math.min(height, ...later.map((span) => span.top - top));
}

/** The place at the top of the window. Unlike a distance, it survives a change of width. */
export function bookmarkAt(spans: PlaceSpan[], scrollTop: number): Bookmark {
  const [span] = spans
    // Scrolling to a place stops on a whole pixel, which may be just short of it.
    .filter(({ top, height }) => top < scrollTop + 1 && height > 0)
    .sort((a, b) => b.top - a.top || a.height - b.height);
  if (!span) return { place: places.opening, scrollOffset: 0 };
  return { place: span.place, scrollOffset: (scrollTop - span.top) / ownHeight(span, spans) };
}

export function scrollTopOf(spans: PlaceSpan[], { place, scrollOffset }: Bookmark): number {
  const span = spans.find((candidate) => candidate.place === place);
  return span ? span.top + scrollOffset * ownHeight(span, spans) : 0;
}
