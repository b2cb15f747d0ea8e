import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the service worker that keeps every file under `root` for use offline. */
export async function buildWorker(root: string) {
  const { count, size, warnings } = await generateSW({
    globDirectory: root,
    globPatterns: ['**/*'],
    // This also replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ['404.html', '{learn,write,settings}/**', 'metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A name that holds a hash never changes its content, so the HTTP cache may supply it.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    ignoreURLParametersMatching: [/./],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/book\b/],
    // Every page of the book is cached, so offline any other address under it is a wrong one.
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: '/book/404.html' } },
      },
    ],
    // The first window is served from the cache at once. A new version waits until every window
    // of the old one has closed, so none is reloaded and none loses the chunks it has yet to load.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: join(root, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return { count, size };
}
