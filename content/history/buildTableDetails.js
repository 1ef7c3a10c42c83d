import { format, parse } from 'date-fns';
import { fr } from 'date-fns/locale/fr';

import { getStartDate, listLegalVersions } from './articleVersions.js';
import { createArticleUrl, createDecreeReference } from './legifrance.js';

const UPDATE_LINE_PATTERN = /Dernière mise à jour : (\d{1,2}(?:er)? \S+ \d{4})/;
const DECREE_NUMBER_PATTERN = /\d+-\d+/;

const compareNewestFirst = (left, right) => right.date.localeCompare(left.date);

function parseUpdateLine({ texte }) {
  const match = UPDATE_LINE_PATTERN.exec(texte);
  return match && format(parse(match[1], 'do MMMM yyyy', 0, { locale: fr }), 'yyyy-MM-dd');
}

function findLastAmendmentDate(article, createdOn, editorialArticleIds) {
  const version = listLegalVersions(article, editorialArticleIds).findLast(
    ({ date }) => date <= getStartDate(article),
  );
  if (version) return version.date === createdOn ? null : version.date;

  // LEGI has no version since codification, but can link an amending decree (RA-47bis). The printed
  // update line comes last, because amendments have not kept it current.
  const link = article.lienModifications.find(({ linkType }) => linkType === 'MODIFIE');
  return link?.dateDebutCible ?? parseUpdateLine(article);
}

function listLinkedDecrees({ tableId, lienModifications }) {
  return lienModifications
    .filter(({ natureText }) => natureText === 'DECRET')
    .map(({ textTitle, textCid, dateSignaTexte }) => {
      const number = DECREE_NUMBER_PATTERN.exec(textTitle)?.[0];
      if (!number) throw new Error(`${tableId}: no decree number in textTitle "${textTitle}"`);
      return createDecreeReference({ number, signedOn: dateSignaTexte, textId: textCid });
    });
}

/**
 * Returns the dates and references of the text of `article`. Changes that postdate it affect only
 * `sourceUrl`, which opens the newest known version.
 */
export function buildTableDetails(article, { changes, earlierHistory, editorialArticleIds }) {
  const startDate = getStartDate(article);
  const tableChanges = changes
    .filter(({ tableId }) => tableId === article.tableId)
    .sort(compareNewestFirst);
  const appliedChanges = tableChanges.filter(({ date }) => date <= startDate);
  const newestPendingChange = tableChanges.find(({ date }) => date > startDate);
  const {
    createdOn = appliedChanges.find(({ kind }) => kind === 'created')?.date ?? null,
    decrees = [],
    otherReferences = [],
  } = earlierHistory[article.tableId] ?? {};

  const referencesByLabel = new Map(
    [
      ...otherReferences.map(({ label, date }) => ({ label, textId: null, date, url: null })),
      ...decrees,
      ...appliedChanges.map(({ decree }) => decree),
      ...listLinkedDecrees(article),
    ].map((reference) => [reference.label, reference]),
  );

  return {
    createdOn,
    lastAmendedOn: findLastAmendmentDate(article, createdOn, editorialArticleIds),
    references: [...referencesByLabel.values()].sort(compareNewestFirst),
    sourceUrl: createArticleUrl(newestPendingChange?.articleId ?? article.id),
  };
}
