import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { StyleSheet } from 'react-native';
import { chapters, shelves } from '@/book/contents';
import type { Arrangement, Chapter } from '@/book/types';
import { ChapterCard } from '@/components/learn/ChapterCard';
import { ChapterNeighbors } from '@/components/learn/ChapterNeighbors';
import { BookText } from '@/components/learn/page/BookText';
import { ChapterBody } from '@/components/learn/page/ChapterBody';
import { SurfaceContext, type Surface } from '@/components/learn/page/surface';
import { i18n } from '@/i18n';
import { RADIUS } from '@/theme/metrics';
import { folderOf, linkTo } from './addresses';
import { Glossary, SearchBox, TermPopovers } from './lookup';
import { editionStyles, variableColors } from './styleSheet';

const bookTitle = i18n.t('learn.bookTitle');
const bookSummary = i18n.t('common.learnSummary');

/** The page for a wrong address is served at any depth, so it alone must know where the book is. */
const publishedAt = process.env.EXPO_PUBLIC_BOOK_URL;
const absoluteRoot = publishedAt ? new URL(publishedAt).pathname : '/book/';

const surface: Surface = {
  colors: variableColors,
  markPlace: (place) => ({ id: place }),
  linkToPlace: (place) => linkTo(`#${place}`),
};

function Header({ root }: { root: string }) {
  return (
    <header className="links">
      <a href={root}>{bookTitle}</a>
      <a href={`${root}#search`} hidden data-scripted>
        {i18n.t('lookup.searchLink')}
      </a>
      <a href={`${root}glossary/`}>{i18n.t('lookup.glossary')}</a>
    </header>
  );
}

function MissingPage() {
  return (
    <main className="contents">
      <section>
        <BookText variant="title" headingLevel={1}>
          {i18n.t('lookup.notFound')}
        </BookText>
        <BookText variant="prose">{i18n.t('lookup.noSuchPage')}</BookText>
        <div className="links">
          <a href={absoluteRoot}>{i18n.t('learn.seeShelves')}</a>
        </div>
      </section>
    </main>
  );
}

function Contents() {
  return (
    <main className="contents">
      <section>
        <BookText variant="title" headingLevel={1}>
          {bookTitle}
        </BookText>
        <BookText variant="prose" color="muted">
          {bookSummary}
        </BookText>
        <div className="links">
          {shelves.map(({ id, shortTitle }) => (
            <a key={id} href={`#${id}`} data-testid="shelf-link">
              {shortTitle}
            </a>
          ))}
          <a href="glossary/">{i18n.t('lookup.glossary')}</a>
        </div>
      </section>
      <SearchBox />
      {shelves.map((shelf) => (
        <section key={shelf.id} id={shelf.id} data-testid="shelf">
          <BookText variant="heading" headingLevel={2}>
            {shelf.title}
          </BookText>
          <div className="cards">
            {shelf.chapters.map((chapter) => (
              <ChapterCard
                key={chapter.id}
                chapter={chapter}
                link={linkTo(`${chapter.id}/`)}
                style={styles.card}
              />
            ))}
          </div>
        </section>
      ))}
    </main>
  );
}

interface ChapterPageProps {
  chapter: Chapter;
  arrangement?: Arrangement;
  /** The way from this page up to the contents. */
  root: string;
}

function ChapterPage({ chapter, arrangement, root }: ChapterPageProps) {
  const linkToChapter = (chapterId: string) => linkTo(`${root}${chapterId}/`);
  const linkToArrangement = (id: string, place?: string) =>
    linkTo(root + folderOf(chapter.id, id) + (place ? `#${place}` : ''));
  const linkToTerm = (id: string) => linkTo(`${root}glossary/#${id}`);
  return (
    <SurfaceContext value={{ ...surface, linkToChapter, linkToTerm, linkToArrangement }}>
      <main>
        <ChapterBody chapter={chapter} arrangement={arrangement} />
        <nav className="neighbors" aria-label={i18n.t('learn.chapters')}>
          <ChapterNeighbors chapter={chapter} linkTo={linkToChapter} />
        </nav>
      </main>
      <TermPopovers chapter={chapter} root={root} />
    </SurfaceContext>
  );
}

function page(title: string, summary: string, root: string, body: ReactNode): string {
  return `<!doctype html>${renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="description" content={summary} />
        <title>{title}</title>
        <link rel="stylesheet" href={`${root}book.css`} />
        {/* Without this a browser asks the host's root, which may belong to someone else. */}
        <link rel="icon" href="data:," />
        <script type="module" src={`${root}scripts/book.js`} />
      </head>
      <body>
        {root && <Header root={root} />}
        <SurfaceContext value={surface}>{body}</SurfaceContext>
      </body>
    </html>,
  ).replace('<meta charSet', '<meta charset')}`;
}

function chapterFile(chapter: Chapter, arrangement?: Arrangement): [path: string, html: string] {
  const folder = folderOf(chapter.id, arrangement?.id);
  const root = folder.replace(/[^/]+/g, '..');
  const title = [chapter.title, arrangement?.name, bookTitle].filter(Boolean).join(' · ');
  const body = <ChapterPage chapter={chapter} arrangement={arrangement} root={root} />;
  return [`${folder}index.html`, page(title, chapter.summary, root, body)];
}

/** The text of every page and of the style sheet, by path. */
export function renderEdition(fontFiles: string[]): Record<string, string> {
  const pages = chapters.flatMap((chapter) =>
    (chapter.structure?.arrangements ?? [undefined]).map((one) => chapterFile(chapter, one)),
  );
  // Only react-native-web has `getSheet`.
  const web = StyleSheet as unknown as { getSheet(): { textContent: string } };
  return {
    ...Object.fromEntries(pages),
    'index.html': page(bookTitle, bookSummary, '', <Contents />),
    'glossary/index.html': page(
      `${i18n.t('lookup.glossary')} · ${bookTitle}`,
      i18n.t('lookup.glossarySummary'),
      '../',
      <Glossary />,
    ),
    '404.html': page(i18n.t('lookup.notFound'), bookSummary, absoluteRoot, <MissingPage />),
    'book.css': web.getSheet().textContent + editionStyles(fontFiles),
  };
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, borderColor: variableColors.faint },
});
