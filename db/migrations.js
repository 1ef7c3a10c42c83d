/** Entry N upgrades schema version N to N + 1. A released entry is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE installed_content (
    version INTEGER PRIMARY KEY,
    schema_version INTEGER NOT NULL,
    bundle_json TEXT NOT NULL
  );
  CREATE TABLE favourites (
    table_id TEXT PRIMARY KEY NOT NULL,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    added_at TEXT NOT NULL,
    seen_event_ids_json TEXT NOT NULL
  );
  CREATE TABLE search_history (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    query_key TEXT NOT NULL UNIQUE,
    query TEXT NOT NULL,
    scheme_filter TEXT NOT NULL,
    at TEXT NOT NULL
  );
  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value_json TEXT NOT NULL);
  CREATE TABLE watch_events (id TEXT PRIMARY KEY NOT NULL, event_json TEXT NOT NULL);
  CREATE TABLE watch_sync (id INTEGER PRIMARY KEY CHECK (id = 1), synced_at TEXT NOT NULL);
  `,
];

/** Applies each pending entry of `migrations` in a transaction of its own. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: currentVersion }] = await database.selectRows('PRAGMA user_version');
  if (currentVersion > migrations.length) {
    throw new Error(
      `Database schema version ${currentVersion} is newer than supported version ${migrations.length}`,
    );
  }
  for (let version = currentVersion; version < migrations.length; version += 1) {
    await database.runTransaction((connection) =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
