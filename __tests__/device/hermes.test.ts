import { readdirSync, readFileSync } from 'node:fs';

// `hermesc -dump-bytecode` shows it: in brackets, \P{L} is compiled as every character.
test('no pattern negates a Unicode property in brackets, which Hermes gets wrong', () => {
  const offenders = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.generated)\.tsx?$/.test(path))
    .filter((path) => /\[[^\]\n]*\\P\{/.test(readFileSync(`src/${path}`, 'utf8')));
  expect(offenders).toEqual([]);
});
