import { bundleSchema } from '../../lib/content/schema.js';
import { buildTables } from './buildTables.js';
import { readArticles } from './readArticles.js';
import { readOverrides } from './readOverrides.js';

const { articles } = readArticles();
const tables = buildTables(articles);
const allRows = tables.flatMap((table) => table.rows);

const getTable = (tableId) => tables.find((table) => table.id === tableId);
const listValues = (tableId, field) => getTable(tableId).rows.map((row) => row[field]);
const listIds = (records, predicate) => records.filter(predicate).map((record) => record.id);
const findRows = (tableId, text) =>
  getTable(tableId).rows.filter((row) => row.designation.includes(text));

function amendArticle(tableId, pattern, replacement) {
  const article = articles.find((candidate) => candidate.tableId === tableId);
  return { ...article, texteHtml: article.texteHtml.replace(pattern, replacement) };
}

describe('invariants', () => {
  test('builds 182 tables with valid, sequentially numbered rows', () => {
    expect(tables).toHaveLength(182);
    expect(listIds(tables, (table) => table.rows.length === 0)).toEqual([]);
    expect(bundleSchema.shape.diseaseRows.parse(allRows)).toEqual(allRows);
    for (const { id, rows } of tables) {
      expect(rows.map((row) => row.id)).toEqual(rows.map((_, index) => `${id}:${index + 1}`));
    }
  });

  test('has an article for every override', () => {
    expect([...readOverrides().keys()].filter((tableId) => !getTable(tableId))).toEqual([]);
  });

  test('has no title with capitals, a date line, a number prefix or a final stop', () => {
    const pattern = /\p{Lu}{6}|Date de création|mise à jour|^Tableau|[.:]$/u;
    expect(listIds(tables, (table) => pattern.test(table.title))).toEqual([]);
  });

  test.each([
    ['an empty work list', (row) => row.works.length === 0],
    ['a truncated work list', (row) => /[:;,]$/.test(row.works.at(-1))],
    ['a work list without its lead-in', (row) => /^[-\p{Ll}]/u.test(row.works[0])],
    ['unsplit work items', (row) => row.works.some((item) => /[:;] ?- |\. \d+\. |\n/.test(item))],
    ['a heading as its designation', (row) => row.designation.endsWith(':')],
    ['an enumerator in its designation', (row) => /^(?:[A-Z]\d?\.|[a-z]\))/.test(row.designation)],
    [
      'a condition as its designation',
      (row) => /^(?:Dans tous|Le diag|Ces )/.test(row.designation),
    ],
    ['an exposure in its delay', (row) => /réserve|\(/.test(row.coverageDelay)],
    [
      'an exposure that does not start with a duration',
      (row) => row.minExposure && !/^(?:au moins )?\w+ (?:jours|mois|ans?)\b/.test(row.minExposure),
    ],
  ])('has no row with %s', (_, predicate) => {
    expect(listIds(allRows, predicate)).toEqual([]);
  });

  test('distinguishes the rows of a table by section and designation', () => {
    const keys = allRows.map((row) => [row.tableId, row.section, row.designation].join('|'));
    expect(new Set(keys).size).toBe(allRows.length);
  });
});

