import { createStore } from 'zustand/vanilla';

import { loadLastWatchSyncAt } from '../db/watchRepository.js';
import { runOnlineTask } from './runOnlineTask.js';

export async function createWatchStore({ database, apiClient, connectivity, contentStore }) {
  const lastWatchSyncAt = await loadLastWatchSyncAt(database);

  return createStore((set, get) => {
    async function synchronizeEvents() {
      const { catalogue, installWatchEvents } = contentStore.getState();
      // An event is published after its legal date, so the last sync time as `since` would lose it.
      const events = await apiClient.fetchWatchEvents(catalogue.meta.trackingStartDate);
      const syncedAt = new Date().toISOString();
      await installWatchEvents(events, syncedAt);
      set({ lastWatchSyncAt: syncedAt });
      return null;
    }

    return {
      lastWatchSyncAt,
      isRefreshing: false,
      /** Why the last refresh did not complete (see runOnlineTask), or null. */
      failureCause: null,

      async refreshWatch() {
        if (get().isRefreshing) return;
        set({ isRefreshing: true, failureCause: null });
        const failureCause = await runOnlineTask({ apiClient, connectivity }, synchronizeEvents);
        set({ isRefreshing: false, failureCause });
      },
    };
  });
}
