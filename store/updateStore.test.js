import { raiseVersion } from '../dev/fakeServer/testReleases.js';
import { openMemoryConnection } from '../dev/testing/memoryConnection.js';
import { SMALL_BUNDLE, startTestApp } from '../dev/testing/testApp.js';

const SHIPPED_VERSION = SMALL_BUNDLE.meta.version;
const getVersion = (app) => app.getState('content').catalogue.meta.version;
const getToast = (app) => app.getState('toast').toast;

afterEach(() => jest.useRealTimers());

test('a greater version is installed, and survives a restart', async () => {
  const app = await startTestApp();
  await app.checkForUpdate('update');
  expect(getToast(app).messageKey).toBe('update.installed');
  await app.restart();
  expect(getVersion(app)).toBe(SHIPPED_VERSION + 1);
  expect(app.getState('content').catalogue.getStatus('RG-999')).toBe('in_force');
});

test.each(['update', 'current'])(
  'the equal or lower version of "%s" is not downloaded',
  async (scenarioName) => {
    const app = await startTestApp();
    await app.checkForUpdate('update');
    app.server.requests.length = 0;
    await app.checkForUpdate(scenarioName, true);
    expect(app.server.requests).toEqual([{ url: '/content/manifest' }]);
    expect(getToast(app).messageKey).toBe('update.up_to_date');
  },
);

test.each([
  ['refused', 'connection'],
  ['serverError', 'server'],
  ['captivePortal', 'bad_data'],
  ['truncatedBundle', 'bad_data'],
  ['oversizedBundle', 'bad_data'],
  ['corruptBundle', 'bad_data'],
  ['brokenReference', 'bad_data'],
  ['wrongVersion', 'bad_data'],
  ['wrongCount', 'bad_data'],
  ['foreignOrigin', 'bad_data'],
  ['unknownSchema', 'app_outdated'],
])('"%s" keeps the content and user data, and reports "%s"', async (scenarioName, cause) => {
  const app = await startTestApp();
  await app.getState('favourites').addFavourite('RG-4');
  const expectedFile = Buffer.from(app.exportFile());
  await app.checkForUpdate(scenarioName);
  expect(getToast(app)).toMatchObject({ messageKey: 'update.failed', values: { cause } });
  expect(getVersion(app)).toBe(SHIPPED_VERSION);
  expect(expectedFile.equals(app.exportFile())).toBe(true);
  expect(app.server.requests.filter(({ url }) => !url.startsWith('/content/'))).toEqual([]);
});

test('a silent server times out after 10 seconds', async () => {
  const app = await startTestApp();
  jest.useFakeTimers();
  const check = app.checkForUpdate('timeout');
  await jest.advanceTimersByTimeAsync(9_999);
  expect(getToast(app)).toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  await check;
  expect(getToast(app).values).toEqual({ cause: 'timeout' });
});

test('a failure in mid-transaction keeps the previously installed content', async () => {
  const app = await startTestApp();
  await app.checkForUpdate('update');
  app.faults.failingSql = 'INSERT INTO installed_content';
  await Promise.all([
    app.checkForUpdate('updateReverted'),
    app.getState('favourites').addFavourite('RG-4'),
  ]);
  expect(getToast(app).values).toEqual({ cause: 'storage' });
  expect(getVersion(app)).toBe(SHIPPED_VERSION + 1);
  await app.restart();
  expect(getVersion(app)).toBe(SHIPPED_VERSION + 1);
  expect(app.getState('favourites').favourites).toHaveLength(1);
});

test('being offline is silent at launch, and reported on a manual check', async () => {
  const app = await startTestApp();
  app.network.isOnline = false;
  await app.checkForUpdate('update');
  expect(getToast(app)).toBeNull();
  await app.checkForUpdate('update', true);
  expect(getToast(app).messageKey).toBe('update.offline');
  expect(app.server.requests).toEqual([]);
});

test('an app upgrade that ships newer content uses it', async () => {
  const app = await startTestApp();
  await app.checkForUpdate('update');
  await app.restart({ shippedBundle: raiseVersion(SMALL_BUNDLE, 5) });
  expect(getVersion(app)).toBe(SHIPPED_VERSION + 5);
});

test('installed content of another schema version is not read', async () => {
  const app = await startTestApp();
  await app.checkForUpdate('update');
  const connection = await openMemoryConnection(app.exportFile());
  await connection.runAsync('UPDATE installed_content SET schema_version = 0');
  expect(getVersion(await startTestApp({ fileBytes: connection.exportFile() }))).toBe(
    SHIPPED_VERSION,
  );
});
