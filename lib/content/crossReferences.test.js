import { findCrossReferences } from './crossReferences.js';

test.each([
  ['Cf. tableau 44', 'RA-12', ['RA-44']],
  ['Cf. A du tableau 45', 'RA-28', ['RA-45']],
  ['Délais correspondant aux tableaux 44 et 45', 'RA-34', ['RA-44', 'RA-45']],
  ['tableau n° 30 bis', 'RG-30', ['RG-30bis']],
  ['tableau n° 30', 'RG-30', []],
  ['tableau de fièvre ondulante', 'RG-24', []],
])('"%s" in %s cites %j', (text, tableId, expected) => {
  expect(findCrossReferences(text, tableId)).toEqual(expected);
});
