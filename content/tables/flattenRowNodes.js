import { findCoveringCell } from './readGrid.js';

/** Expands a grid row number, or a range such as "5-7", to one node per grid row. */
function expandRowRange(range) {
  const [first, last = first] = String(range).split('-').map(Number);
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    designation: `A${first + index}`,
  }));
}

function findAdjacentAddress(cells, column, designation) {
  const cell = findCoveringCell(cells, column, parseInt(designation.slice(1), 10));
  if (!cell?.paragraphs.length) {
    throw new Error(
      `Column ${column} is empty beside ${designation}: a layout override must set it`,
    );
  }
  return cell.name;
}

/**
 * Flattens a tree of row `nodes` (see readOverrides.js). Returns the addresses of each disease row:
 * `{ headings, designation, conditions, delay, works }`.
 */
export function flattenRowNodes(nodes, cells, parent = { headings: [], conditions: [] }) {
  return nodes
    .flatMap((node) => (typeof node === 'object' ? node : expandRowRange(node)))
    .flatMap(({ heading, condition, designation, rows, ...node }) => {
      const scope = {
        ...parent,
        ...node,
        headings: [...parent.headings, heading].filter(Boolean),
        conditions: [condition, ...parent.conditions].filter(Boolean),
      };
      if (rows) return flattenRowNodes(rows, cells, scope);
      return {
        ...scope,
        designation,
        delay: scope.delay || findAdjacentAddress(cells, 'B', designation),
        works: scope.works || findAdjacentAddress(cells, 'C', designation),
      };
    });
}
