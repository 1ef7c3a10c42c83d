import { isValidCasNumber } from '../content/casNumber.js';
import { removeDomainStopWords } from './domainWords.js';
import { addMatch, createMatch, intersectMatches } from './matches.js';
import { matchWords } from './matchWords.js';
import { normalizeText } from './normalize.js';
import { parseCasNumbers } from './parseCasNumbers.js';

function collectMatches(hits) {
  const matchesByTableId = new Map();
  for (const hit of hits) {
    for (const tableId of hit.group.tableIds) {
      // Hundreds of numbers share a short prefix, so each table keeps one prefix match.
      if (hit.matchType === 'prefix' && matchesByTableId.has(tableId)) continue;
      addMatch(matchesByTableId, tableId, createMatch(hit, tableId));
    }
  }
  return matchesByTableId;
}

/** Finds `casNumber` as an exact string in the terms as they are written. */
function findRawTextHits({ terms, termGroups }, casNumber) {
  const pattern = new RegExp(`(?<!\\d|\\d-)${casNumber}(?!-?\\d)`);
  const hits = [];
  terms.forEach((term, termNumber) => {
    if (!term.includes(casNumber) || !pattern.test(term)) return;
    let matchType = term.startsWith(casNumber) ? 'prefix' : 'substring';
    if (term === casNumber) matchType = 'exact';
    hits.push({ group: termGroups[termNumber], term, matchType, words: casNumber.split('-') });
  });
  return hits;
}

function findNumberHits({ groupsByCasNumber, tables }, casNumber) {
  const group = groupsByCasNumber.get(casNumber);
  if (group) return [{ group, term: casNumber, matchType: 'exact', words: casNumber.split('-') }];
  const { termIndex } = tables;
  const hasDigits = termIndex.characters.includes(casNumber.replaceAll('-', ''));
  return hasDigits ? findRawTextHits(termIndex, casNumber) : [];
}

function findPrefixHits(groupsByCasNumber, prefix) {
  const words = prefix.match(/\d+/g);
  const hits = [];
  groupsByCasNumber.forEach((group, term) => {
    if (term.startsWith(prefix)) hits.push({ group, term, matchType: 'prefix', words });
  });
  return hits.sort((left, right) => left.term.length - right.term.length);
}

function describeCasNumber(groupsByCasNumber, casNumber) {
  const substanceName = groupsByCasNumber.get(casNumber)?.parentName;
  if (substanceName) return { casNumber, status: 'found', substanceName };
  return { casNumber, status: isValidCasNumber(casNumber) ? 'unknown' : 'invalid' };
}

/**
 * Matches the CAS numbers of `query`, or returns null if it has none. `casNumbers` gives the
 * status of each complete number, and `remainder` is the text around them.
 */
export function matchCasNumbers(searchIndex, query) {
  const { groupsByCasNumber } = searchIndex;
  const { casNumbers, compactNumber, prefix, remainder } = parseCasNumbers(query);
  let hits = prefix ? findPrefixHits(groupsByCasNumber, prefix) : [];
  // "64742" can be a number with no hyphens or the start of one. A catalogue match has priority.
  if (compactNumber && isValidCasNumber(compactNumber)) {
    if (groupsByCasNumber.has(compactNumber) || hits.length === 0) casNumbers.push(compactNumber);
  }
  if (casNumbers.length > 0) {
    hits = casNumbers.flatMap((casNumber) => findNumberHits(searchIndex, casNumber));
  } else if (hits.length === 0) {
    return null;
  }

  let matchesByTableId = collectMatches(hits);
  if (casNumbers.length <= 1) {
    // Text with figures is a line of a safety data sheet: its "30 %" must not match "30 jours".
    const words = /\d/.test(remainder) ? [] : normalizeText(remainder).words;
    const textMatches = matchWords(
      searchIndex.tables.termIndex,
      removeDomainStopWords(words),
    ).matchesByTableId;
    const narrowedMatches = intersectMatches(matchesByTableId, textMatches);
    if (narrowedMatches.size > 0) matchesByTableId = narrowedMatches;
    // With no complete number, other text is never ignored: "amiante 1997" is no CAS query.
    else if (casNumbers.length === 0 && remainder !== '') return null;
  }
  return {
    matchesByTableId,
    casNumbers: casNumbers.map((casNumber) => describeCasNumber(groupsByCasNumber, casNumber)),
    remainder,
  };
}
