export const SCHEMES = ['general', 'agricultural'];
export const TABLE_ID_PATTERN = /^(RG|RA)-([1-9]\d{0,2})(bis|ter|quater)?$/;

const SCHEME_CODES = { general: 'RG', agricultural: 'RA' };
const NUMBER_SUFFIXES = ['', 'bis', 'ter', 'quater'];

/** Returns the identifier of a table: ('general', '30 bis') gives 'RG-30bis'. */
export function createTableId(scheme, number) {
  return `${SCHEME_CODES[scheme]}-${number.toLowerCase().replace(/\s/g, '')}`;
}

/** Splits a `tableId` that matches TABLE_ID_PATTERN. `number` is the printed form, '30 bis'. */
export function parseTableId(tableId) {
  const [, schemeCode, digits, suffix = ''] = TABLE_ID_PATTERN.exec(tableId);
  return {
    scheme: schemeCode === SCHEME_CODES.general ? 'general' : 'agricultural',
    schemeCode,
    number: suffix ? `${digits} ${suffix}` : digits,
    baseNumber: Number(digits),
    suffix,
  };
}

/** Returns an integer that orders tables by scheme (general first), then by number. */
export function getTableSortKey(tableId) {
  const { scheme, baseNumber, suffix } = parseTableId(tableId);
  return SCHEMES.indexOf(scheme) * 10000 + baseNumber * 10 + NUMBER_SUFFIXES.indexOf(suffix);
}

export function compareTableIds(leftId, rightId) {
  return getTableSortKey(leftId) - getTableSortKey(rightId);
}

/** Prints `tableIds` as a list whose items do not break across lines: "RG 30 bis, RA 47". */
export function formatTableIds(tableIds) {
  return tableIds
    .map(parseTableId)
    .map(({ schemeCode, number }) => `${schemeCode} ${number}`.replaceAll(' ', '\u00a0'))
    .join(', ');
}
