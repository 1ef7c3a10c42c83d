/** Shortens `text` at a word boundary, with an ellipsis, if it exceeds `maxLength`. */
export function truncateText(text, maxLength = 150) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/[\s,;:]*\s\S*$/, '')}…`;
}
