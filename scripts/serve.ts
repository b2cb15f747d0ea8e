import { createServer } from 'node:http';
import handler from 'serve-handler';

const port = Number(process.env.PORT ?? 4173);
const rewrites = ['/learn/*', '/write/*', '/learn', '/write', '/settings'].map((source) => ({
  source,
  destination: '/index.html',
}));

createServer((request, response) => {
  void handler(request, response, { public: 'dist', rewrites });
}).listen(port, '127.0.0.1', () => console.log(`Serving dist/ at http://127.0.0.1:${port}`));
