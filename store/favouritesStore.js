import { createStore } from 'zustand/vanilla';

import { deleteFavourite, loadFavourites, saveFavourite } from '../db/favouritesRepository.js';
import { getUnseenEvents } from '../lib/favourites.js';
import { createOptimisticWriter } from './optimisticWriter.js';

function omitTable(favourites, tableId) {
  return favourites.filter((favourite) => favourite.tableId !== tableId);
}

export async function createFavouritesStore({ database, contentStore, toastStore }) {
  const storedFavourites = await loadFavourites(database);
  // Positions only grow while the app runs, so the position of a removed favourite stays free.
  let lastPosition = storedFavourites.at(-1)?.position ?? 0;

  return createStore((set, get) => {
    const writeChange = createOptimisticWriter({
      initialValue: storedFavourites,
      onValue: (favourites) => set({ favourites }),
      toastStore,
    });
    const getCatalogue = () => contentStore.getState().catalogue;
    const findFavourite = (tableId) => get().favourites.find((entry) => entry.tableId === tableId);
    const listEventIds = (tableId) =>
      getCatalogue()
        .getEvents(tableId)
        .map((event) => event.id);
    const discardUndo = (tableId) => set({ undoStack: omitTable(get().undoStack, tableId) });
    const pushUndo = (favourite) =>
      set({ undoStack: [...omitTable(get().undoStack, favourite.tableId), favourite] });

    function putFavourite(favourite) {
      discardUndo(favourite.tableId);
      return writeChange(
        (favourites) =>
          [...omitTable(favourites, favourite.tableId), favourite].sort(
            (left, right) => left.position - right.position,
          ),
        () => saveFavourite(database, favourite),
      );
    }

    return {
      favourites: storedFavourites,
      /** The removed favourites that can still be restored, latest last. */
      undoStack: [],

      async addFavourite(tableId) {
        if (findFavourite(tableId)) return;
        lastPosition += 1;
        // Saving again a table that was just removed is an undo, so a double tap loses nothing.
        const removedFavourite = get().undoStack.find((entry) => entry.tableId === tableId);
        await putFavourite(
          removedFavourite ?? {
            tableId,
            position: lastPosition,
            title: getCatalogue().getTable(tableId).title,
            addedAt: new Date().toISOString(),
            seenEventIds: listEventIds(tableId),
          },
        );
      },

      async removeFavourite(tableId) {
        const favourite = findFavourite(tableId);
        if (!favourite) return;
        pushUndo(favourite);
        const isStored = await writeChange(
          (favourites) => omitTable(favourites, tableId),
          () => deleteFavourite(database, tableId),
        );
        if (!isStored) discardUndo(tableId);
      },

      toggleFavourite: (tableId) =>
        findFavourite(tableId) ? get().removeFavourite(tableId) : get().addFavourite(tableId),

      async undoRemoval() {
        const favourite = get().undoStack.at(-1);
        if (favourite && !(await putFavourite(favourite))) pushUndo(favourite);
      },

      clearUndoStack: () => set({ undoStack: [] }),

      /** Records that the user has read the current title and events of `tableId`. */
      async markTableRead(tableId) {
        const favourite = findFavourite(tableId);
        if (!favourite) return;
        const title = getCatalogue().getTable(tableId)?.title ?? favourite.title;
        if (title !== favourite.title || getUnseenEvents(getCatalogue(), favourite).length > 0) {
          await putFavourite({ ...favourite, title, seenEventIds: listEventIds(tableId) });
        }
      },
    };
  });
}
