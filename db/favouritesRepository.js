export async function loadFavourites(database) {
  const rows = await database.selectRows('SELECT * FROM favourites ORDER BY position');
  return rows.map((row) => ({
    tableId: row.table_id,
    position: row.position,
    title: row.title,
    addedAt: row.added_at,
    seenEventIds: JSON.parse(row.seen_event_ids_json),
  }));
}

export function saveFavourite(database, { tableId, position, title, addedAt, seenEventIds }) {
  return database.runStatement(
    `INSERT OR REPLACE INTO favourites (table_id, position, title, added_at, seen_event_ids_json)
     VALUES (?, ?, ?, ?, ?)`,
    [tableId, position, title, addedAt, JSON.stringify(seenEventIds)],
  );
}

export function deleteFavourite(database, tableId) {
  return database.runStatement('DELETE FROM favourites WHERE table_id = ?', [tableId]);
}
