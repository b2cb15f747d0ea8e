import type { Chapter } from '@/book/types';
import { sharedMovesSchema } from './schemas';
import { readYaml, type ReadFile } from './source';

const PATH = 'moves.yaml';

const moveNames = ({ structure }: Chapter) =>
  (structure?.arrangements ?? [])
    .flatMap(({ rows }) => rows)
    .flatMap(({ moves }) => moves.map(({ name }) => name));

/** The list holds exactly the names that several kinds use, so none is reused by accident. */
export function sharedMoveFaults(read: ReadFile, chapters: Chapter[]): string[] {
  const listed = Object.keys(readYaml(read, PATH, sharedMovesSchema));
  return [...new Set([...listed, ...chapters.flatMap(moveNames)])].flatMap((name) => {
    const users = chapters.filter((one) => moveNames(one).includes(name)).map(({ id }) => id);
    if (users.length > 1 && !listed.includes(name))
      return `${PATH}: “${name}” is used by ${users.join(' and ')}, and is not listed`;
    if (users.length < 2 && listed.includes(name))
      return `${PATH}: “${name}” is used by fewer than two kinds`;
    return [];
  });
}
