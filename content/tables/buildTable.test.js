import { buildTable } from './buildTable.js';

const spellings = { titles: {}, headings: [] };
const article = {
  tableId: 'RG-999',
  texteHtml: `<p>Affections oculaires</p><table>
    <tr><th>Désignation des maladies</th><th>Délai de prise en charge</th>
      <th>Travaux susceptibles de provoquer ces maladies</th></tr>
    <tr><td>Kératite.<br>Cataracte.</td><td>1 an</td><td>Soudage.</td></tr></table>`,
};

test.each([
  [{ rows: [{ designation: 'A2.1' }] }, 'The layout omits paragraphs A2.2'],
  [{ rows: [{ designation: 'A2.3' }] }, 'No paragraph at address "A2.3"'],
  [{ splitBefore: { A2: ['aiguë'] } }, 'splitBefore "aiguë": expected 1 match, found 0'],
])('rejects the override %j', (override, expectedError) => {
  expect(() => buildTable(article, spellings, override)).toThrow(expectedError);
});
