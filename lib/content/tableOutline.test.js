import { catalogue } from '../../dev/testing/shippedSearch.js';
import { createTableOutline } from './tableOutline.js';

function getOutline(tableId) {
  return createTableOutline(catalogue.getRows(tableId), catalogue.getTable(tableId).notes);
}

test('in every table, each row follows its own headings and precedes its own work list', () => {
  for (const { id } of catalogue.tables) {
    const { items } = getOutline(id);
    const rowItems = items.filter((item) => item.type === 'row');
    expect(rowItems.map((item) => item.row)).toEqual(catalogue.getRows(id));
    for (const item of rowItems) {
      const index = items.indexOf(item);
      const heading = items.slice(0, index).findLast(({ type }) => type === 'heading');
      const workList = items.slice(index).find(({ type }) => type === 'works');
      expect([item.key, heading?.text]).toEqual([item.key, item.row.section?.split('\n').at(-1)]);
      expect(workList.row.works).toEqual(item.row.works);
    }
  }
});

test('no note of any table is left out', () => {
  for (const { id, notes } of catalogue.tables) {
    const { items, annulmentNotes, otherNotes } = getOutline(id);
    const footnotes = items.flatMap((item) => item.footnotes ?? []);
    expect(new Set([...annulmentNotes, ...footnotes, ...otherNotes])).toEqual(new Set(notes));
  }
});

test('RG-30 shows its work list once, and its annulment apart', () => {
  const { items, annulmentNotes } = getOutline('RG-30');
  expect(items.filter((item) => item.type === 'works')).toHaveLength(1);
  expect(annulmentNotes).toEqual([expect.stringContaining('222313')]);
});
