/** The formula that introduces a minimum exposure. The `minExposure` field replaces it. */
export const EXPOSURE_FORMULA =
  /sous réserve d['’]une (?:durée (?:minimale )?d['’])?exposition (?:minimale )?(?:de ?|d['’])/g;

const TITLE_EXPOSURE = /durée d['’]exposition : ([^)]+)/i;

/** Splits the delay `paragraphs` of one row into `coverageDelay` and `minExposure`. */
export function splitDelay(paragraphs) {
  const text = paragraphs.join('\n').replace(/\.$/, '');
  const [delay, ...exposures] = text.split(EXPOSURE_FORMULA);
  const isLabelledList = exposures.length === 0 && paragraphs.every((line) => line.includes(' : '));
  if (exposures.length > 1 || (paragraphs.length > 1 && !isLabelledList)) {
    throw new Error(`Stacked delays "${paragraphs.join(' | ')}" require a layout override`);
  }
  if (exposures.length === 0) return { coverageDelay: delay, minExposure: null };
  return {
    coverageDelay: delay.replace(/[ ,(]+$/, ''),
    minExposure: delay.endsWith('(') ? exposures[0].replace(/\)$/, '') : exposures[0],
  };
}

/** Returns the minimum exposure that `title` sets for every row of its table, or null. */
export function findTitleExposure(title) {
  return TITLE_EXPOSURE.exec(title)?.[1] ?? null;
}
