import MarkdownIt from 'markdown-it';
import { linkedChapterId } from '@/book/chapterLink';
import type { Block, Figure } from '@/book/types';
import { readDrawing } from './readDrawing';
import { exampleSchema } from './schemas';
import { BookFault, parseYaml, readSource, type ReadFile } from './source';

const markdown = new MarkdownIt({ html: true });
type Token = ReturnType<typeof markdown.parse>[number];

const PROSE =
  /^(inline|text|softbreak|(paragraph|heading|blockquote|bullet_list|ordered_list|list_item|em|strong|link)_(open|close))$/;

export interface ChapterSource {
  read: ReadFile;
  chapterId: string;
  chapterIds: string[];
}

export interface PlacedBlock {
  block: Block;
  /** Its file and line. */
  where: string;
}

function topLevelGroups(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    if (token.level === 0 && token.nesting >= 0) groups.push([]);
    groups.at(-1)!.push(token, ...(token.children ?? []));
  }
  return groups;
}

function fencedBlock({ info, content }: Token, where: string): Block {
  switch (info.trim()) {
    case 'example':
      return { type: 'example', example: parseYaml(content, exampleSchema, where) };
    case 'diagram':
      return { type: 'diagram', arrangementId: content.trim() };
    case 'model':
      return { type: 'model' };
    default:
      throw new BookFault(where, 'a fenced block must be `example`, `diagram` or `model`');
  }
}

function figureOf(image: Token, { read, chapterId }: ChapterSource, where: string): Figure {
  const id = /^figures\/([a-z0-9-]+)\.svg$/.exec(image.attrGet('src')!)?.[1];
  const caption = image.attrGet('title')?.trim();
  const description = image.content.trim();
  if (!id) throw new BookFault(where, 'a figure must be figures/<name>.svg');
  if (!caption) throw new BookFault(where, `the figure ${id} has no caption`);
  if (!description) throw new BookFault(where, `the figure ${id} has no text alternative`);
  const path = `${chapterId}/figures/${id}.svg`;
  return { id, caption, description, ...readDrawing(readSource(read, path, where), path) };
}

function checkProse(tokens: Token[], { chapterIds }: ChapterSource, where: string): void {
  for (const token of tokens) {
    if (token.type === 'image') throw new BookFault(where, 'a figure needs a paragraph of its own');
    if (!PROSE.test(token.type))
      throw new BookFault(where, `${token.type.replace(/_open$/, '')} is not supported`);
    if (token.type === 'heading_open' && token.markup !== '##')
      throw new BookFault(where, 'a heading must begin with ##');
    const href = token.attrGet('href');
    if (href !== null && !chapterIds.includes(linkedChapterId(href) ?? ''))
      throw new BookFault(where, `the link to ${href} leads to no chapter`);
  }
}

/** One block for each paragraph, heading, list, quotation, figure and fence. */
export function readBlocks(body: string, source: ChapterSource): PlacedBlock[] {
  const lines = body.split('\n');
  return topLevelGroups(markdown.parse(body, {})).map((tokens) => {
    const [first, inline, image] = tokens as [Token, ...Token[]];
    const [start, end] = first.map!;
    const where = `${source.chapterId}/chapter.md, line ${start + 1}`;
    if (first.type === 'fence') return { where, block: fencedBlock(first, where) };
    if (image?.type === 'image' && inline?.children?.length === 1)
      return { where, block: { type: 'figure', figure: figureOf(image, source, where) } };
    checkProse(tokens, source, where);
    return { where, block: { type: 'prose', markdown: lines.slice(start, end).join('\n').trim() } };
  });
}
