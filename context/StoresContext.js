import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Subscribes to the store `storeName` of createStores, or to the part that `selector` picks. */
export function useAppStore(storeName, selector) {
  return useStore(useContext(StoresContext)[storeName], selector);
}

export function useCatalogue() {
  return useAppStore('content', (state) => state.catalogue);
}
