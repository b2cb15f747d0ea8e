const LEAST_SHARE = 0.1;
const LONGEST_SILENCE_MS = 250;

/** Passes on only some reports, since showing one can cost as much as exporting a sheet. */
export function thinned(report: (done: number) => void): (done: number) => void {
  let last = { done: 0, at: Date.now() };
  return (done) => {
    const at = Date.now();
    if (done < 1 && done - last.done < LEAST_SHARE && at - last.at < LONGEST_SILENCE_MS) return;
    last = { done, at };
    report(done);
  };
}
