import { foldCharacters } from '../content/foldText.js';
import { addMatch } from './matches.js';
import { getPoints } from './scoring.js';

const SCHEME = '(?:t?r[ga]|msa|(?:regime )?(?:general|agricole|agricultural)(?: scheme)?)';
const KEYWORD = '(?:tableaux?|tables?|tab|tmp|mp|t|numero|no|n)';
const GAP = '[\\s.,:°#(-]*';

const SCHEME_PATTERN = new RegExp(SCHEME);

/** Groups: keywords and leading scheme, digits, suffix, section letter, trailing scheme. */
const REFERENCE_PATTERN = new RegExp(
  `(?<![a-z0-9]|[a-z0-9]-|\\d[.,])((?:(?:${SCHEME}|${KEYWORD})${GAP}){0,5})0{0,2}([1-9]\\d{0,2})` +
    `(?:[\\s-]*(bis?|ter?|quater))?(?:[\\s-]*([a-z])(?:\\d|(?<=\\d[a-z])[a-e]+)?(?!['’]))?` +
    `(?:${GAP}(?:du )?(${SCHEME})(?!${GAP}\\d))?` +
    `(?![a-z0-9]|[.,]\\d|-[a-z0-9])`,
  'g',
);

/**
 * Extracts the table numbers of `query`, and returns the rest of it as `remainder`.
 * A reference `isExplicit` when it cannot be an ordinary figure, unlike the 19 of "covid 19".
 */
export function parseTableReferences(query) {
  const references = [];
  const remainder = foldCharacters(query).replace(
    REFERENCE_PATTERN,
    (reference, keywords, digits, suffix, letter, trailingScheme) => {
      const schemeName = SCHEME_PATTERN.exec(keywords)?.[0] ?? trailingScheme;
      references.push({
        baseNumber: Number(digits),
        suffix,
        letter,
        scheme: schemeName && (/rg$|general/.test(schemeName) ? 'general' : 'agricultural'),
        isExplicit: Boolean(keywords || schemeName),
      });
      return ' ';
    },
  );
  return { references, remainder };
}

function getMatchType({ suffix, letter }, tableSuffix) {
  if (tableSuffix === (suffix ?? '')) return 'exact';
  return tableSuffix.startsWith(suffix ?? letter ?? '') ? 'prefix' : null;
}

/** Matches `references` against `tableNumbers`, a Map of parsed table ids by base number. */
export function matchTableReferences(tableNumbers, references) {
  const matchesByTableId = new Map();
  for (const reference of references) {
    const candidates = tableNumbers.get(reference.baseNumber) ?? [];
    // With no table 57 ter, "57 te" is the start of "57 tendinite".
    const isWordStart =
      reference.suffix?.length === 2 &&
      !candidates.some(({ suffix }) => getMatchType(reference, suffix));
    for (const { id, scheme, number, suffix } of candidates) {
      const matchType = getMatchType(isWordStart ? {} : reference, suffix);
      if (!matchType || (reference.scheme && reference.scheme !== scheme)) continue;
      if (matchesByTableId.get(id)?.some((match) => match.matchType === matchType)) continue;
      addMatch(matchesByTableId, id, {
        field: 'tableNumber',
        term: number,
        via: '',
        matchType,
        points: getPoints('tableNumber', matchType),
        words: [],
        sourceExcerpts: [],
        sectionLetter: matchType === 'exact' ? reference.letter?.toUpperCase() : undefined,
      });
    }
  }
  return matchesByTableId;
}