describe('delays', () => {
  const labelledDelays = 'Accidents aigus : 30 jours\nIntoxications subaiguës ou chroniques : 1 an';

  test.each([
    ['RG-4', 'Hypoplasies', '3 ans', '6 mois'],
    ['RG-4', 'Syndromes myélodysplasiques', '3 ans', null],
    ['RG-4', 'Leucémies aiguës', '20 ans', '6 mois'],
    ['RG-15ter', 'Tumeur', 'Trente ans', 'cinq ans'],
    ['RG-16bis', 'Tumeur', '30 ans', '10 ans'],
    ['RG-22', 'Névrite optique', labelledDelays, null],
    ['RG-25', 'Silicose chronique', '35 ans', '5 ans'],
    ['RG-25', 'Talcose', '35 ans', '10 ans'],
    ['RG-30', 'Plaques', '40 ans', null],
    ['RG-30', 'Pleurésie', '35 ans', '5 ans'],
    ['RG-32', 'ostéo-ligamentaire', '10 ans', '8 ans'],
    ['RG-37ter', 'bronchique', '40 ans', null],
    ['RG-42', 'Hypoacousie', '1 an', expect.stringMatching(/^un an, réduite à 30 jours.*ques$/)],
    ['RG-52bis', 'Carcinome', '30 ans', 'au moins 6 mois'],
    ['RG-57', 'forme aiguë', '7 jours', null],
    ['RG-57', 'forme chronique', '90 jours', null],
    ['RG-57', 'canal carpien', '30 jours', null],
    ['RG-61bis', 'Cancer', '40 ans', expect.stringMatching(/^10 ans et .* 20 ans \(1\)$/)],
    ['RG-70ter', 'Cancer', '35 ans', '5 ans minimum'],
    ['RA-4', 'Œdème malin', '30 jours', null],
    ['RA-8', 'Névrite optique', labelledDelays, null],
    ['RA-12', 'eczématiformes', 'Cf. tableau 44', null],
    ['RA-18', 'glomérulaire', '10 ans', '10 ans'],
  ])('%s "%s"', (tableId, text, coverageDelay, minExposure) => {
    expect(findRows(tableId, text)).toMatchObject([{ coverageDelay, minExposure }]);
  });

  test.each(['RG-52', 'RG-85'])('%s applies the exposure of its title to every row', (tableId) => {
    expect(new Set(listValues(tableId, 'minExposure'))).toEqual(new Set(['six mois']));
  });
});

describe('works', () => {
  test.each([
    ['RG-1', 8, 3],
    ['RG-4', 4, 13],
    ['RG-6', 13, 9],
    ['RG-10bis', 2, 2],
    ['RG-24', 3, 2],
    ['RG-30', 7, 14],
    ['RG-52', 4, 1],
    ['RG-56', 2, 2],
    ['RG-66', 3, 34],
    ['RG-66bis', 2, 18],
    ['RG-70bis', 3, 5],
    ['RG-75', 4, 5],
    ['RG-87', 3, 5],
    ['RG-88', 4, 8],
    ['RG-92', 8, 3],
    ['RA-11', 5, 1],
    ['RA-34', 3, 5],
    ['RA-47', 7, 7],
  ])('%s gives its %i rows the same %i entries', (tableId, rowCount, entryCount) => {
    const lists = listValues(tableId, 'works');
    expect(lists[0]).toHaveLength(entryCount);
    expect(lists).toEqual(Array(rowCount).fill(lists[0]));
  });

  test.each([
    ['RG-25', 'Sclérodermie', 'prothèses dentaires', 'houille'],
    ['RG-25', 'Talcose', 'conditionnement du talc', 'électrodes'],
    ['RG-46', 'cuir chevelu', 'abattoirs', 'piscines'],
    ['RG-57', 'canal carpien', 'extension du poignet', 'coude'],
    ['RG-77', 'Atteinte des orteils', 'mines', 'fruits'],
    ['RG-84', 'Encéphalopathies', 'cosmétiques', 'manipulation des solvants'],
    ['RA-10', 'Angiosarcome', 'vigne', 'A, B et C'],
    ['RA-15', 'peau glabre', 'brasseries', 'aquatique'],
    ['RA-29', 'angioneurotiques', 'vibrations', 'outils percutants'],
    ['RA-33', 'virus E', 'eaux usées', 'produits biologiques'],
    ['RA-45', 'Asthme', 'tous produits', 'foin'],
    ['RA-45', 'Complications', 'foin', 'tous produits'],
  ])('%s "%s" lists "%s" and not "%s"', (tableId, text, included, excluded) => {
    const works = findRows(tableId, text)[0].works.join('\n');
    expect(works).toContain(included);
    expect(works).not.toContain(excluded);
  });

  test('adds the works specific to a section to the common works', () => {
    const [commonWorks, , toeWorks] = listValues('RG-46', 'works');
    expect(toeWorks.slice(0, commonWorks.length)).toEqual(commonWorks);
    expect(toeWorks[commonWorks.length]).toBe('Maladies désignées en C :');
  });

  test('starts the RG-30 work list with the statement of its scope', () => {
    expect(getTable('RG-30').rows[0].works[0]).toMatch(/^Cette liste est commune/);
  });

  test('does not split an item at its own colon', () => {
    expect(getTable('RG-25').rows[0].works).toContainEqual(
      expect.stringMatching(/^Travaux de fonderie.* : décochage, ébarbage et dessablage ;$/),
    );
  });

  test.each([
    ['RG-1', 'indicative'],
    ['RG-10ter', 'limitative'],
    ['RA-1', null],
  ])('%s has worksListType %s', (tableId, expected) => {
    expect(new Set(listValues(tableId, 'worksListType'))).toEqual(new Set([expected]));
  });

  test('flags the closed agent lists under an indicative header', () => {
    const expected = ['RG-12', 'RG-15ter', 'RG-65', 'RG-85', 'RA-21'];
    expect(listIds(tables, (table) => table.hasClosedAgentList)).toEqual(expected);
  });
});

