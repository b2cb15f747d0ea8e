import { headingOf } from '@/book/headings';
import { findFigure } from '@/book/lookups';
import type { Block, Chapter, Structure } from '@/book/types';
import { nameBlocks } from './nameBlocks';
import { readBlocks, type ChapterSource, type PlacedBlock } from './readBlocks';
import { readStructure } from './readStructure';
import { frontMatterSchema } from './schemas';
import { BookFault, parseYaml, readSource } from './source';

const isDrawn = ({ type }: Block) => type !== 'prose' && type !== 'example';

function checkSections(placed: PlacedBlock[], isKind: boolean): void {
  const marks = placed.filter(({ block }) => headingOf(block) || isDrawn(block));
  marks.forEach(({ block, where }, index) => {
    const next = marks[index + 1];
    // A kind's last section may be about its diagram, which is then its figure.
    const drawn = next ? isDrawn(next.block) : isKind;
    if (headingOf(block) && !drawn) throw new BookFault(where, 'this section has no figure');
  });
}

function checkPlacements(placed: PlacedBlock[], structure: Structure | null, path: string): void {
  const models = placed.filter(({ block }) => block.type === 'model');
  const extra = models[structure ? 1 : 0];
  if (extra) throw new BookFault(extra.where, 'the model is unknown or already placed');
  if (structure && models.length === 0) throw new BookFault(path, 'the model is never placed');
  for (const { block, where } of placed) {
    const only = block.type === 'prose' && block.only;
    if (only && !structure?.arrangements.some(({ id }) => id === only))
      throw new BookFault(where, `the chapter has no arrangement ${only}`);
  }
}

export function readChapter(source: ChapterSource): Omit<Chapter, 'shelfId' | 'order'> {
  const { read, chapterId } = source;
  const path = `${chapterId}/chapter.md`;
  const text = readSource(read, path);
  const head = /^---\n([^]*?)\n---\n/.exec(text);
  if (!head) throw new BookFault(path, 'must begin with front matter between --- lines');
  const { kind, ...front } = parseYaml(head[1]!, frontMatterSchema, path);

  // Blank lines stand in for the front matter, so that faults name the file's own lines.
  const placed = readBlocks(head[0].replace(/.+/g, '') + text.slice(head[0].length), source);
  const blocks = nameBlocks(placed.map(({ block }) => block));
  const structure = kind ? readStructure(read, chapterId) : null;
  checkSections(placed, structure !== null);
  checkPlacements(placed, structure, path);
  if (!structure && !findFigure(blocks, front.thumbnail))
    throw new BookFault(path, '`thumbnail` must name one of the chapter’s figures');
  return { id: chapterId, ...front, kind: kind ?? 'none', blocks, structure };
}
