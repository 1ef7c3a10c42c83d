export async function loadRefreshedEvents(database) {
  const rows = await database.selectRows('SELECT event_json FROM watch_events');
  return rows.map((row) => JSON.parse(row.event_json));
}

export async function loadLastWatchSyncAt(database) {
  const [row] = await database.selectRows('SELECT synced_at FROM watch_sync');
  return row?.synced_at ?? null;
}

/** Merges `events` by id into the stored ones, and records `syncedAt`. */
export function saveWatchRefresh(database, events, syncedAt) {
  return database.runTransaction(async (connection) => {
    await connection.runAsync(
      `INSERT OR REPLACE INTO watch_events (id, event_json)
       SELECT json_extract(value, '$.id'), value FROM json_each(?)`,
      [JSON.stringify(events)],
    );
    await connection.runAsync('INSERT OR REPLACE INTO watch_sync (id, synced_at) VALUES (1, ?)', [
      syncedAt,
    ]);
  });
}
