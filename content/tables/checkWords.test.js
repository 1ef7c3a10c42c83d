import { checkWords } from './checkWords.js';

const article = {
  texteHtml: `<p>CATARACTE</p><p>Date de création : 1er mai 1950.</p><table>
    <tr><th>Désignation</th><th>Délai</th><th>Liste</th></tr>
    <tr><td>Cataracte</td><td>15 ans (sous réserve d'une durée d'exposition d'au moins 5 ans)</td>
      <td>Soudage, sous réserve de rayonnement</td></tr></table>`,
};

function createTable(rowFields) {
  const row = {
    section: null,
    designation: 'Cataracte',
    coverageDelay: '15 ans',
    minExposure: 'au moins 5 ans',
    works: ['Soudage, sous réserve de rayonnement'],
  };
  return { title: 'Cataracte', notes: [], rows: [{ ...row, ...rowFields }] };
}

test('ignores column headers, date lines and the exposure formula', () => {
  expect(() => checkWords(article, createTable())).not.toThrow();
});

test.each([
  ['an exposure qualifier', { minExposure: '5 ans' }, 'au, moins'],
  ['formula words outside the formula', { works: ['Soudage de rayonnement'] }, 'sous, reserve'],
  ['one occurrence of a repeated word', { coverageDelay: '15' }, 'ans'],
])('rejects a table that omits %s', (_, rowFields, expectedWords) => {
  expect(() => checkWords(article, createTable(rowFields))).toThrow(
    new Error(`Source words missing from the table: ${expectedWords}`),
  );
});

test('rejects a table that omits the nota', () => {
  expect(() => checkWords({ ...article, nota: 'Annulé' }, createTable())).toThrow(/: annule$/);
});

test('rejects a word that the source lacks', () => {
  expect(() => checkWords(article, createTable({ designation: 'Cataracte bilatérale' }))).toThrow(
    new Error('Table words absent from the source: bilaterale'),
  );
});
