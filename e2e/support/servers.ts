import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

/** A server on a free loopback port, which lists the paths that it was asked for. */
export async function startServer(respond: RequestListener) {
  const asked: string[] = [];
  const server = createServer((request, response) => {
    asked.push(request.url);
    respond(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    asked,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
