import type { Report } from './movements';
import type { Step } from './writer';

/** The zoom, and how far down the document the window starts, in page points. */
type View = { scale: number; top: number };

export async function playReports({ pen, fingers, wait }, reports: Report[], withSize: boolean) {
  let now = 0;
  let moves = {};
  for (const [index, { time, who, phase, spot: sized }] of reports.entries()) {
    const spot = withSize ? sized : { x: sized.x, y: sized.y };
    if (Math.round(time) > now) await wait(Math.round(time) - now);
    now = Math.round(time);
    if (who === 'pen') await pen[phase](spot);
    else if (phase !== 'move') await fingers[phase](who, spot);
    else {
      moves[who] = spot;
      const next = reports[index + 1];
      if (next?.time === time && next.phase === 'move' && next.who !== 'pen') continue;
      await fingers.move(moves);
      moves = {};
    }
  }
}

const withinLimits = (scale: number) => Math.min(4, Math.max(0.5, scale));

/** Judges the views that a step went through, from the one before it to the one it rests on. */
export function viewFault({ scroll, zoom }: Step, views: View[]): string | null {
  const [first, last] = [views[0], views.at(-1)];
  const scrolled = (view) => (view.top - first.top) * first.scale;
  const zoomed = (view) => Math.abs(view.scale / first.scale - 1) > 0.002;
  if (zoom === 'toggles') return zoomed(last) ? null : 'ignored gesture';
  if (zoom) {
    // A pinch that ends within 5% of Fit or Actual size snaps to it.
    const missedBy = Math.abs(
      Math.log(withinLimits(last.scale) / withinLimits(first.scale * zoom)),
    );
    return missedBy < 0.055 ? null : 'ignored gesture';
  }
  // A pinch that was held past a limit springs back once it is let go.
  if (first.scale !== withinLimits(first.scale)) return null;
  if (views.some(zoomed)) return 'unasked movement';
  if (scroll) return Math.abs(scrolled(last) - scroll) < 6 ? null : 'ignored gesture';
  return views.some((view) => Math.abs(scrolled(view)) > 1) ? 'unasked movement' : null;
}

export function inkFault({ strokes = 0 }: Step, edits: number): string | null {
  return edits === strokes ? null : edits > strokes ? 'stray mark' : 'lost stroke';
}
