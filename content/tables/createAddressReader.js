const CELL_RANGE = /^([A-C])(\d+):\1(\d+)$/;
const PARAGRAPH_RANGE = /^(\w+)(?:\.(\d+)(?:-(\d+))?)?$/;

function createPredicate(address) {
  if (CELL_RANGE.test(address)) {
    const [, column, first, last] = CELL_RANGE.exec(address);
    return ({ cell }) =>
      cell.column === column && cell.firstRow >= Number(first) && cell.firstRow <= Number(last);
  }
  const [, name, first, last = first] = PARAGRAPH_RANGE.exec(address) ?? [];
  return ({ cell, number }) =>
    cell.name === name && (!first || (number >= Number(first) && number <= Number(last)));
}

/** Resolves addresses (see readOverrides.js) in `cells`, and tracks the paragraphs never read. */
export function createAddressReader(cells) {
  const paragraphs = cells.flatMap((cell) =>
    cell.paragraphs.map((text, index) => ({ cell, number: index + 1, text })),
  );
  const unreadParagraphs = new Set(paragraphs);

  return {
    /** Returns the text of the paragraphs at the space-separated `addresses`. */
    readParagraphs(addresses) {
      return addresses.split(' ').flatMap((address) => {
        const matches = paragraphs.filter(createPredicate(address));
        if (matches.length === 0) throw new Error(`No paragraph at address "${address}"`);
        matches.forEach((paragraph) => unreadParagraphs.delete(paragraph));
        return matches.map((paragraph) => paragraph.text);
      });
    },
    listUnreadAddresses() {
      return [...unreadParagraphs].map(({ cell, number }) => `${cell.name}.${number}`);
    },
  };
}
