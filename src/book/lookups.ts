import type { Arrangement, Block, Figure, Structure } from './types';

export function findFigure(blocks: Block[], id: string | undefined): Figure | undefined {
  return blocks
    .flatMap((block) => (block.type === 'figure' ? block.figure : []))
    .find((figure) => figure.id === id);
}

/** The book's build has checked every id that a chapter gives. */
export function arrangementOf({ arrangements }: Structure, id: string): Arrangement {
  return arrangements.find((arrangement) => arrangement.id === id)!;
}
