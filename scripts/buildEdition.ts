// Writes the book's web edition to public/book/, by running the app's own components in Node.
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { FONT_FILES } from './book/fontFiles';

const OUTPUT = 'public/book';
const RENDERER = resolve('build/edition.cjs');

// React Native's libraries need what Metro does for the web: the alias, `.web` files and JSX.
buildSync({
  entryPoints: ['scripts/edition/renderEdition.tsx'],
  outfile: RENDERER,
  bundle: true,
  platform: 'node',
  mainFields: ['module', 'main'],
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.js', '.web.tsx', '.tsx', '.ts', '.js', '.json'],
  loader: { '.js': 'jsx' },
  jsx: 'automatic',
  define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  logLevel: 'error',
});

// eslint-disable-next-line @typescript-eslint/no-require-imports -- it exists only now
const { renderEdition } = require(RENDERER) as typeof import('./edition/renderEdition');
const files = renderEdition(FONT_FILES.map((path) => basename(path)));

rmSync(OUTPUT, { recursive: true, force: true });
for (const [path, text] of Object.entries(files)) {
  mkdirSync(dirname(join(OUTPUT, path)), { recursive: true });
  writeFileSync(join(OUTPUT, path), text);
}
buildSync({
  entryPoints: ['scripts/edition/browser/book.ts'],
  outdir: join(OUTPUT, 'scripts'),
  bundle: true,
  splitting: true,
  format: 'esm',
  minify: true,
  charset: 'utf8',
  logLevel: 'error',
});
for (const path of FONT_FILES) cpSync(path, join(OUTPUT, 'fonts', basename(path)));
for (const family of ['inter', 'literata'])
  cpSync(
    `node_modules/@expo-google-fonts/${family}/LICENSE_FONT`,
    join(OUTPUT, 'fonts', `${family}-license.txt`),
  );
