const FIELD_POINTS = {
  tableNumber: 100,
  cas: 90,
  disease: 60,
  substance: 50,
  synonym: 35,
  activity: 30,
  family: 20,
  amendment: 0,
};

const MATCH_PERCENTAGES = { exact: 100, prefix: 60, substring: 30 };

export function getPoints(field, matchType) {
  return (FIELD_POINTS[field] * MATCH_PERCENTAGES[matchType]) / 100;
}

function compareMatches(left, right) {
  return right.points - left.points || left.term.length - right.term.length;
}

/** Sorts `matches` in place, best first. The score is the sum of the best match of each field. */
export function createResult(tableId, matches) {
  const scoredFields = [];
  let score = 0;
  for (const { field, points } of matches.sort(compareMatches)) {
    if (scoredFields.includes(field)) continue;
    scoredFields.push(field);
    score += points;
  }
  return { tableId, score, matches };
}