describe('sections and designations', () => {
  test.each([
    ['RG-1', 'glomérulaire', 'C. 2'],
    ['RG-2', 'Stomatite', null],
    ['RG-5', 'Ostéomalacie', 'A'],
    ['RG-12', 'Néphropathies', 'C'],
    ['RG-53', 'endocardite', 'B. Fièvre Q'],
    ['RG-57', 'Rupture', 'A. Épaule'],
    ['RG-69', 'angioneurotiques', 'A'],
    ['RA-39', 'appui du coude', 'B. Coude\nHygromas'],
    ['RA-39', 'gouttière', 'B. Coude'],
    ['RA-45', 'Asthme', 'A'],
  ])('%s "%s" is in section %j', (tableId, text, section) => {
    expect(findRows(tableId, text)).toMatchObject([{ section }]);
  });

  test.each(['RG-45', 'RA-33'])('%s names the virus of each fulminant hepatitis', (tableId) => {
    const rows = findRows(tableId, 'Hépatite fulminante');
    expect(rows.map((row) => /virus (\w)/.exec(row.section)[1])).toEqual(['A', 'E', 'B', 'D']);
  });

  test('merges a designation that spans several grid rows', () => {
    expect(listValues('RG-42', 'designation')).toEqual([
      expect.stringMatching(/^Hypoacousie.*cabine insonorisée.*35 dB.*Aucune aggravation/s),
    ]);
  });

  test('joins wrapped lines, but not a clause that closes a list', () => {
    expect(findRows('RA-47', 'Mésothéliome')[0].designation).toBe(
      'Mésothéliome malin primitif de la plèvre, du péritoine, du péricarde.',
    );
    expect(findRows('RA-18', '- convulsions,\navec une plombémie')).toHaveLength(1);
  });

  test.each([
    ['RG-19', 'Troubles cardiaques :\ntroubles de la conduction ;\nPéricardite.'],
    ['RG-24', 'septicémie :\ntableau de fièvre ondulante sudoro-algique ;\ntableau pseudo-grippal'],
    ['RG-24', 'purulente ;\nhépatite ;\nanémie'],
    ['RG-76', '- méningite purulente,\nconfirmée par isolement'],
  ])('%s has the line breaks of %j', (tableId, text) => {
    expect(findRows(tableId, text)).toHaveLength(1);
  });

  test.each([
    ['RG-19', 'confirmé par une sérologie', [3, 4]],
    ['RG-24', 'isolement du germe', [1, 2]],
    ['RG-24', 'intradermo-réaction', [3]],
    ['RG-34', 'cholinestérase sérique', [1, 2, 3, 4]],
    ['RG-46', 'examen direct et culture', [1, 2, 3]],
    ['RG-53', 'examen de laboratoire', [1, 2, 3]],
    ['RG-57', '(*) Ou un arthroscanner', [2, 3]],
    ['RG-57', "(*) L'IRM le cas échéant", [19]],
    ['RG-76', 'du groupe A', [5, 6, 7, 8, 9]],
    ['RG-83', 'audiométriques', [1, 2, 3]],
    ['RA-6', 'isolement du germe', [1, 2]],
    ['RA-15', 'examen direct et culture', [1, 2, 3]],
    ['RA-33', 'marqueurs du virus B', [6, 7, 8]],
    ['RA-52', 'isolement du germe', [1, 2, 3]],
  ])('%s repeats the condition "%s" on rows %j', (tableId, text, rowNumbers) => {
    expect(findRows(tableId, text).map((row) => row.id)).toEqual(
      rowNumbers.map((rowNumber) => `${tableId}:${rowNumber}`),
    );
  });
});

