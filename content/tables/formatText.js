import { foldText } from '../../lib/content/foldText.js';
import { isEnumerator } from './splitParagraphs.js';

/** The prefix of a title that repeats the table's number, which the table's `id` replaces. */
export const NUMBER_PREFIX = /^Tableau n° \d+(?: bis| ter| quater)?(?: relatif aux?)? /;

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Joins the title `lines`. `spelling` replaces them, and is required for a title in capitals. */
export function formatTitle(lines, spelling) {
  const sourceTitle = lines
    .join(' ')
    .replace(NUMBER_PREFIX, '')
    .replace(/ ?[.:]$/, '');
  if (spelling && foldText(spelling) !== foldText(sourceTitle)) {
    throw new Error(`The title in spellings.yaml differs from the source title "${sourceTitle}"`);
  }
  if (!spelling && /^\P{Ll}{6}/u.test(sourceTitle)) {
    throw new Error(`Title "${sourceTitle}" is in capitals and has no entry in spellings.yaml`);
  }
  return spelling ?? capitalizeText(sourceTitle);
}

/** Joins `paragraphs` into one heading. An entry of `spellings` with the same words replaces it. */
export function formatHeading(paragraphs, spellings) {
  const heading = paragraphs
    .map((text) => (isEnumerator(text) && !text.endsWith(')') ? `${text}.` : text))
    .join(' ')
    .replace(/ ?[.:]$/, '');
  return spellings.find((spelling) => foldText(spelling) === foldText(heading)) ?? heading;
}

/** Joins `paragraphs`. A list item that forms a row of its own loses its list punctuation. */
export function formatDesignation(paragraphs) {
  const text = paragraphs.join('\n').replace(/ ?[;,]$/, '');
  const hasSiblingItems = text.includes('\n- ') && !paragraphs[0].endsWith(':');
  return capitalizeText(hasSiblingItems ? text : text.replace(/^- /, ''));
}
