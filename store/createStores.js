import { createApiClient } from '../api/apiClient.js';
import { createDatabase } from '../db/database.js';
import { migrateDatabase } from '../db/migrations.js';
import { createContentStore } from './contentStore.js';
import { createFavouritesStore } from './favouritesStore.js';
import { createHistoryStore } from './historyStore.js';
import { createSearchStore } from './searchStore.js';
import { createSettingsStore } from './settingsStore.js';
import { createToastStore } from './toastStore.js';
import { createUpdateStore } from './updateStore.js';
import { createWatchStore } from './watchStore.js';

/** Opens and migrates the database, then creates every store. Rejects on a storage failure. */
export async function createStores({ openDatabase, shippedBundle, apiOptions, connectivity }) {
  const database = createDatabase(await openDatabase());
  await migrateDatabase(database);

  const dependencies = {
    database,
    connectivity,
    apiClient: apiOptions && createApiClient(apiOptions),
    toastStore: createToastStore(),
    contentStore: await createContentStore({ database, shippedBundle }),
  };
  return {
    toast: dependencies.toastStore,
    content: dependencies.contentStore,
    search: createSearchStore(),
    update: createUpdateStore(dependencies),
    settings: await createSettingsStore(dependencies),
    favourites: await createFavouritesStore(dependencies),
    history: await createHistoryStore(dependencies),
    watch: await createWatchStore(dependencies),
  };
}
