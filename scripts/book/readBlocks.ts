import MarkdownIt from 'markdown-it';
import { linkedChapterId } from '@/book/chapterLink';
import type { Block, Figure } from '@/book/types';
import { readDrawing } from './readDrawing';
import { readEssay, readReferences } from './readSample';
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

function proseOf([first]: Token[], text: string) {
  const lines = text.split('\n').slice(...first!.map!);
  return { type: 'prose', markdown: lines.join('\n').trim() } as const;
}

function arrangementProse(only: string, text: string, source: ChapterSource, where: string) {
  const groups = topLevelGroups(markdown.parse(text, {}));
  if (groups.length === 0) throw new BookFault(where, 'the `only` block is empty');
  return groups.map((tokens): Block => {
    if (tokens[0]!.type !== 'paragraph_open' || tokens.some(({ type }) => type === 'image'))
      throw new BookFault(where, 'an `only` block holds nothing but paragraphs');
    checkProse(tokens, source, where);
    return { ...proseOf(tokens, text), only };
  });
}

function fencedBlocks({ info, content }: Token, source: ChapterSource, where: string): Block[] {
  const type = info.trim();
  const only = /^only\s+(\S+)$/.exec(type)?.[1];
  if (only) return arrangementProse(only, content, source, where);
  switch (type) {
    case 'example':
      return [{ type, example: parseYaml(content, exampleSchema, where) }];
    case 'essay':
      return [{ type, sample: readEssay(content, where) }];
    case 'references':
      return [{ type, sample: readReferences(content, where) }];
    case 'model':
      return [{ type }];
    default:
      throw new BookFault(
        where,
        'a fenced block must be `example`, `essay`, `references`, `model` or `only <arrangement>`',
      );
  }
}

function blocksOf(tokens: Token[], body: string, source: ChapterSource, where: string): Block[] {
  const [first, inline, image] = tokens as [Token, ...Token[]];
  if (first.type === 'fence') return fencedBlocks(first, source, where);
  if (image?.type === 'image' && inline?.children?.length === 1)
    return [{ type: 'figure', figure: figureOf(image, source, where) }];
  checkProse(tokens, source, where);
  return [proseOf(tokens, body)];
}

/** One block for each paragraph, heading, list, quotation, figure and fence. */
export function readBlocks(body: string, source: ChapterSource): PlacedBlock[] {
  return topLevelGroups(markdown.parse(body, {})).flatMap((tokens) => {
    const where = `${source.chapterId}/chapter.md, line ${tokens[0]!.map![0] + 1}`;
    return blocksOf(tokens, body, source, where).map((block) => ({ block, where }));
  });
}
