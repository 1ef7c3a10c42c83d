import { once } from 'node:events';
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

/** Serves `directory` on a free loopback port. */
export async function startStaticServer(directory) {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: directory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
