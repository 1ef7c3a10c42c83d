import { createStore } from 'zustand/vanilla';

import { runOnlineTask } from './runOnlineTask.js';

/** Outcomes that are not failures, and that the launch check does not report. */
const QUIET_OUTCOMES = ['up_to_date', 'offline', 'not_configured'];

export function createUpdateStore({ apiClient, connectivity, contentStore, toastStore }) {
  const { showToast } = toastStore.getState();

  async function installNewerBundle() {
    const { catalogue, installBundle } = contentStore.getState();
    const manifest = await apiClient.fetchManifest();
    if (manifest.version <= catalogue.meta.version) return 'up_to_date';
    await installBundle(await apiClient.fetchBundle(manifest));
    return 'installed';
  }

  return createStore((set, get) => ({
    isChecking: false,

    async checkForUpdate({ isManual }) {
      if (get().isChecking) return;
      set({ isChecking: true });
      const outcome = await runOnlineTask({ apiClient, connectivity }, installNewerBundle);
      set({ isChecking: false });
      if (outcome === 'installed') showToast('update.installed');
      else if (!QUIET_OUTCOMES.includes(outcome)) showToast('update.failed', { cause: outcome });
      else if (isManual) showToast(`update.${outcome}`);
    },
  }));
}
