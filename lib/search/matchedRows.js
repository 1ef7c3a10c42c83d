import { containsWords, foldText } from '../content/foldText.js';
import { createTermIndex, findHits } from './termIndex.js';

/** Returns the set of the `texts` in which `match` occurs. */
function findMatchedTexts({ sourceExcerpts, words }, texts, termIndex, foldedTexts) {
  const hits = findHits(termIndex, words);
  if (sourceExcerpts.length === 0) return new Set(hits.map((hit) => texts[hit.termNumber]));
  const excerpts = sourceExcerpts.map(foldText);
  const citedTexts = texts.filter((text, index) =>
    excerpts.some((excerpt) => containsWords(foldedTexts[index], excerpt)),
  );
  // An excerpt from the title applies to every row, whichever rows repeat its words.
  if (citedTexts.length === 0) return new Set(texts);
  const wholeWordHits = hits.filter((hit) => hit.isWholeWords);
  return new Set([...citedTexts, ...wholeWordHits.map((hit) => texts[hit.termNumber])]);
}

/**
 * Returns the ids of the `rows` of one table that best account for the `matches` of its result.
 * The list is empty if the matches apply to all rows alike.
 */
export function findMatchedRowIds(rows, matches) {
  if (matches.length === 0) return [];
  const getDiseaseTexts = (row) => [row.section ?? '', row.designation];
  const texts = [...new Set(rows.flatMap((row) => [...getDiseaseTexts(row), ...row.works]))];
  const termIndex = createTermIndex(texts);
  const foldedTexts = texts.map(foldText);
  const rowScores = rows.map(() => 0);
  const locatedPhrases = new Set();

  for (const match of matches) {
    // The best match of a phrase decides, so that a weaker one does not narrow its rows.
    const phrase = match.words.join(' ');
    if (locatedPhrases.has(phrase)) continue;
    const matchedTexts = findMatchedTexts(match, texts, termIndex, foldedTexts);
    const hasMatchedText = (rowTexts) => rowTexts.some((text) => matchedTexts.has(text));
    // A work list can mention a disease that another row designates.
    const skipsWorks = match.field === 'disease' && rows.map(getDiseaseTexts).some(hasMatchedText);
    rows.forEach((row, index) => {
      const isMatched = match.sectionLetter
        ? /^[A-Z](?=[^a-zà-ÿ'’]|$)/.exec(row.section ?? '')?.[0] === match.sectionLetter
        : hasMatchedText(getDiseaseTexts(row)) || (!skipsWorks && hasMatchedText(row.works));
      if (!isMatched) return;
      rowScores[index] += match.points;
      locatedPhrases.add(phrase);
    });
  }
  const bestScore = Math.max(...rowScores);
  const matchedRows = rows.filter((row, index) => rowScores[index] === bestScore);
  return matchedRows.length === rows.length ? [] : matchedRows.map((row) => row.id);
}
