import { SMALL_BUNDLE, startTestApp } from '../dev/testing/testApp.js';

const getEvents = (app) => app.getState('content').catalogue.watchEvents;

test('a refresh asks for every event since tracking began, and merges them by id', async () => {
  const app = await startTestApp();
  await app.refreshWatch('newEvent');
  await app.refreshWatch('newEvent');
  expect(app.server.requests.at(-1)).toEqual({
    url: '/watch',
    params: { since: '2021-01-01T00:00:00Z' },
  });
  expect(getEvents(app)).toHaveLength(SMALL_BUNDLE.watchEvents.length + 1);
  expect(getEvents(app)[0].id).toBe('test:RG-4');
});

test('a refreshed event and the sync time survive a content update and a restart', async () => {
  const app = await startTestApp();
  await app.refreshWatch('newEvent');
  const { lastWatchSyncAt } = app.getState('watch');
  await app.checkForUpdate('update');
  await app.restart();
  expect(app.getState('content').catalogue.getStatus('RG-4')).toBe('older_text');
  expect(lastWatchSyncAt).not.toBeNull();
  expect(app.getState('watch').lastWatchSyncAt).toBe(lastWatchSyncAt);
});

test('a refresh with nothing new keeps the built search index', async () => {
  const app = await startTestApp();
  const { catalogue } = app.getState('content');
  await app.refreshWatch('current');
  expect(app.getState('content').catalogue).toBe(catalogue);
});

test.each([
  ['serverError', 'server'],
  ['captivePortal', 'bad_data'],
])('"%s" keeps the list and the sync time', async (scenarioName, failureCause) => {
  const app = await startTestApp();
  await app.refreshWatch(scenarioName);
  expect(app.getState('watch')).toMatchObject({
    failureCause,
    lastWatchSyncAt: null,
    isRefreshing: false,
  });
  expect(getEvents(app)).toEqual(SMALL_BUNDLE.watchEvents);
});
