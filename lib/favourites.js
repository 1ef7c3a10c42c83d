/** Lists the events of `favourite` that were unknown when it was saved or last opened. */
export function getUnseenEvents(catalogue, { tableId, seenEventIds }) {
  return catalogue.getEvents(tableId).filter((event) => !seenEventIds.includes(event.id));
}

export function listChangedFavourites(catalogue, favourites) {
  return favourites.filter((favourite) => getUnseenEvents(catalogue, favourite).length > 0);
}
