/** Names for the places in a chapter. They are link targets, and what a bookmark holds. */
export const places = {
  opening: 'opening',
  block: (index: number) => `passage-${index + 1}`,
  shape: (arrangementId: string) => `${arrangementId}-shape`,
  row: (arrangementId: string, paragraph: number) => `${arrangementId}-${paragraph}`,
  model: (paragraph: number) => `model-${paragraph}`,
  repair: (paragraph: number) => `repair-${paragraph}`,
};

/** A place, and how far down it the reader is, as a share of its height. */
export interface Bookmark {
  place: string;
  scrollOffset: number;
}

export interface PlaceSpan {
  place: string;
  top: number;
  height: number;
}

/** The place at the top of the window. Unlike a distance, it survives a change of width. */
export function bookmarkAt(spans: PlaceSpan[], scrollTop: number): Bookmark {
  const [span] = spans
    .filter(({ top, height }) => top <= scrollTop && height > 0)
    .sort((a, b) => b.top - a.top);
  if (!span) return { place: places.opening, scrollOffset: 0 };
  return { place: span.place, scrollOffset: (scrollTop - span.top) / span.height };
}

export function scrollTopOf(spans: PlaceSpan[], { place, scrollOffset }: Bookmark): number {
  const span = spans.find((candidate) => candidate.place === place);
  return span ? span.top + scrollOffset * span.height : 0;
}
