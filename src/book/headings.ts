import type { Block, Chapter } from './types';

/** The words of a block that is a `##` heading. */
export function headingOf(block: Block): string | undefined {
  if (block.type !== 'prose' || !block.markdown.startsWith('## ')) return undefined;
  return block.markdown.slice('## '.length).replace(/[_*]/g, '');
}

export function headingsOf({ blocks }: Chapter) {
  return blocks.flatMap((block) => {
    const heading = headingOf(block);
    return heading ? { heading, place: block.place } : [];
  });
}
