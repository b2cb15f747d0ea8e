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
import { editionStyles, variableColors } from './styleSheet';

const bookTitle = i18n.t('learn.bookTitle');
const bookSummary = i18n.t('common.learnSummary');

// Every address is relative, so the folder works wherever it is put.
const linkTo = (href: string) => ({ role: 'link', href }) as const;

const surface: Surface = {
  colors: variableColors,
  markPlace: (place) => ({ id: place }),
  linkToPlace: (place) => linkTo(`#${place}`),
};

/** A chapter's folder shows its main arrangement, and holds a folder for each other one. */
function folderOf({ id, structure }: Chapter, arrangementId?: string): string {
  return arrangementId === structure?.arrangements[0].id ? `${id}/` : `${id}/${arrangementId}/`;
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

interface ChapterPageProps {
  chapter: Chapter;
  arrangement?: Arrangement;
  /** The way from this page up to the contents. */
  root: string;
}

function ChapterPage({ chapter, arrangement, root }: ChapterPageProps) {
  const linkToChapter = (chapterId: string) => linkTo(`${root}${chapterId}/`);
  const linkToArrangement = (id: string, place?: string) =>
    linkTo(root + folderOf(chapter, id) + (place ? `#${place}` : ''));
  return (
    <SurfaceContext value={{ ...surface, linkToChapter, linkToArrangement }}>
      <header>
        <a href={root}>{bookTitle}</a>
      </header>
      <main>
        <ChapterBody chapter={chapter} arrangement={arrangement} />
        <nav className="neighbors" aria-label={i18n.t('learn.chapters')}>
          <ChapterNeighbors chapter={chapter} linkTo={linkToChapter} />
        </nav>
      </main>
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
      </head>
      <body>
        <SurfaceContext value={surface}>{body}</SurfaceContext>
      </body>
    </html>,
  ).replace('<meta charSet', '<meta charset')}`;
}

function chapterFile(chapter: Chapter, arrangement?: Arrangement): [path: string, html: string] {
  const folder = folderOf(chapter, arrangement?.id);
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
    'book.css': web.getSheet().textContent + editionStyles(fontFiles),
  };
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, borderColor: variableColors.faint },
});
