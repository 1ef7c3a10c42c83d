import { readFileSync } from 'node:fs';

import { openMemoryConnection } from '../dev/testing/memoryConnection.js';
import { startTestApp } from '../dev/testing/testApp.js';
import { createDatabase } from './database.js';
import { migrateDatabase, MIGRATIONS } from './migrations.js';

const VERSION_1_FILE = readFileSync('db/fixtures/schema-version-1.db');

async function expectFixtureData(fileBytes) {
  const { getState } = await startTestApp({ fileBytes });
  const at = '2027-01-07T12:00:00.000Z';
  expect(getState('favourites').favourites).toMatchObject([
    { tableId: 'RG-57', addedAt: at, seenEventIds: ['RG-57:2026-09-30'] },
    { tableId: 'RA-9', title: 'Intoxication professionnelle par le tétrachlorure de carbone' },
  ]);
  expect(getState('history').entries).toEqual([{ query: 'épaule', schemeFilter: 'general', at }]);
  expect(getState('settings')).toMatchObject({
    theme: 'dark',
    showRepealed: true,
    disclaimerAcceptedAt: at,
  });
  expect(getState('watch').lastWatchSyncAt).toBe(at);
  expect(getState('content').catalogue.getEvents('RG-4')[0].id).toBe('test:RG-4');
}

test('a database of schema version 1 opens whole', () => expectFixtureData(VERSION_1_FILE));

test('a failed migration is rolled back', async () => {
  const connection = await openMemoryConnection(VERSION_1_FILE);
  const migrations = [...MIGRATIONS, 'DELETE FROM favourites; SELECT * FROM absent_table'];
  await expect(migrateDatabase(createDatabase(connection), migrations)).rejects.toThrow(
    'absent_table',
  );
  await expectFixtureData(connection.exportFile());
});

test('a later migration runs once, and an older app refuses its result without changing it', async () => {
  const database = createDatabase(await openMemoryConnection(VERSION_1_FILE));
  const migrations = [...MIGRATIONS, 'ALTER TABLE favourites ADD COLUMN note TEXT'];
  await migrateDatabase(database, migrations);
  await migrateDatabase(database, migrations);
  await expect(migrateDatabase(database)).rejects.toThrow('is newer than supported');
  expect(
    await database.selectRows('SELECT table_id, note FROM favourites ORDER BY position'),
  ).toEqual([
    { table_id: 'RG-57', note: null },
    { table_id: 'RA-9', note: null },
  ]);
});
