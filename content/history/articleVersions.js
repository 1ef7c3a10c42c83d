// The dates on which the codes were compiled. LEGI starts four agricultural tables one day late.
const CODIFICATION_DATES = ['1985-12-21', '2005-04-22', '2005-04-23'];

/** Returns the ISO start date of a LEGI article or of one of its `articleVersions`. */
export function getStartDate({ dateDebut }) {
  return new Date(dateDebut).toISOString().slice(0, 10);
}

/**
 * Lists the versions of `article` that created or amended its table, oldest first. Excludes the
 * codification, `editorialArticleIds`, and versions replaced before they took effect.
 */
export function listLegalVersions(article, editorialArticleIds) {
  return article.articleVersions
    .filter(
      ({ id, dateDebut, dateFin }) => dateDebut < dateFin && !editorialArticleIds.includes(id),
    )
    .map((version) => ({ articleId: version.id, date: getStartDate(version) }))
    .filter(({ date }) => !CODIFICATION_DATES.includes(date))
    .sort((left, right) => left.date.localeCompare(right.date));
}
