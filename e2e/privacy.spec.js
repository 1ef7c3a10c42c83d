import { expect, test } from './support/fixtures.js';

const STANDARD_HEADER_PATTERN =
  /^(accept.*|connection|host|origin|referer|sec-.*|user-agent|cache-control|pragma)$/;

test('a full use of the app sends only the three API calls, with nothing personal', async ({
  app,
  backend,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));

  await app.launch({ api: backend.url });
  await expect(app.toast).toHaveText('The tables have been updated');
  await app.saveFavourites(['RG-30bis']);
  await app.search('cancer amiante');
  await app.exportResults('csv');
  await app.openResult('RG-30');
  await app.getButton('Copy reference').click();
  await app.openTab('favourites');
  await app.openTab('watch');
  await app.getButton('Refresh the watch').click();
  await app.openTab('guide');
  for (const key of ['actors', 'contacts', 'history', 'sources']) await app.openMenuEntry(key);
  await app.checkForUpdate();
  await expect(app.toast).toHaveText('No newer content is available');

  const isAppFile = (url) =>
    url.startsWith(baseURL) && /(\?api=[^&]+|\.(js|ttf|wasm|ico))$/.test(url);
  const outgoingRequests = requests.filter((request) => !isAppFile(request.url()));
  expect(
    new Set(outgoingRequests.map((request) => `${request.method()} ${request.url()}`)),
  ).toEqual(
    new Set([
      `GET ${backend.url}/content/manifest`,
      expect.stringMatching(new RegExp(`^GET ${backend.url}/content/bundle/\\d+$`)),
      `GET ${backend.url}/watch?since=2021-01-01T00:00:00Z`,
    ]),
  );
  for (const request of outgoingRequests) {
    const headerNames = Object.keys(await request.allHeaders());
    expect(headerNames.filter((name) => !STANDARD_HEADER_PATTERN.test(name))).toEqual([]);
  }
  expect(await context.cookies()).toEqual([]);
});
