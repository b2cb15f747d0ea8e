import { readFileSync } from 'node:fs';
import { create, type Font } from '@cantoo/fontkit';
import { LABEL_SIZE } from '@/book/drawingMeasures';
import type { Structure, StructureRow } from '@/book/types';
import { readModel } from './readModel';
import { silhouettesSchema, structureSchema } from './schemas';
import { drawSilhouette, PlanFault } from './silhouette/drawSilhouette';
import type { Plan } from './silhouette/plan';
import { BookFault, readYaml, type ReadFile } from './source';

const labelFont = create(
  readFileSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
) as Font;

function measureLabel(text: string): number {
  const ems = labelFont.glyphsForString(text).reduce((sum, glyph) => sum + glyph.advanceWidth, 0);
  return (ems / labelFont.unitsPerEm) * LABEL_SIZE;
}

function silhouetteOf(plan: Plan | undefined, rows: StructureRow[], where: string) {
  if (!plan) throw new BookFault(where, 'is missing');
  try {
    return drawSilhouette(plan, rows, measureLabel);
  } catch (error) {
    if (!(error instanceof PlanFault)) throw error;
    const paragraph = error.paragraph ? `, paragraph ${error.paragraph}` : '';
    throw new BookFault(where + paragraph, error.message);
  }
}

function checkThesis(rows: StructureRow[], implied: boolean, where: string): void {
  const stated = rows.flatMap((row) => row.moves).filter(({ term }) => term === 'thesis statement');
  if (stated.length + Number(implied) !== 1)
    throw new BookFault(where, 'needs either one thesis statement or `impliedThesis`');
}

export function readStructure(read: ReadFile, chapterId: string): Structure {
  const path = `${chapterId}/structure.yaml`;
  const plansPath = `${chapterId}/silhouettes.yaml`;
  const { breaksWhen, subjects, sampleOpenings, ...source } = readYaml(read, path, structureSchema);
  const plans = readYaml(read, plansPath, silhouettesSchema);
  const arrangements = source.arrangements.map((arrangement, at) => {
    const where = `${path}, arrangement ${at + 1}`;
    const rows = arrangement.rows.map(({ covers, ...row }, index): StructureRow => {
      if (covers && !subjects)
        throw new BookFault(
          `${where}, paragraph ${index + 1}`,
          'has `covers`, but the file names no `subjects`',
        );
      return {
        ...row,
        paragraphIndex: index + 1,
        subjects: covers?.map((which) => ({ letter: 'AB'[which]!, name: subjects![which] })),
      };
    });
    checkThesis(rows, arrangement.impliedThesis !== undefined, where);
    const silhouette = silhouetteOf(plans[arrangement.id], rows, `${plansPath}, ${arrangement.id}`);
    const model = readModel(read, `${chapterId}/models/${arrangement.id}.yaml`, rows);
    return { ...arrangement, sampleOpenings, rows, silhouette, model };
  }) as Structure['arrangements'];
  return { breaksWhen, arrangements };
}
