// The edition's one script. Every page reads without it.
import { showMarks } from './marks';
import { startSearch } from './searchBox';

for (const part of document.querySelectorAll<HTMLElement>('[data-scripted]')) part.hidden = false;

// A term is a link to the glossary, which is followed where there are no popovers.
for (const term of document.querySelectorAll<HTMLAnchorElement>('[data-testid=term]'))
  term.addEventListener('click', (event) => {
    const meaning = document.getElementById(`term-${term.hash.slice(1)}`);
    if (!meaning?.popover) return;
    event.preventDefault();
    meaning.showPopover();
  });

const searchBox = document.querySelector<HTMLElement>('[role=search]');
if (searchBox) startSearch(searchBox);
else void showMarks();
