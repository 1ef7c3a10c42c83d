/** Returns an editorial `record` with its fields in `language`, or in French if it has none. */
export function localizeRecord(record, language) {
  return { ...record, ...record.translations?.[language] };
}
