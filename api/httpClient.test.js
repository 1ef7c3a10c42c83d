import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient, MAX_RESPONSE_BYTES } from './httpClient.js';

let server;

async function connectToServer(handleRequest, timeoutMs) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, timeoutMs });
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('a server that does not answer is a timeout', async () => {
  const { getJson } = await connectToServer(() => {}, 50);
  await expect(getJson('/')).rejects.toMatchObject({ kind: 'timeout' });
});

test('a dropped connection is a connection failure', async () => {
  const { getJson } = await connectToServer((request) => request.socket.destroy());
  await expect(getJson('/')).rejects.toMatchObject({ kind: 'connection' });
});

test('a response over the size limit is abandoned before it ends', async () => {
  const { getJson } = await connectToServer((request, response) => {
    response
      .writeHead(200, { 'content-length': MAX_RESPONSE_BYTES + 1 })
      .write(' '.repeat(100_000));
  });
  await expect(getJson('/')).rejects.toMatchObject({ kind: 'bad_data' });
});

test.each([
  'https://other.invalid/bundle',
  '//other.invalid/bundle',
  'http://api.invalid/bundle',
  'https://api.invalid@other.invalid/',
  'https://[',
])('"%s" is not requested', async (url) => {
  const adapter = jest.fn();
  const { getJson } = createHttpClient({ baseUrl: 'https://api.invalid', adapter });
  await expect(getJson(url)).rejects.toMatchObject({ kind: 'bad_data' });
  expect(adapter).not.toHaveBeenCalled();
});

test('a response that was redirected to another origin is refused', async () => {
  const adapter = async () => ({
    status: 200,
    data: '{}',
    request: { responseURL: 'https://other.invalid/' },
  });
  const { getJson } = createHttpClient({ baseUrl: 'https://api.invalid', adapter });
  await expect(getJson('/')).rejects.toMatchObject({ kind: 'bad_data' });
});
