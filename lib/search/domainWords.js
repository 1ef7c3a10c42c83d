import { foldPlural, GRAMMAR_STOP_WORDS } from './normalize.js';

/** Words that people add to a query and that select no table. */
const DOMAIN_STOP_WORDS = [
  'maladies pathologies affections syndromes troubles problemes symptomes douleurs mal maux',
  'professionnels professionnelles professionels professionelles pro mp tableaux',
  'regimes general agricoles msa cpam secu inrs',
  'expositions exposes exposees risques origine causes causees provoques provoquees suite',
  'lie lies liees liee due dues dus reconnaissance reconnus reconnues declaration',
  'travail travaille travailler boulot metiers profession salaries salariees anciens anciennes',
  'gauches droits droites bilateral bilaterales bilateraux severes graves operes operees',
  'operations usure coinces coincees',
  'apprentis apprenties interimaires polyvalents polyvalentes retraites retraitees',
  'je j ai suis mon ma mes est ce que qui qu quels quelles il elle comme contre depuis apres souffre',
  'occupational diseases exposure left right pain table the of in to from and for',
].flatMap((line) => line.split(' '));

const DOMAIN_STEMS = new Set(DOMAIN_STOP_WORDS.map(foldPlural));
const STOP_WORD_LIST = ` ${[...GRAMMAR_STOP_WORDS, ...DOMAIN_STOP_WORDS].join(' ')}`;

export function removeDomainStopWords(words) {
  return words.filter((word) => !DOMAIN_STEMS.has(foldPlural(word)));
}

/** Tests whether `lastWord` is too unfinished to be required: one letter, or part of a stop word. */
export function isOptionalLastWord(lastWord) {
  return lastWord.length === 1 || STOP_WORD_LIST.includes(` ${lastWord}`);
}
