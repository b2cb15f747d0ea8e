import { places, type Destination } from '../places';
import { sliceRuns, textOf } from '../runs';
import type { Section } from './searchIndex';
import { markWords, type MarkedRun } from './words';

/** In characters: an excerpt, and how much of it may come before the first mark. */
const EXCERPT = { length: 170, lead: 80 };
/** About what a small phone shows of a passage. */
const SCREENFUL = 400;
/** A favored passage counts as having this many more of the query's words. */
const FAVOR = 1.5;
/** A figure's labels make a poor excerpt, so it loses a tie. */
const FIGURE_HANDICAP = 0.25;

/** The words to mark on a page, and the places in which to mark them. */
export interface Marks {
  stems: string[];
  places: string[];
}

export interface SearchResult extends Pick<Section, 'chapter' | 'heading'> {
  excerpt: MarkedRun[];
  destination: Destination;
  marks: Marks;
}

/** Where the most of the stems first stand close together, and how many they are. */
function bestMatch(runs: MarkedRun[]) {
  let best = { offset: 0, count: 0 };
  let offset = 0;
  const lastSeen = new Map<string, number>();
  for (const { text, stem } of runs) {
    if (stem) {
      lastSeen.set(stem, offset);
      const near = [...lastSeen.values()].filter(
        (at) => offset - at < EXCERPT.length - EXCERPT.lead,
      );
      if (near.length > best.count) best = { offset: Math.min(...near), count: near.length };
    }
    offset += text.length;
  }
  return best;
}

function excerptAt(runs: MarkedRun[], offset: number): MarkedRun[] {
  const text = textOf(runs);
  const from = offset > EXCERPT.lead ? text.lastIndexOf(' ', offset - EXCERPT.lead / 2) + 1 : 0;
  const to = text.indexOf(' ', from + EXCERPT.length);
  return [
    ...(from > 0 ? [{ text: '… ' }] : []),
    ...sliceRuns(runs, from, to < 0 ? Infinity : to),
    ...(to < 0 ? [] : [{ text: '\u00a0…' }]),
  ];
}

/** A section's best passage. The `favored` place defines a term in the query, or quotes the query. */
export function resultIn(section: Section, stems: string[], favored?: string): SearchResult {
  const { chapterId, chapter, heading, headingPlace, passages } = section;
  const { passage, runs, offset } = passages
    .map((passage) => {
      const runs = markWords(passage.text, stems);
      const { offset, count } = bestMatch(runs);
      return {
        passage,
        runs,
        offset,
        count:
          count + (passage.place === favored ? FAVOR : 0) - (passage.drawn ? FIGURE_HANDICAP : 0),
      };
    })
    .reduce((best, next) => (next.count > best.count ? next : best));
  const { arrangementId, text, drawn } = passage;
  const scrollOffset = drawn || offset < SCREENFUL ? 0 : (offset - SCREENFUL / 2) / text.length;
  const underHeading = passage === passages[0] && scrollOffset === 0;
  const place = (underHeading && headingPlace) || passage.place;
  const marked = passages.map(({ place }) => place).concat(headingPlace ?? []);
  if (section.part === 'diagram') marked.push(places.shape(arrangementId!));
  return {
    chapter,
    heading,
    excerpt: excerptAt(runs, offset),
    destination: { chapterId, arrangementId, place, scrollOffset },
    marks: { stems, places: marked },
  };
}
