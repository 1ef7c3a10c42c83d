import { createStore } from 'zustand/vanilla';

import { loadSettings, saveSetting } from '../db/settingsRepository.js';
import { createOptimisticWriter } from './optimisticWriter.js';

export async function createSettingsStore({ database, toastStore }) {
  const settings = await loadSettings(database);
  return createStore((set, get) => {
    const writeChange = createOptimisticWriter({
      initialValue: settings,
      onValue: set,
      toastStore,
    });
    return {
      ...settings,
      // Separate from `disclaimerAcceptedAt`, so that a full disk does not lock the user out.
      isDisclaimerVisible: settings.disclaimerAcceptedAt === null,

      updateSetting: (name, value) =>
        writeChange(
          (current) => ({ ...current, [name]: value }),
          () => saveSetting(database, name, value),
        ),

      showDisclaimer: () => set({ isDisclaimerVisible: true }),

      acceptDisclaimer() {
        set({ isDisclaimerVisible: false });
        return get().updateSetting('disclaimerAcceptedAt', new Date().toISOString());
      },
    };
  });
}
