import { createStore } from 'zustand/vanilla';

/** `browseTarget` is null, or `{ familyId }`, where a null `familyId` stands for every table. */
const EMPTY_SEARCH = { query: '', scheme: 'all', browseTarget: null };

export function createSearchStore() {
  return createStore((set) => ({
    ...EMPTY_SEARCH,

    /** Typing ends browsing and resets its scheme, which would hide tables from the query. */
    setQuery: (query) =>
      set(({ browseTarget }) => (browseTarget || !query ? { ...EMPTY_SEARCH, query } : { query })),
    setScheme: (scheme) => set({ scheme }),
    repeatSearch: ({ query, schemeFilter }) =>
      set({ ...EMPTY_SEARCH, query, scheme: schemeFilter }),
    browseScheme: (scheme) => set({ ...EMPTY_SEARCH, scheme, browseTarget: { familyId: null } }),
    browseFamily: (familyId) => set({ ...EMPTY_SEARCH, browseTarget: { familyId } }),
    clearSearch: () => set(EMPTY_SEARCH),
  }));
}
