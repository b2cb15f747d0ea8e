import type { GlossaryEntry } from '@/book/glossary';
import { loadSearch, type Search } from '@/book/search/loadSearch';
import type { SearchResult } from '@/book/search/result';
import { markedNodes, passMarks } from './marks';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

const definition = ({ term, meaning, example }: GlossaryEntry) =>
  element('article', element('b', term), meaning, element('span', example));

export function startSearch(box: HTMLElement): void {
  const field = box.querySelector('input')!;
  const status = box.querySelector('p')!;
  const list = box.querySelector('#results')!;
  const folders = JSON.parse(box.dataset.folders!) as Record<string, string>;
  let search: Search | undefined;

  function card({ chapter, heading, excerpt, destination, marks }: SearchResult) {
    const { chapterId, arrangementId, place } = destination;
    const folder = folders[`${chapterId}/${arrangementId}`] ?? `${chapterId}/`;
    const words = element('span', ...markedNodes(excerpt));
    const link = element('a', element('small', chapter), element('b', heading), words);
    link.href = `${folder}#${place}`;
    link.dataset.testid = 'book-result';
    link.addEventListener('click', ({ ctrlKey, metaKey, shiftKey }) => {
      const opensHere = !ctrlKey && !metaKey && !shiftKey;
      if (opensHere) passMarks(marks);
    });
    return link;
  }

  function show(message: 'loading' | 'found' | 'none' | 'failed' | null, ...cards: Node[]) {
    status.textContent = message && status.dataset[message]!;
    list.replaceChildren(...cards);
  }

  function update() {
    if (field.value.trim() === '') return show(null);
    if (!search) return show('loading');
    const { terms, results } = search(field.value);
    show(results.length > 0 ? 'found' : 'none', ...terms.map(definition), ...results.map(card));
  }

  async function load() {
    search = await loadSearch();
    update();
  }

  function giveUp() {
    field.disabled = true;
    show('failed');
  }

  field.addEventListener('focus', () => void load().catch(giveUp), { once: true });
  field.addEventListener('input', update);
  if (location.hash === `#${field.id}`) field.focus();
}
