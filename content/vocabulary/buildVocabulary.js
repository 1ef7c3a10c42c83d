import { foldText } from '../../lib/content/foldText.js';
import { compareTableIds } from '../../lib/content/tableId.js';
import { readDataDirectory, readDataFile } from '../dataFiles.js';
import { familyFileSchema, substanceFileSchema, termFileSchema } from './fileSchemas.js';

function expandLinks(excerptsByTableId, className) {
  return Object.entries(excerptsByTableId).flatMap(([tableId, excerpts]) =>
    [excerpts].flat().map((sourceExcerpt) => ({ tableId, sourceExcerpt, className })),
  );
}

/** Returns a function that lists an entry's own links, then its class links to other tables. */
function createLinkResolver(files) {
  const classesById = new Map();
  for (const linkClass of files.flatMap((file) => file.classes)) {
    if (classesById.has(linkClass.id)) throw new Error(`Duplicate class id "${linkClass.id}"`);
    classesById.set(linkClass.id, linkClass);
  }
  return (entry) => {
    const classLinks = entry.classes.flatMap((classId) => {
      const linkClass = classesById.get(classId);
      if (!linkClass) {
        throw new Error(`Entry "${entry.name ?? entry.label}" has unknown class "${classId}"`);
      }
      return expandLinks(linkClass.links, linkClass.label);
    });
    return [
      ...expandLinks(entry.links),
      ...classLinks.filter((link) => !entry.links[link.tableId]),
    ];
  };
}

/** Omits each synonym that folds to `name` or to an earlier synonym: it would score twice. */
function deduplicateSynonyms(name, synonyms) {
  const foldedTerms = [name, ...synonyms].map(foldText);
  return synonyms.filter((synonym, index) => foldedTerms.indexOf(foldText(synonym)) === index + 1);
}

function createRecord(name, synonyms, links) {
  return {
    id: foldText(name).replaceAll(' ', '-'),
    synonyms: deduplicateSynonyms(name, synonyms),
    tableIds: [...new Set(links.map((link) => link.tableId))].sort(compareTableIds),
    links,
  };
}

function buildSubstances() {
  const files = readDataDirectory('vocabulary/substances', substanceFileSchema);
  const resolveLinks = createLinkResolver(files);
  return files.flatMap((file) =>
    file.entries.map((entry) => ({
      ...createRecord(entry.name, entry.synonyms, resolveLinks(entry)),
      name: entry.name,
      casNumbers: Object.keys(entry.cas),
      familyIds: file.families,
    })),
  );
}

/**
 * Creates the term of the main tables of `entry`. Its synonym is the entry's label, and its label lists
 * the entry's synonyms: whichever the user types, these tables score in a second field.
 */
function createMainTerm(entry, links) {
  const { tables } = entry.main;
  const label = `${entry.main.label} (${[entry.label, ...entry.synonyms].join(', ')})`;
  const unlinkedId = tables.find((tableId) => !links.some((link) => link.tableId === tableId));
  if (unlinkedId) throw new Error(`Entry "${entry.label}" has no link to main table ${unlinkedId}`);
  const mainLinks = links.filter((link) => tables.includes(link.tableId));
  return { ...createRecord(`${entry.label} main`, [entry.label], mainLinks), label };
}

/** Builds the disease terms or the activities from the files of vocabulary/`directoryName`. */
function buildTerms(directoryName) {
  const files = readDataDirectory(`vocabulary/${directoryName}`, termFileSchema);
  const resolveLinks = createLinkResolver(files);
  return files
    .flatMap((file) => file.entries)
    .flatMap((entry) => {
      const links = resolveLinks(entry);
      const term = { ...createRecord(entry.label, entry.synonyms, links), label: entry.label };
      return entry.main ? [term, createMainTerm(entry, links)] : [term];
    });
}

function buildExposureFamilies() {
  return readDataFile('vocabulary/families.yaml', familyFileSchema).map((family) => ({
    id: family.id,
    label: family.label,
    tableIds: family.tables.sort(compareTableIds),
    translations: { en: { label: family.english } },
  }));
}

export function buildVocabulary() {
  return {
    substances: buildSubstances(),
    diseaseTerms: buildTerms('diseases'),
    activities: buildTerms('activities'),
    exposureFamilies: buildExposureFamilies(),
  };
}
