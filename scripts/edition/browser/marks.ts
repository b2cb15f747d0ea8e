import type { Marks } from '@/book/search/result';
import { markWords, type MarkedRun } from '@/book/search/words';

const PREFIX = 'marks:';

export const markedNodes = (runs: MarkedRun[]) =>
  runs.map(({ text, stem }) => {
    if (!stem) return text;
    const mark = Object.assign(document.createElement('mark'), { textContent: text });
    mark.dataset.testid = 'search-mark';
    return mark;
  });

/** The window's name reaches the next page without touching an address, the history or storage. */
export function passMarks(marks: Marks): void {
  window.name = PREFIX + JSON.stringify(marks);
}

function markIn(place: HTMLElement, stems: string[]): void {
  const walker = document.createTreeWalker(place, NodeFilter.SHOW_TEXT);
  const texts: Text[] = [];
  while (walker.nextNode()) texts.push(walker.currentNode as Text);
  for (const text of texts)
    if (!text.parentElement!.closest('svg, mark'))
      text.replaceWith(...markedNodes(markWords(text.data, stems)));
}

export async function showMarks(): Promise<void> {
  if (!window.name.startsWith(PREFIX)) return;
  const passed = window.name.slice(PREFIX.length);
  window.name = '';
  const { stems, places } = JSON.parse(passed) as Marks;
  for (const place of places.flatMap((id) => document.getElementById(id) ?? []))
    markIn(place, stems);

  await document.fonts.ready;
  const passage = document.getElementById(location.hash.slice(1)) ?? document.body;
  passage.scrollIntoView();
  const first = passage.querySelector('mark');
  if (first && first.getBoundingClientRect().bottom > innerHeight)
    first.scrollIntoView({ block: 'center' });
}
