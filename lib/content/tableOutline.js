const FOOTNOTE_MARKER_PATTERN = /^\((?:\*+|\d)\)/;

function hasSameWorks(row, otherRow) {
  return (
    row.worksListType === otherRow?.worksListType &&
    row.works.length === otherRow.works.length &&
    row.works.every((work, index) => work === otherRow.works[index])
  );
}

function listHeadings(row, previousRow) {
  const headings = row.section?.split('\n') ?? [];
  const previousHeadings = previousRow?.section?.split('\n') ?? [];
  let firstLevel = headings.findIndex((heading, level) => heading !== previousHeadings[level]);
  if (firstLevel === -1) {
    // A row that returns to an outer section repeats it, or it would read as part of the inner one.
    firstLevel = headings.length < previousHeadings.length ? headings.length - 1 : headings.length;
  }
  return headings
    .map((text, level) => ({ type: 'heading', key: `${row.id}:h${level}`, text, level }))
    .slice(Math.max(firstLevel, 0));
}

function citesMarker({ type, row }, marker) {
  if (type === 'heading') return false;
  const texts =
    type === 'works' ? row.works : [row.designation, row.coverageDelay, row.minExposure];
  return texts.some((text) => text?.includes(marker));
}

function isAnnulmentNote(note) {
  return /Conseil d.[EÉ]tat.*annul/s.test(note);
}

/**
 * Arranges the `rows` and `notes` of a table in reading order.
 *
 * `items` holds headings, rows and work lists, with the `footnotes` that they cite. A list comes once,
 * after the consecutive rows that share it; a row that is not next to its list has its `worksKey`.
 * `annulmentNotes` change the criteria, and go above the items; `otherNotes` go below.
 */
export function createTableOutline(rows, notes) {
  const items = [];
  let blockItems = [];
  rows.forEach((row, index) => {
    const headings = listHeadings(row, rows[index - 1]);
    const rowItem = { type: 'row', key: row.id, row, anchorKey: headings[0]?.key ?? row.id };
    items.push(...headings, rowItem);
    blockItems.push(rowItem);
    if (hasSameWorks(row, rows[index + 1])) return;
    if (row.works.length > 0) {
      const key = `${row.id}:works`;
      items.push({ type: 'works', key, row, rowCount: blockItems.length });
      for (const item of blockItems.slice(0, -1)) item.worksKey = key;
    }
    blockItems = [];
  });

  const otherNotes = [];
  for (const text of notes.filter((note) => !isAnnulmentNote(note))) {
    const marker = FOOTNOTE_MARKER_PATTERN.exec(text)?.[0];
    const citingItems = marker ? items.filter((item) => citesMarker(item, marker)) : [];
    if (citingItems.length === 0) otherNotes.push(text);
    for (const item of citingItems) (item.footnotes ??= []).push(text);
  }
  return { items, annulmentNotes: notes.filter(isAnnulmentNote), otherNotes };
}
