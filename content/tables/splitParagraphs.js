/**
 * Converts the content of a grid cell to paragraphs. The source markup is unreliable: it wraps one
 * sentence over several lines, and prints a whole list on one line. Each exported function takes
 * `blocks`: for each HTML block of the cell, its lines as separated by <br>.
 */

const LIST_MARKER = /^(?:- |\d+(?:\.|°\)) |[a-z]\) |[A-Z]\d?\. - )/;
const SECTION_LETTER = /^(?:- )?([A-Z])(?: ?-)?$/;
// Matches "A. - ", "II. - ", "A1. - ", "A-1. ", "C.-1. " and "a) ".
const ENUMERATOR = /^(?:([IV]+|[A-Z](?:-?\d)?)\.(?: ?[-–] ?| )(?:(\d)\. )?|([a-z]\)) )/;
const ITEM_BOUNDARY = new RegExp(
  [
    // Before a dash marker, except the dash of an enumerator.
    /(?<=[:;.])(?<!(?:^| )[A-Z]\d?\.) ?(?=- )/u,
    // Before a number or letter marker.
    /(?<=[:;.]) (?=\d+\. \p{Lu}|[a-z]\) )/u,
    // Before a capital that follows a colon, a semicolon or a sentence.
    /(?<=[:;]|[\p{Ll})]\.) ?(?=\p{Lu})/u,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'u',
);
// After each semicolon, and after a colon that introduces semicolon-separated items.
const UNMARKED_ITEM_BOUNDARY = /(?<=;) |(?<=^[^;]*:) (?=.*; )/u;

function splitOutsideParentheses(text, boundary) {
  return text.split(new RegExp(`(?<!\\([^)]*)(?:${boundary.source})`, 'u'));
}

/** Appends each line for which `isContinuation(previousLine, line)` holds to the previous line. */
function joinLines(lines, isContinuation, separator = ' ') {
  const paragraphs = [];
  for (const line of lines) {
    const shouldJoin = paragraphs.length > 0 && isContinuation(paragraphs.at(-1), line);
    paragraphs.push(shouldJoin ? paragraphs.pop() + separator + line : line);
  }
  return paragraphs;
}

function isWrappedLine(previousLine, line) {
  return !/[.,:;]$/.test(previousLine) && /^\(?\p{Ll}/u.test(line) && !LIST_MARKER.test(line);
}

function joinWrappedLines(blocks) {
  return blocks.flatMap((lines) => joinLines(lines, isWrappedLine));
}

function splitItems(text) {
  return splitOutsideParentheses(text, ITEM_BOUNDARY);
}

/** Tests whether `paragraph` is an enumerator isolated by `splitDesignationCell`. */
export function isEnumerator(paragraph) {
  return /^(?:[IV]+|[A-Z](?:(?:-|\. )?\d)?|[a-z]\))$/.test(paragraph);
}

/** An opening enumerator becomes a paragraph of its own: "A", "A1", "C. 1" or "a)". */
export function splitDesignationCell(blocks) {
  return joinWrappedLines(blocks).flatMap((text) => {
    const match = ENUMERATOR.exec(text);
    if (!match) return splitItems(text.replace(SECTION_LETTER, '$1'));
    return [match.slice(1).filter(Boolean).join('. '), ...splitItems(text.slice(match[0].length))];
  });
}

/** Returns one paragraph per delay, without the enumerator repeated from the designation. */
export function splitDelayCell(blocks) {
  const lines = blocks.flat().filter((line) => !SECTION_LETTER.test(line));
  return joinLines(
    lines.map((line) => line.replace(ENUMERATOR, '')),
    (previousLine, line) => previousLine.endsWith(':') || /^[(\p{Ll}]/u.test(line),
  );
}

/** Returns one paragraph per lead-in or list item. A bare section letter is omitted. */
export function splitWorksCell(blocks) {
  return joinWrappedLines(blocks)
    .flatMap(splitItems)
    .filter((item) => !SECTION_LETTER.test(item))
    .flatMap((item) =>
      LIST_MARKER.test(item) ? item : splitOutsideParentheses(item, UNMARKED_ITEM_BOUNDARY),
    );
}

/** Returns one paragraph per note. The dash items of a note are its following lines. */
export function splitNotes(blocks) {
  return joinLines(joinWrappedLines(blocks), (_, line) => line.startsWith('- '), '\n');
}
