import { foldText } from '../../lib/content/foldText.js';

// Spaces are optional, since the source omits some ("LIMITATIVEDES TRAVAUXSUSCEPTIBLES").
const HEADERS_PATTERN = new RegExp(
  [
    '^designation (?:des|de la) maladies?',
    'delai de prise en charge',
    '(?:liste (limitative|indicative) des (?:principaux )?)?travaux',
    'susceptibles (?:de provoquer|d engendrer) (?:ces|cette|les|la) maladies?$',
  ]
    .join(' ')
    .replaceAll(' ', ' ?'),
);

/**
 * Returns the `worksListType` that the column `headers` state, or null. Throws on any other
 * wording: the word check skips headers, so a criterion stated there would be lost.
 */
export function parseHeaders(headers) {
  const match = HEADERS_PATTERN.exec(foldText(headers.join(' ')));
  if (!match) throw new Error(`Unrecognized column headers "${headers.join(' | ')}"`);
  return { worksListType: match[1] ?? null };
}
