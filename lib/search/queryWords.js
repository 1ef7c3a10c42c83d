import { foldText } from '../content/foldText.js';
import { normalizeText } from './normalize.js';

/** Returns the words to search in `query`. A lone stop word ("sur") is kept, as a prefix. */
export function getQueryWords(query) {
  const { words } = normalizeText(query);
  if (words.length > 0) return words;
  const foldedQuery = foldText(query);
  return /^[a-z]+$/.test(foldedQuery) ? [foldedQuery] : [];
}
