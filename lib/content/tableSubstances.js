/** Lists the substances of `table`: those that its text names, in that order, then the others. */
export function listTableSubstances({ substances, getRows }, { id, title }) {
  const works = new Set(getRows(id).flatMap((row) => row.works));
  const tableText = [title, ...works].join(' ').toLowerCase();
  return substances
    .filter((substance) => substance.tableIds.includes(id))
    .map((substance) => {
      const offset = tableText.indexOf(substance.name);
      return { substance, offset: offset === -1 ? tableText.length : offset };
    })
    .sort((left, right) => left.offset - right.offset)
    .map(({ substance }) => substance);
}
