import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { posix } from 'node:path';
import handler from 'serve-handler';

const port = Number(process.env.PORT ?? 4173);
// The one route that has no file. On a server without it, 404.html and the worker stand in.
const rewrites = [{ source: '/write/:documentId', destination: '/index.html' }];
const missingBookPage = readFileSync('dist/book/404.html');

createServer((request, response) => {
  const [path = ''] = request.url!.split('?');
  if (path.startsWith('/book/') && !existsSync(`dist${posix.normalize(path)}`)) {
    response.writeHead(404, { 'Content-Type': 'text/html; charset=utf-8' }).end(missingBookPage);
    return;
  }
  // The book's links are relative, so its addresses must end in a slash.
  const trailingSlash = request.url?.startsWith('/book') || undefined;
  void handler(request, response, {
    public: 'dist',
    rewrites,
    trailingSlash,
    directoryListing: false,
  });
}).listen(port, '127.0.0.1', () => console.log(`Serving dist/ at http://127.0.0.1:${port}`));
