import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { create as createAxios } from 'axios';

import { createApiClient } from '../api/apiClient.js';
import { createFakeServer } from '../dev/fakeServer/createFakeServer.js';
import { createTestEvent } from '../dev/fakeServer/testReleases.js';
import { SMALL_BUNDLE } from '../dev/testing/testApp.js';
import { createServer } from './createServer.js';

const BUNDLE_URL = `/content/bundle/${SMALL_BUNDLE.meta.version}`;
const server = createServer({
  releases: [SMALL_BUNDLE],
  publishedEvents: [createTestEvent('RG-4')],
});
const apiOptions = { fake: createFakeServer(SMALL_BUNDLE, 'newEvent').apiOptions };

beforeAll(async () => {
  apiOptions.real = { baseUrl: await server.listen({ host: '127.0.0.1', port: 0 }) };
});
afterAll(() => server.close());

describe.each(['real', 'fake'])('the contract, on the %s server', (serverName) => {
  test('the manifest leads to the bundle', async () => {
    const client = createApiClient(apiOptions[serverName]);
    const manifest = await client.fetchManifest();
    expect(manifest).toEqual({
      version: SMALL_BUNDLE.meta.version,
      tableCount: 182,
      bundleUrl: BUNDLE_URL,
    });
    expect(await client.fetchBundle(manifest)).toEqual(SMALL_BUNDLE);
  });

  test('the watch lists released and published events from the day of `since`, newest first', async () => {
    const events = await createApiClient(apiOptions[serverName]).fetchWatchEvents('2026-11-06');
    expect(events.map((event) => event.tableId)).toEqual(['RG-4', 'RG-25', 'RG-25ter']);
  });

  test.each([
    ['/watch', { since: 'yesterday' }, 400],
    ['/watch', { since: '2026-02-30' }, 400],
    ['/watch', { since: '' }, 400],
    ['/content/bundle/abc', {}, 400],
    ['/content/bundle/0', {}, 400],
    ['/content/bundle/999', {}, 404],
    ['/other', {}, 404],
  ])('%s with %j is a %d', async (url, params, status) => {
    const { baseUrl, adapter } = apiOptions[serverName];
    const request = createAxios({ baseURL: baseUrl, adapter }).get(url, { params });
    await expect(request).rejects.toMatchObject({ response: { status } });
  });
});

test.each([
  ['/content/manifest', 'must-revalidate'],
  ['/watch', 'must-revalidate'],
  [BUNDLE_URL, 'immutable'],
])('%s is cached as %s, and answers 304 to its ETag', async (url, expectedDirective) => {
  const { headers } = await server.inject(url);
  expect(headers['cache-control']).toContain(expectedDirective);
  const response = await server.inject({ url, headers: { 'if-none-match': headers.etag } });
  expect([response.statusCode, response.body]).toEqual([304, '']);
});

test.each([
  ['gzip, br', 'br', brotliDecompressSync],
  ['gzip, br;q=0', 'gzip', gunzipSync],
  ['identity', undefined, (body) => body],
])('Accept-Encoding "%s" gets the encoding %s', async (acceptEncoding, expected, decodeBody) => {
  const { headers, rawPayload } = await server.inject({
    url: BUNDLE_URL,
    headers: { 'accept-encoding': acceptEncoding },
  });
  expect(headers['content-encoding']).toBe(expected);
  expect(decodeBody(rawPayload).toString()).toBe(JSON.stringify(SMALL_BUNDLE));
});
