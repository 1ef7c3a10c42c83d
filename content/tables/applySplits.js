function splitParagraphBefore(paragraphs, firstWords) {
  const parts = paragraphs.join('\n').split(` ${firstWords}`);
  if (parts.length !== 2) {
    throw new Error(`splitBefore "${firstWords}": expected 1 match, found ${parts.length - 1}`);
  }
  return parts.join(`\n${firstWords}`).split('\n');
}

/** Returns `cells` with the paragraph breaks that the `splitBefore` key of an override adds. */
export function applySplits(cells, splitBefore = {}) {
  return cells.map((cell) => ({
    ...cell,
    paragraphs: (splitBefore[cell.name] ?? []).reduce(splitParagraphBefore, cell.paragraphs),
  }));
}
