/** A stretch of a passage that is shown in one way. */
interface Run {
  text: string;
}

export const textOf = (runs: Run[]) => runs.map(({ text }) => text).join('');

/** The runs between two character offsets. */
export function sliceRuns<Kind extends Run>(runs: Kind[], from: number, to: number): Kind[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(from - offset, 0), Math.max(to - offset, 0));
    offset += run.text.length;
    return text ? { ...run, text } : [];
  });
}
