import type { Block, NamedBlock } from '@/book/types';

const NAMING_WORDS = 4;

function openingOf(block: Block): string {
  switch (block.type) {
    case 'prose':
      return block.markdown.replace(/\]\(.*?\)/g, '');
    case 'figure':
      return block.figure.id;
    case 'example':
      return block.example.title;
    case 'essay':
    case 'references':
      return block.sample.title;
    case 'model':
      return block.type;
  }
}

/** Names each block for its first words, so that a bookmark outlasts edits around it. */
export function nameBlocks(blocks: Block[]): NamedBlock[] {
  const taken = new Set<string>();
  return blocks.map((block) => {
    const words =
      openingOf(block)
        .toLowerCase()
        .replaceAll('’', '')
        .match(/[a-z]+/g) ?? [];
    const name = ['passage', ...words.slice(0, NAMING_WORDS)].join('-');
    let place = name;
    for (let count = 2; taken.has(place); count++) place = `${name}_${count}`;
    taken.add(place);
    return { ...block, place };
  });
}
