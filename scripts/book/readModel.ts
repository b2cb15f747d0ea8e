import type { ModelEssay, ModelParagraph, StructureRow } from '@/book/types';
import { markChanges } from './markChanges';
import { modelSchema } from './schemas';
import { BookFault, readYaml, type ReadFile } from './source';

/** Splits "Plain {1|marked} words" into its runs. */
function splitMarks(text: string): ModelParagraph['runs'] {
  return text
    .split(/(\{\d\|[^{}]+\})/)
    .map((part, index) =>
      index % 2 ? { text: part.slice(3, -1), move: Number(part[1]) } : { text: part },
    )
    .filter((run) => run.text);
}

function markFault(runs: ModelParagraph['runs'], { moves }: StructureRow): string | undefined {
  if (runs.some(({ text }) => /[{}]/.test(text))) return 'has a mark that is unclosed or nested';
  const marked = runs.flatMap(({ move }) => move ?? []);
  const missing = moves.findIndex((_, index) => !marked.includes(index + 1));
  if (missing >= 0) return `move ${missing + 1}, “${moves[missing]!.name}”, is not marked`;
  if (marked.length > moves.length || marked.some((move, index) => move !== index + 1))
    return `must mark its ${moves.length} moves once each, in order`;
  return undefined;
}

export function readModel(read: ReadFile, path: string, rows: StructureRow[]): ModelEssay {
  const { paragraphs, ...heading } = readYaml(read, path, modelSchema);
  if (paragraphs.length !== rows.length)
    throw new BookFault(path, `has ${paragraphs.length} paragraphs for ${rows.length} rows`);
  return {
    ...heading,
    paragraphs: paragraphs.map(({ text, broken, repaired, reason }, index) => {
      const where = `${path}, paragraph ${index + 1}`;
      const runs = splitMarks(text);
      const fault = markFault(runs, rows[index]!);
      if (fault) throw new BookFault(where, fault);
      if (repaired === broken) throw new BookFault(where, 'the repair changes nothing');
      return { runs, ...markChanges(broken, repaired), reason };
    }),
  };
}
