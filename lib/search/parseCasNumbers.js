import { isValidCasNumber } from '../content/casNumber.js';

const DASH = ' ?- ?';
const CAS_LABEL =
  /\b(?:(?:numero|numéro|no|n) ?[°.]? ?)?cas(?![a-zà-ÿ])[ -]?(?:rn|number|nr|no|n)?(?![a-zà-ÿ])[ °.:#]*/gi;

/** The first alternative consumes CLP index numbers, whose last three groups have the CAS form. */
const CAS_PATTERN = new RegExp(
  `(?<!\\d|\\d-)(?:\\d{3}${DASH}\\d{3}${DASH}\\d{2}${DASH}\\d(?!\\d)(?<=-\\d{3}-\\d\\d-\\d|\\d - \\d)` +
    `|0*([1-9]\\d{1,6})${DASH}(\\d{2})${DASH}(\\d)(?!\\d|-\\d)( ?%)?)`,
  'g',
);
const SEPARATED_PATTERN = /^0*([1-9]\d{1,6})[ ./_](\d{2})[ ./_](\d)$/;
const COMPACT_PATTERN = /^0*([1-9]\d{1,6})(\d{2})(\d)$/;
const UNFINISHED_PATTERN = /(?:^| )0*([1-9]\d{1,6} ?-(?: ?\d{1,2}(?: ?-)?)?|[1-9]\d{3,6})$/;

/**
 * Reads the CAS numbers of `query`, whose dashes and spaces are already plain.
 *
 * - `casNumbers`: the distinct well-formed numbers, whatever their check digit.
 * - `compactNumber`: the whole query read as a number with no hyphens.
 * - `prefix`: an unfinished number that ends a query with no complete one.
 * - `remainder`: the other text.
 */
export function parseCasNumbers(query) {
  const text = query.replace(CAS_LABEL, ' ').trim().replace(SEPARATED_PATTERN, '$1-$2-$3');
  const casNumbers = new Set();
  const remainder = text.replace(CAS_PATTERN, (number, first, second, checkDigit, percentSign) => {
    const casNumber = `${first}-${second}-${checkDigit}`;
    // Before a percent sign, only the check digit tells a CAS number from a range.
    if (first && (!percentSign || isValidCasNumber(casNumber))) casNumbers.add(casNumber);
    return ' ';
  });
  if (casNumbers.size > 0) return { casNumbers: [...casNumbers], remainder };
  return {
    casNumbers: [],
    compactNumber: COMPACT_PATTERN.exec(text)?.slice(1).join('-'),
    prefix: UNFINISHED_PATTERN.exec(text)?.[1].replaceAll(' ', ''),
    remainder: text.replace(UNFINISHED_PATTERN, ''),
  };
}
