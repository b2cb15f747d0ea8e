// Lets a kind that still has one model.yaml build while the kinds are rewritten one by one.
import { parse, stringify } from 'yaml';
import type { Structure } from '@/book/types';
import type { ReadFile } from './source';

export const isInEarlierFormat = (read: ReadFile, chapterId: string) =>
  read(`${chapterId}/model.yaml`) !== undefined;

export function withEarlierFormat(read: ReadFile, chapterId: string): ReadFile {
  if (!isInEarlierFormat(read, chapterId)) return read;
  const structure = parse(read(`${chapterId}/structure.yaml`)!) as Structure;
  const files: Record<string, string> = {};
  structure.arrangements.forEach((arrangement, index) => {
    arrangement.impliedThesis = '…';
    const paragraphs = arrangement.rows.map((row) => {
      row.term = row.role;
      for (const move of row.moves) move.starter = '…';
      const text = row.moves.map((_, at) => `{${at + 1}|…}`).join(' ');
      return { text, broken: row.breakingMistake, repaired: row.purpose, reason: '…' };
    });
    files[`${chapterId}/models/${arrangement.id}.yaml`] = index
      ? stringify({ title: arrangement.name, note: '…', paragraphs })
      : read(`${chapterId}/model.yaml`)!.replace(/^ {4}sound:/gm, '    repaired:');
  });
  files[`${chapterId}/structure.yaml`] = stringify(structure);
  return (path) => files[path] ?? read(path);
}
