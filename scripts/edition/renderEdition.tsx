import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { StyleSheet } from 'react-native';
import { chapters, shelves } from '@/book/contents';
import type { Chapter } from '@/book/types';
import { ChapterCard } from '@/components/learn/ChapterCard';
import { ChapterNeighbors } from '@/components/learn/ChapterNeighbors';
import { BookText } from '@/components/learn/page/BookText';
import { ChapterBody } from '@/components/learn/page/ChapterBody';
import { SurfaceContext, type Surface } from '@/components/learn/page/surface';
import { i18n } from '@/i18n';
import { RADIUS } from '@/theme/metrics';
import { editionStyles, variableColors } from './styleSheet';

const bookTitle = i18n.t('learn.bookTitle');
const bookSummary = i18n.t('common.learnSummary');

// Every address is relative, so the folder works wherever it is put.
const linkTo = (href: string) => ({ role: 'link', href }) as const;
const linkToSibling = (chapterId: string) => linkTo(`../${chapterId}/`);

const surface: Surface = {
  colors: variableColors,
  markPlace: (place) => ({ id: place }),
  linkToPlace: (place) => linkTo(`#${place}`),
  linkToChapter: linkToSibling,
};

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
      </section>
      {shelves.map((shelf) => (
        <section key={shelf.id} data-testid="shelf">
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

function ChapterPage({ chapter }: { chapter: Chapter }) {
  return (
    <>
      <header>
        <a href="../">{bookTitle}</a>
      </header>
      <main>
        <ChapterBody chapter={chapter} />
        <nav aria-label={i18n.t('learn.chapters')}>
          <ChapterNeighbors chapter={chapter} linkTo={linkToSibling} />
        </nav>
      </main>
    </>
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
      </head>
      <body>
        <SurfaceContext value={surface}>{body}</SurfaceContext>
      </body>
    </html>,
  ).replace('<meta charSet', '<meta charset')}`;
}

/** The text of every page and of the style sheet, by path. */
export function renderEdition(fontFiles: string[]): Record<string, string> {
  const pages = chapters.map((chapter) => [
    `${chapter.id}/index.html`,
    page(
      `${chapter.title} · ${bookTitle}`,
      chapter.summary,
      '../',
      <ChapterPage chapter={chapter} />,
    ),
  ]);
  // Only react-native-web has `getSheet`.
  const web = StyleSheet as unknown as { getSheet(): { textContent: string } };
  return {
    ...Object.fromEntries(pages),
    'index.html': page(bookTitle, bookSummary, '', <Contents />),
    'book.css': web.getSheet().textContent + editionStyles(fontFiles),
  };
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, borderColor: variableColors.faint },
});
