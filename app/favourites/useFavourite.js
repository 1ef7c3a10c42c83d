import { useAppStore } from '../../context/StoresContext.js';

/** Returns the favourite of `tableId`, or undefined if that table is not saved. */
export function useFavourite(tableId) {
  return useAppStore('favourites', ({ favourites }) =>
    favourites.find((favourite) => favourite.tableId === tableId),
  );
}
