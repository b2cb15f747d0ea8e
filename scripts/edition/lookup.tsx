import { kindChapters } from '@/book/contents';
import { termAddress } from '@/book/glossary';
import { glossary } from '@/book/glossary.generated';
import type { Chapter } from '@/book/types';
import { Definition } from '@/components/learn/lookup/Definition';
import { BookText } from '@/components/learn/page/BookText';
import { Glyph } from '@/components/learn/page/Glyph';
import { i18n } from '@/i18n';
import { addressOf, folderOf, linkTo } from './addresses';

/** Hidden until browser/searchBox.ts has made it work. */
export function SearchBox() {
  const folders = Object.fromEntries(
    kindChapters.flatMap(({ id, structure }) =>
      structure.arrangements.map((one) => [`${id}/${one.id}`, folderOf(id, one.id)]),
    ),
  );
  return (
    <section role="search" hidden data-scripted data-folders={JSON.stringify(folders)}>
      <input
        id="search"
        type="search"
        data-testid="book-search"
        aria-label={i18n.t('lookup.search')}
        placeholder={i18n.t('lookup.search')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect="off"
        spellCheck={false}
      />
      <p
        role="status"
        data-loading={i18n.t('lookup.loading')}
        data-found={i18n.t('lookup.results')}
        data-none={i18n.t('lookup.noMatch')}
        data-failed={i18n.t('lookup.reload')}
      />
      <div id="results" />
    </section>
  );
}

/** The meaning of each term that a chapter links, for its script to open in place. */
export function TermPopovers({ chapter, root }: { chapter: Chapter; root: string }) {
  const text = chapter.blocks.map((block) => block.type === 'prose' && block.markdown).join();
  return glossary
    .filter(({ id }) => text.includes(`(${termAddress(id)})`))
    .map((entry) => (
      <div
        key={entry.id}
        id={`term-${entry.id}`}
        popover="auto"
        role="dialog"
        aria-label={entry.term}
      >
        <button autoFocus popoverTarget={`term-${entry.id}`} aria-label={i18n.t('common.close')}>
          <Glyph name="cross" color="ink" />
        </button>
        <Definition
          entry={entry}
          link={
            entry.taught.chapterId === chapter.id
              ? undefined
              : linkTo(root + addressOf(entry.taught))
          }
        />
      </div>
    ));
}

export function Glossary() {
  const firstOfEachLetter = glossary.filter(
    ({ id }, index) => id[0] !== glossary[index - 1]?.id[0],
  );
  return (
    <main className="glossary">
      <BookText variant="title" headingLevel={1}>
        {i18n.t('lookup.glossary')}
      </BookText>
      <BookText variant="prose" color="muted">
        {i18n.t('lookup.glossarySummary')}
      </BookText>
      <nav className="links" aria-label={i18n.t('lookup.findTerm')}>
        {firstOfEachLetter.map(({ id }) => (
          <a key={id} href={`#${id}`}>
            {id.charAt(0).toUpperCase()}
          </a>
        ))}
      </nav>
      {glossary.map((entry) => (
        <article key={entry.id} id={entry.id}>
          <Definition entry={entry} link={linkTo(`../${addressOf(entry.taught)}`)} />
        </article>
      ))}
    </main>
  );
}
