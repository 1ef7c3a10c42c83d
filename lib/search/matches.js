import { getPoints } from './scoring.js';

const PATH_SEPARATOR = ' → ';

/**
 * Creates the match of `term`, a term of `group`, for `tableId`. `words` is the phrase that
 * matched, and `sourceExcerpts` holds the words of the table that back a vocabulary link.
 */
export function createMatch({ group, term, matchType, words }, tableId) {
  const { field, parentName, links } = group;
  const sourceExcerpts = [];
  let className;
  for (let index = 0; index < links.length; index += 1) {
    const link = links[index];
    if (link.tableId !== tableId) continue;
    if (!sourceExcerpts.includes(link.sourceExcerpt)) sourceExcerpts.push(link.sourceExcerpt);
    className ??= link.className;
  }
  let via = parentName;
  if (className && className !== (parentName || term)) {
    via = parentName ? parentName + PATH_SEPARATOR + className : className;
  }
  return {
    field,
    term,
    via,
    matchType,
    points: getPoints(field, matchType),
    words,
    sourceExcerpts,
  };
}

/** Appends `match` to the list of `tableId` in `matchesByTableId`. */
export function addMatch(matchesByTableId, tableId, match) {
  matchesByTableId.set(tableId, [...(matchesByTableId.get(tableId) ?? []), match]);
}

/** Keeps the tables that are in both maps, with the matches of both. */
export function intersectMatches(left, right) {
  return new Map(
    [...left]
      .filter(([tableId]) => right.has(tableId))
      .map(([tableId, matches]) => [tableId, [...matches, ...right.get(tableId)]]),
  );
}

/** Prints the path from the matched term to the table: "67-64-1 → acétone → cétones". */
export function formatMatchPath({ term, via }) {
  return via ? term + PATH_SEPARATOR + via : term;
}
