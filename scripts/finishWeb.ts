import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chapters } from '@/book/contents';
import { buildWorker } from './buildWorker';

const ROOT = 'dist';

/** Added here and not in public/index.html, since the development server reloads through `eval`. */
const POLICY = [
  "default-src 'self'",
  "img-src 'self' data: blob:", // thumbnails
  "style-src 'self' 'unsafe-inline'", // react-native-web writes its styles at run time
  "object-src 'none'",
  "frame-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
const CHARSET = /<meta charset=[^>]*>/;

function addPolicy(path: string) {
  const html = readFileSync(path, 'utf8');
  if (!CHARSET.test(html)) throw new Error(`${path} has no <meta charset> to put the policy after`);
  const tag = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />`;
  writeFileSync(path, html.replace(CHARSET, `$&${tag}`));
}

/** A static server has no routes, so each fixed route gets its own copy of the app's page. */
function copyAppToRoutes() {
  const pages = chapters.flatMap(({ id, structure }) => [
    `learn/${id}`,
    ...(structure?.arrangements ?? []).map((arrangement) => `learn/${id}/${arrangement.id}`),
  ]);
  const routes = ['learn', 'learn/glossary', 'write', 'write/deleted', 'settings', ...pages];
  for (const copy of ['404.html', ...routes.map((route) => `${route}/index.html`)]) {
    cpSync(join(ROOT, 'index.html'), join(ROOT, copy));
  }
}

for (const name of readdirSync(ROOT, { recursive: true, encoding: 'utf8' })) {
  if (name.endsWith('.html')) addPolicy(join(ROOT, name));
}
copyAppToRoutes();
void buildWorker(ROOT).then(({ count, size }) => {
  console.log(`Offline: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
});
