function selectLanguage(value, language) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => selectLanguage(item, language));
  if ('fr' in value) return value[language];
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, selectLanguage(item, language)]),
  );
}

/**
 * Returns `record` with each `{ fr, en }` value in French, and its English copy under
 * `translations.en`. The bundle schema strips the untranslated fields from that copy.
 */
export function splitTranslations(record) {
  return { ...selectLanguage(record, 'fr'), translations: { en: selectLanguage(record, 'en') } };
}
