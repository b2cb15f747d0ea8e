import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { BrowserContext, Request } from '@playwright/test';

const DOCUMENT_ROUTE = /^\/write\/[0-9a-f-]{36}$/;

function isOwnFile(request: Request, origin: string) {
  const url = new URL(request.url());
  // These name bytes that the page already holds.
  if (url.protocol === 'data:' || url.protocol === 'blob:') return true;
  const file = join('dist', decodeURIComponent(url.pathname));
  // The server redirects `x.html` to `x`.
  const built = existsSync(file) || existsSync(`${file}.html`);
  return (
    url.origin === origin &&
    request.method() === 'GET' &&
    url.search === '' &&
    (built || DOCUMENT_ROUTE.test(url.pathname))
  );
}

/**
 * Records, for every window and worker, each request that is not a plain read of one of the
 * app's own files, and each attempt that the content security policy stopped.
 */
export async function watchForLeaks(context: BrowserContext, origin: string) {
  const seen = { ownFiles: [] as string[], leaks: [] as string[] };
  context.on('request', (request) => {
    const list = isOwnFile(request, origin) ? seen.ownFiles : seen.leaks;
    list.push(`${request.method()} ${request.url()}`);
  });
  const watchSockets = (page) =>
    page.on('websocket', (socket) => seen.leaks.push(`socket ${socket.url()}`));
  context.pages().forEach(watchSockets);
  context.on('page', watchSockets);
  await context.exposeFunction('reportViolation', (what) => seen.leaks.push(`blocked ${what}`));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      window.reportViolation(`${event.effectiveDirective} ${event.blockedURI}`),
    ),
  );
  return seen;
}
