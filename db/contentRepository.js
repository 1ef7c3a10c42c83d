import { SCHEMA_VERSION } from '../lib/content/schema.js';

/** Returns the installed bundle if this app reads its format and it is newer than `shippedVersion`. */
export async function loadInstalledBundle(database, shippedVersion) {
  const [row] = await database.selectRows(
    'SELECT bundle_json FROM installed_content WHERE version > ? AND schema_version = ?',
    [shippedVersion, SCHEMA_VERSION],
  );
  return row ? JSON.parse(row.bundle_json) : null;
}

export function replaceInstalledBundle(database, bundle) {
  return database.runTransaction(async (connection) => {
    await connection.runAsync('DELETE FROM installed_content');
    await connection.runAsync(
      'INSERT INTO installed_content (version, schema_version, bundle_json) VALUES (?, ?, ?)',
      [bundle.meta.version, bundle.meta.schemaVersion, JSON.stringify(bundle)],
    );
  });
}