describe('titles and notes', () => {
  test.each([
    ['RG-4', 'Hémopathies provoquées par le benzène et tous les produits en renfermant'],
    ['RG-77', 'Périonyxis et onyxis'],
    ['RA-61', 'Cancer de la prostate provoqué par les pesticides'],
  ])('%s is titled "%s"', (tableId, expected) => {
    expect(getTable(tableId).title).toBe(expected);
  });

  test.each([
    ['RG-1', [/^Conseil d'Etat, décision n° 322824/]],
    ['RG-2', []],
    ['RG-24', []],
    ['RG-30', [/^Délais de prise en charge/, /^Conseil d'Etat/]],
    ['RG-51', [/^\(\*\) Certains constituants.*(?:\n- .*){4}$/]],
    ['RG-57', [/^\(\*\*\) Les mouvements/]],
    ['RG-61bis', [/^\(1\) Décision du Conseil d'Etat/]],
    ['RG-79', [/^\(\*\) L'arthroscanner/]],
    ['RA-58', [/^\(1\) Le terme/, /^Conformément/]],
  ])('%s has its notes in source order', (tableId, patterns) => {
    expect(getTable(tableId).notes).toEqual(
      patterns.map((pattern) => expect.stringMatching(pattern)),
    );
  });
});

describe('build failures', () => {
  test('lists every stale override in one error', () => {
    const amendedArticles = ['RG-4', 'RG-57', 'RA-33'].map((id) => amendArticle(id, /$/, ' '));
    expect(() => buildTables(amendedArticles)).toThrow(
      /RG-4: Stale override.*\nRG-57: Stale override.*\nRA-33: Stale override/,
    );
  });

  test('accepts an amendment to a regular table', () => {
    const [table] = buildTables([amendArticle('RG-7', '30 jours', '45 jours')]);
    expect(table.rows).toMatchObject([{ coverageDelay: '45 jours' }]);
  });

  test.each([
    ['an omitted word', '<tbody>', '<caption>Abrogé</caption>$&', /from the table: abroge$/],
    ['an added word', 'égouts', '<li>caves</li><li>puits</li>', /from the source: cavespuits$/],
    ['stacked delays', '30 jours', '30 jours<br/>1 an', /Stacked delays/],
    ['a missing delay', '30 jours', '', /Column B is empty beside A2/],
    ['a criterion in a header', 'LIMITATIVE', 'LIMITATIVE (6 mois)', /Unrecognized column headers/],
    ['a stale title spelling', 'TETANOS', 'BOTULISME', /differs from the source title/],
  ])('rejects %s', (_, pattern, replacement, expectedError) => {
    expect(() => buildTables([amendArticle('RG-7', pattern, replacement)])).toThrow(expectedError);
  });

  test.each([
    ['RG-7', /is in capitals/],
    ['RG-66', /Works cells C2 C3 C4 are ambiguous/],
  ])('rejects a new table with the layout of %s and no data', (tableId, expectedError) => {
    const article = articles.find((candidate) => candidate.tableId === tableId);
    expect(() => buildTables([{ ...article, tableId: 'RG-999' }])).toThrow(expectedError);
  });
});
