import { createDecreeReference } from './legifrance.js';

const OPEN_END_DATE = '2999-01-01';

/** Returns a LEGI article of RG-57 with one version, `version-<date>`, per `versionDates` item. */
export function createArticle(versionDates, overrides = {}) {
  const articleVersions = versionDates.map((date, index) => ({
    id: `version-${date}`,
    dateDebut: Date.parse(date),
    dateFin: Date.parse(versionDates[index + 1] ?? OPEN_END_DATE),
  }));
  return {
    tableId: 'RG-57',
    texte: '',
    lienModifications: [],
    articleVersions,
    ...articleVersions.at(-1),
    ...overrides,
  };
}

/** Returns a change of RG-57, in the format of readHistoryData. */
export function createChange(date, overrides = {}) {
  return {
    tableId: 'RG-57',
    articleId: `version-${date}`,
    date,
    kind: 'amended',
    decree: createDecreeReference({
      number: `${date.slice(0, 4)}-1`,
      signedOn: date,
      textId: null,
    }),
    summary: { fr: 'Résumé.', en: 'Summary.' },
    ...overrides,
  };
}

export function createHistoryData(overrides = {}) {
  return { changes: [], earlierHistory: {}, editorialArticleIds: [], ...overrides };
}
