import { useEffect } from 'react';

import { useAppStore, useCatalogue } from '../../context/StoresContext.js';

const INDEX_BUILD_DELAY_MS = 400;
const SERVER_CHECK_DELAY_MS = 800;

/** Builds the search index and checks the server, once the first screen has been painted. */
export function useBackgroundTasks() {
  const { getSearchIndex } = useCatalogue();
  const checkForUpdate = useAppStore('update', (state) => state.checkForUpdate);
  const refreshWatch = useAppStore('watch', (state) => state.refreshWatch);

  useEffect(() => {
    const timeoutId = setTimeout(getSearchIndex, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [getSearchIndex]);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      checkForUpdate({ isManual: false });
      refreshWatch();
    }, SERVER_CHECK_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [checkForUpdate, refreshWatch]);
}
