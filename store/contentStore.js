import { createStore } from 'zustand/vanilla';

import { loadInstalledBundle, replaceInstalledBundle } from '../db/contentRepository.js';
import { loadRefreshedEvents, saveWatchRefresh } from '../db/watchRepository.js';
import { createCatalogue } from '../lib/content/catalogue.js';
import { mergeWatchEvents } from '../lib/content/watchEvents.js';

export async function createContentStore({ database, shippedBundle }) {
  let bundle = (await loadInstalledBundle(database, shippedBundle.meta.version)) ?? shippedBundle;
  let refreshedEvents = await loadRefreshedEvents(database);

  return createStore((set, get) => ({
    catalogue: createCatalogue(bundle, refreshedEvents),

    async installBundle(newBundle) {
      await replaceInstalledBundle(database, newBundle);
      bundle = newBundle;
      set({ catalogue: createCatalogue(bundle, refreshedEvents) });
    },

    async installWatchEvents(events, syncedAt) {
      await saveWatchRefresh(database, events, syncedAt);
      refreshedEvents = mergeWatchEvents(refreshedEvents, events);
      const catalogue = createCatalogue(bundle, refreshedEvents);
      // Most refreshes bring nothing new, and the current catalogue holds the built search index.
      if (JSON.stringify(catalogue.watchEvents) !== JSON.stringify(get().catalogue.watchEvents)) {
        set({ catalogue });
      }
    },
  }));
}
