import * as fc from 'fast-check';

import { startTestApp } from '../dev/testing/testApp.js';
import { listChangedFavourites } from '../lib/favourites.js';

const getFavourites = (app) => app.getState('favourites').favourites;
const getTableIds = (app) => getFavourites(app).map((favourite) => favourite.tableId);
const getChangedIds = (app) =>
  listChangedFavourites(app.getState('content').catalogue, getFavourites(app)).map(
    ({ tableId }) => tableId,
  );

async function startWithFavourites(tableIds) {
  const app = await startTestApp();
  await Promise.all(tableIds.map(app.getState('favourites').addFavourite));
  return app;
}

test('a table is saved once, however fast the taps', async () => {
  const app = await startWithFavourites(['RG-4', 'RG-4']);
  await Promise.all(Array(7).fill('RG-57').map(app.getState('favourites').toggleFavourite));
  await app.restart();
  expect(getTableIds(app)).toEqual(['RG-4', 'RG-57']);
});

test('undo restores positions and dates after several removals', async () => {
  const app = await startWithFavourites(['RG-57', 'RG-4', 'RA-39']);
  const expected = getFavourites(app);
  const { removeFavourite, undoRemoval } = app.getState('favourites');
  await Promise.all(['RG-4', 'RG-57', 'RA-39'].map(removeFavourite));
  await Promise.all([undoRemoval(), undoRemoval(), undoRemoval()]);
  await app.restart();
  expect(getFavourites(app)).toEqual(expected);
});

test('a failed write reverts its own change only, and says so', async () => {
  const app = await startWithFavourites(['RG-4']);
  const { addFavourite, removeFavourite } = app.getState('favourites');
  app.faults.failingSql = 'DELETE FROM favourites';
  const writes = Promise.all([removeFavourite('RG-4'), addFavourite('RG-57')]);
  expect(getTableIds(app)).toEqual(['RG-57']);
  await writes;
  expect(getTableIds(app)).toEqual(['RG-4', 'RG-57']);
  expect(app.getState('favourites').undoStack).toEqual([]);
  expect(app.getState('toast').toast.messageKey).toBe('toast.saveFailed');
});

test('an event that arrives after saving marks the favourite until it is read', async () => {
  const app = await startWithFavourites(['RG-57', 'RG-4']);
  expect(getChangedIds(app)).toEqual([]);
  await app.refreshWatch('newEvent');
  await Promise.all(['RG-4', 'RG-4'].map(app.getState('favourites').toggleFavourite));
  await app.restart();
  expect(getChangedIds(app)).toEqual(['RG-4']);
  await app.getState('favourites').markTableRead('RG-4');
  await app.restart();
  expect(getChangedIds(app)).toEqual([]);
});

/** Each command acts on the app and on `model`, whose lists hold favourites with their `rank` of saving. */
const COMMANDS = {
  async add(app, model, tableId) {
    await app.getState('favourites').addFavourite(tableId);
    if (model.saved.some((entry) => entry.tableId === tableId)) return;
    const { addedAt } = getFavourites(app).at(-1);
    const removedEntry = model.removed.find((entry) => entry.tableId === tableId);
    model.saved.push(removedEntry ?? { tableId, addedAt, rank: model.nextRank++ });
    model.saved.sort((left, right) => left.rank - right.rank);
    model.removed = model.removed.filter((entry) => entry.tableId !== tableId);
  },
  async remove(app, model, tableId) {
    await app.getState('favourites').removeFavourite(tableId);
    const index = model.saved.findIndex((entry) => entry.tableId === tableId);
    if (index >= 0) model.removed.push(...model.saved.splice(index, 1));
  },
  async undo(app, model) {
    await app.getState('favourites').undoRemoval();
    model.saved = [...model.saved, ...model.removed.splice(-1)].sort(
      (left, right) => left.rank - right.rank,
    );
  },
  async failUndo(app) {
    app.faults.failingSql = 'favourites';
    await app.getState('favourites').undoRemoval();
    app.faults.failingSql = null;
  },
  async restart(app, model) {
    await app.restart();
    model.removed = [];
  },
  update: (app) => app.checkForUpdate('update'),
  revertUpdate: (app) => app.checkForUpdate('updateReverted'),
  failUpdate: (app) => app.checkForUpdate('corruptBundle'),
};

test('any sequence of commands leaves the favourites of a reference model', async () => {
  const commandNames = fc.constantFrom(
    ...Object.keys(COMMANDS),
    'add',
    'add',
    'remove',
    'remove',
    'undo',
  );
  const steps = fc.array(fc.tuple(commandNames, fc.constantFrom('RG-4', 'RG-57', 'RA-9')), {
    minLength: 25,
    maxLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const app = await startTestApp();
      const model = { saved: [], removed: [], nextRank: 0 };
      // The "update" scenario removes RG-58 from the content.
      for (const [commandName, tableId] of [['add', 'RG-58'], ...sequence, ['restart']]) {
        await COMMANDS[commandName](app, model, tableId);
        expect(getFavourites(app)).toMatchObject(
          model.saved.map(({ rank, ...favourite }) => favourite),
        );
      }
    }),
    { numRuns: 15 },
  );
});
