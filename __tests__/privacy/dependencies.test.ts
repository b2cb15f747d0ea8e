import { readFileSync } from 'node:fs';
import manifest from '../../package.json';
import lock from '../../package-lock.json';

test('the runtime dependencies are exactly those reviewed in docs/privacy.md', () => {
  const [, table] = readFileSync('docs/privacy.md', 'utf8').split('## Reviewed dependencies');
  const rowsWithAJob = [...table.matchAll(/^\| (`.+`) +\| \w.+\|$/gm)];
  const reviewed = rowsWithAJob.flatMap(([, names]) => names.replaceAll('`', '').split(', '));
  expect(reviewed.sort()).toEqual(Object.keys(manifest.dependencies).sort());
});

test('no package brings in over-the-air updates or usage reports', () => {
  const installed = Object.keys(lock.packages).map((path) => path.split('node_modules/').pop());
  expect(installed).toContain('expo');
  expect(installed).not.toContain('expo-updates');
  expect(installed).not.toContain('expo-insights');
});

test('scripts reach Expo only through the one that turns its telemetry off', () => {
  const callers = Object.values(manifest.scripts).filter((command) =>
    /(?<!npm run )\bexpo( |$)/.test(command),
  );
  expect(callers).toEqual([expect.stringContaining('EXPO_NO_TELEMETRY=1')]);
});
