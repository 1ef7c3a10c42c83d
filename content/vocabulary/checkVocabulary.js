import { containsWords, foldText } from '../../lib/content/foldText.js';

/** Lists the links of `records` whose excerpt is absent from `textsByTableId`, a Map of arrays. */
function findExcerptErrors(records, textsByTableId) {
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
function findDuplicateCasErrors(substances) {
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

/** Throws one error that lists every way in which `vocabulary` does not fit the parsed `tables`. */
export function checkVocabulary(vocabulary, tables) {
  const { substances, diseaseTerms, activities, exposureFamilies } = vocabulary;
  const textsByTableId = new Map(
    tables.map(({ id, title, notes, rows }) => [
      id,
      [
        title,
        ...notes,
        ...rows.flatMap((row) => [row.section ?? '', row.designation, ...row.works]),
      ],
    ]),
  );
  const familyTableIds = new Set(exposureFamilies.flatMap((family) => family.tableIds));
  const errors = [
    ...findExcerptErrors([...substances, ...diseaseTerms, ...activities], textsByTableId),
    ...findDuplicateCasErrors(substances),
    ...[...substances, ...activities]
      .filter((entry) => entry.links.length === 0)
      .map((entry) => `"${entry.id}" has no link; only a disease term may have none`),
    ...tables
      .filter((table) => !familyTableIds.has(table.id))
      .map((table) => `${table.id} is in no exposure family`),
  ];
  if (errors.length > 0) throw new Error(`The vocabulary is invalid:\n${errors.join('\n')}`);
}
