import { containsWords, foldText } from '../../lib/content/foldText.js';

/** Lists the links of `records` whose excerpt is absent from `textsByTableId`, a Map of arrays. */
export function findExcerptErrors(records, textsByTableId) {
  const foldedTexts = new Map(
    [...textsByTableId].map(([tableId, texts]) => [tableId, texts.map(foldText).join(' | ')]),
  );
  const errors = records.flatMap((record) =>
    record.links
      .filter(
        (link) => !containsWords(foldedTexts.get(link.tableId) ?? '', foldText(link.sourceExcerpt)),
      )
      .map(
        ({ tableId, sourceExcerpt, className }) =>
          `${tableId} does not contain the excerpt "${sourceExcerpt}" of "${className ?? record.id}"`,
      ),
  );
  return [...new Set(errors)];
}

/** Lists the CAS numbers that belong to more than one of `substances`. */
export function findDuplicateCasErrors(substances) {
  const namesByCasNumber = new Map();
  const errors = [];
  for (const { name, casNumbers } of substances) {
    for (const casNumber of casNumbers) {
      const otherName = namesByCasNumber.get(casNumber);
      if (otherName) errors.push(`CAS ${casNumber} belongs to both "${otherName}" and "${name}"`);
      namesByCasNumber.set(casNumber, name);
    }
  }
  return errors;
}
