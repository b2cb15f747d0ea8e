import MarkdownIt from 'markdown-it';
import { headingOf } from '@/book/headings';
import { places } from '@/book/places';
import { textOf } from '@/book/runs';
import type { Passage, Section } from '@/book/search/searchIndex';
import type { Arrangement, Block, Chapter, Figure } from '@/book/types';
import { i18n } from '@/i18n';

const markdown = new MarkdownIt();

/** Runs texts together, closing each that has no mark of its own. */
const sentences = (...texts: (string | undefined)[]) =>
  texts.flatMap((text) => (text ? text.replace(/\w$/, '$&.') : [])).join(' ');

const plainText = (source: string) =>
  markdown
    .parse(source, {})
    .flatMap(({ children }) =>
      children
        ? children.map(({ type, content }) => (type === 'softbreak' ? ' ' : content)).join('')
        : [],
    )
    .join(' ');

const labelsOf = ({ markup }: Figure) =>
  (markup.match(/<text[^]*?<\/text>/g) ?? [])
    .map((label) => label.replace(/<[^>]*>/g, '').replaceAll('&amp;', '&'))
    .join(' ');

function textOfBlock(block: Exclude<Block, { type: 'model' }>): string {
  switch (block.type) {
    case 'prose':
      return plainText(block.markdown);
    case 'figure':
      return sentences(block.figure.caption, block.figure.description, labelsOf(block.figure));
    case 'example': {
      const { title, context, options } = block.example;
      return sentences(title, context, ...options.flatMap(({ text, reason }) => [text, reason]));
    }
    case 'essay':
    case 'references':
      return sentences(block.sample.title, ...block.sample.paragraphs.map(textOf));
  }
}

function diagramPassages(arrangement: Arrangement, breaksWhen?: string): Passage[] {
  const { id, name, chooseWhen, silhouette, impliedThesis, rows } = arrangement;
  return [
    { place: places.opening, text: sentences(name, chooseWhen) },
    ...rows.map(({ paragraphIndex, role, term, purpose, repeats, moves, breakingMistake }) => ({
      place: places.row(id, paragraphIndex),
      text: sentences(
        ...new Set([role, term]),
        purpose,
        repeats,
        ...moves.flatMap((move) => [
          move.term ? `${move.name} (${move.term}).` : move.name,
          move.detail,
          move.starter,
        ]),
        breakingMistake,
      ),
    })),
    { place: places.notes, text: sentences(impliedThesis, silhouette.caption, breaksWhen) },
  ];
}

function modelPassages({ model: { title, note, paragraphs } }: Arrangement): Passage[] {
  return [
    { place: places.modelEssay, text: sentences(title, note) },
    ...paragraphs.flatMap(({ runs, broken, repaired, reason }, index) => [
      { place: places.model(index + 1), text: textOf(runs) },
      {
        place: places.repair(index + 1),
        text: sentences(textOf(broken), textOf(repaired), reason),
      },
    ]),
  ];
}

/** All of a chapter's words, grouped as search results show them. */
export function sectionsOf({ id, order, title, summary, blocks, structure }: Chapter): Section[] {
  const inChapter = {
    chapterId: id,
    chapter: i18n.t('learn.numberedTitle', { number: order, title }),
  };
  const opening = [{ place: places.opening, text: sentences(title, summary) }];
  const sections: Section[] = [
    {
      ...inChapter,
      chapter: i18n.t('learn.chapter', { number: order }),
      part: 'opening',
      heading: title,
      passages: opening,
    },
  ];
  for (const block of blocks) {
    const { place, only: arrangementId } = block;
    const heading = headingOf(block);
    if (heading)
      sections.push({ ...inChapter, part: 'text', heading, headingPlace: place, passages: [] });
    else if (block.type !== 'model') {
      const drawn = block.type === 'figure' || undefined;
      sections.at(-1)!.passages.push({ place, arrangementId, text: textOfBlock(block), drawn });
    }
  }
  structure?.arrangements.forEach((arrangement, index) => {
    const { id: arrangementId, name } = arrangement;
    const add = (part: Section['part'], heading: string, passages: Passage[]) =>
      sections.push({
        ...inChapter,
        part,
        heading,
        passages: passages.map((passage) => ({ ...passage, arrangementId })),
      });
    const breaksWhen = index === 0 ? structure.breaksWhen : undefined;
    add('diagram', i18n.t('lookup.diagramOf', { name }), diagramPassages(arrangement, breaksWhen));
    add('model', i18n.t('learn.modelOf', { name }), modelPassages(arrangement));
  });
  return sections.filter(({ passages }) => passages.length > 0);
}
