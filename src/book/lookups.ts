import type { Arrangement, Block, Chapter, Figure, StructureRow } from './types';

export function findFigure(blocks: Block[], id: string | undefined): Figure | undefined {
  return blocks
    .flatMap((block) => (block.type === 'figure' ? block.figure : []))
    .find((figure) => figure.id === id);
}

export function findArrangement(
  { structure }: Chapter,
  id?: string | null,
): Arrangement | undefined {
  return structure?.arrangements.find((arrangement) => arrangement.id === id);
}

/** The paragraph that states the thesis, unless it is implied. */
export function thesisRowOf({ rows }: Arrangement): StructureRow | undefined {
  return rows.find(({ moves }) => moves.some(({ term }) => term === 'thesis statement'));
}

/** Each paragraph's name and length, for laying out a plan. */
export function outlineOf({ rows }: Arrangement) {
  return rows.map(({ term, role, weight }) => ({
    name: term.includes(role) ? `${term}:` : `${term}: ${role}`,
    weight,
  }));
}

export type Outline = ReturnType<typeof outlineOf>;
