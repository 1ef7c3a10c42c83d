import { isEnumerator } from './splitParagraphs.js';

/** Groups body cells into sections. A designation cell with only an enumerator starts one. */
function groupSections(cells) {
  const sections = [{ cells: [] }];
  for (const cell of cells.filter(({ column, paragraphs }) => column && paragraphs.length > 0)) {
    if (cell.column === 'A' && cell.paragraphs.every(isEnumerator)) {
      sections.push({ heading: cell.name, cells: [] });
    } else {
      sections.at(-1).cells.push(cell);
    }
  }
  return sections.filter((section) => section.cells.length > 0);
}

/**
 * Returns the row nodes (see readOverrides.js) of a regular table: one disease per designation
 * cell, and one work list per section. Throws on a section with several diseases and several works
 * cells, since the grid does not tell one list spread over rows from one list per disease.
 */
export function inferRowNodes(cells) {
  return groupSections(cells).map((section) => {
    const designationCells = section.cells.filter((cell) => cell.column === 'A');
    const worksCells = section.cells.filter((cell) => cell.column === 'C');
    const works = worksCells.map((cell) => cell.name).join(' ');
    if (designationCells.length > 1 && worksCells.length > 1) {
      throw new Error(`Works cells ${works} are ambiguous and require a layout override`);
    }
    return {
      heading: section.heading,
      works,
      rows: designationCells.map((cell) => cell.firstRow),
    };
  });
}
