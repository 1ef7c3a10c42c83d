import * as z from 'zod';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  disclaimerAcceptedAt: z.iso.datetime().nullable().catch(null),
  showRepealed: z.boolean().catch(false),
});

export async function loadSettings(database) {
  const rows = await database.selectRows('SELECT name, value_json FROM settings');
  return settingsSchema.parse(
    Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value_json)])),
  );
}

export function saveSetting(database, name, value) {
  return database.runStatement('INSERT OR REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
    name,
    JSON.stringify(value),
  ]);
}
