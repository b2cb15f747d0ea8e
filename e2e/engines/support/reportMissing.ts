import { ENGINES, missingFor } from './engines';

/** Playwright's global setup. What it returns runs last, so that the notice is seen. */
export default function reportMissing() {
  const notices = Object.keys(ENGINES)
    .filter((engine) => missingFor(engine).length > 0)
    .map((engine) => `${engine} needs ${missingFor(engine).join(' and ')} on the PATH.`);
  if (process.env.REQUIRE_BROWSERS && notices.length > 0) throw new Error(notices.join(' '));
  return () => notices.forEach((notice) => console.log(`Skipped a browser: ${notice}`));
}
