import { distance } from 'fastest-levenshtein';

const MIN_WORD_LENGTH = 4;
const MIN_COMPLETION_LENGTH = 5;
const MAX_EXTRA_COST = 1.5;

/** French spellings that sound alike, as [pattern, replacement], applied in order. */
const PHONETIC_RULES = [
  [/[sx]\b/g, ''],
  ['ph', 'f'],
  ['thm', 'm'],
  ['h', ''],
  ['y', 'i'],
  [/c(?=[ei])|z/g, 's'],
  [/qu?|k/g, 'c'],
  ['x', 'cs'],
  [/e?au/g, 'o'],
  [/([a-z])\1/g, '$1'],
];

const dictionaries = new WeakMap();

function foldPhonetically(text) {
  return PHONETIC_RULES.reduce((key, [pattern, sound]) => key.replaceAll(pattern, sound), text);
}

/** Returns the distinct words of `termIndex` and their phonetic keys, built at first use. */
function getDictionary(termIndex) {
  if (!dictionaries.has(termIndex)) {
    const words = [...new Set(termIndex.words)];
    dictionaries.set(termIndex, { words, keys: foldPhonetically(words.join(' ')).split(' ') });
  }
  return dictionaries.get(termIndex);
}

/** Counts the typing errors between two strings. Two swapped neighbours are one error. */
export function countTypingErrors(left, right) {
  const errorCount = distance(left, right);
  if (errorCount !== 2 || left.length !== right.length) return errorCount;
  const index = [...left].findIndex((character, offset) => character !== right[offset]);
  return left[index] === right[index + 1] && left[index + 1] === right[index] ? 1 : 2;
}

/** Lists the words of `termIndex` that `word` may be a misspelling of, nearest first. */
export function findSimilarWords(termIndex, word) {
  if (word.length < MIN_WORD_LENGTH || /^\d+$/.test(word)) return [];
  const { words, keys } = getDictionary(termIndex);
  const key = foldPhonetically(word);
  const initial = key[0];
  const ending = key.slice(-3);
  const maxErrorCount = Math.min(3, Math.ceil(word.length / 6));
  const candidates = [];
  for (let index = 0; index < keys.length; index += 1) {
    const otherKey = keys[index];
    const excessLength = otherKey.length - key.length;
    if (excessLength < -maxErrorCount) continue;
    let errorCount = Infinity;
    if (excessLength > maxErrorCount) {
      if (
        otherKey[0] === initial &&
        key.length >= MIN_COMPLETION_LENGTH &&
        otherKey.startsWith(key)
      ) {
        errorCount = 1;
      }
    } else if (otherKey[0] === initial || otherKey.endsWith(ending)) {
      errorCount = countTypingErrors(key, otherKey);
    }
    // A transposition can change the phonetic key, so a key one error over the limit is rechecked.
    if (errorCount > maxErrorCount + 1 || words[index] === word) continue;
    const spellingErrorCount = countTypingErrors(word, words[index]);
    if (Math.min(errorCount, spellingErrorCount) <= maxErrorCount) {
      candidates.push({ word: words[index], cost: errorCount * 1.5 + spellingErrorCount });
    }
  }
  candidates.sort((left, right) => left.cost - right.cost);
  return candidates
    .filter(({ cost }) => cost <= candidates[0].cost + MAX_EXTRA_COST)
    .map((candidate) => candidate.word);
}
