import { createStore } from 'zustand/vanilla';

export function createToastStore() {
  let nextId = 1;
  return createStore((set) => ({
    toast: null,
    /** `messageKey` and `values` are translated when the toast is displayed. */
    showToast: (messageKey, values) => set({ toast: { id: nextId++, messageKey, values } }),
    dismissToast: () => set({ toast: null }),
  }));
}
