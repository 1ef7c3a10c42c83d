import { buildWatchEvents } from './buildWatchEvents.js';
import { createArticle, createChange, createHistoryData } from './testFixtures.js';

function buildEvents(versionDates, historyOverrides) {
  return buildWatchEvents(
    [createArticle(versionDates)],
    createHistoryData(historyOverrides),
    '2021-01-01',
  );
}

describe('buildWatchEvents', () => {
  test('returns the same event before and after the package has its version', () => {
    const changes = [createChange('2026-09-30')];
    const expectedEvents = [
      {
        id: 'RG-57:2026-09-30',
        tableId: 'RG-57',
        date: '2026-09-30',
        kind: 'amended',
        summary: 'Résumé.',
        refLabel: 'Décret n° 2026-1 du 30 septembre 2026',
        url: 'https://www.legifrance.gouv.fr/codes/article_lc/version-2026-09-30',
        translations: { en: { summary: 'Summary.' } },
      },
    ];

    expect(buildEvents(['2017-05-08'], { changes })).toEqual(expectedEvents);
    expect(buildEvents(['2017-05-08', '2026-09-30'], { changes })).toEqual(expectedEvents);
  });

  test('keeps the changes from trackingStartDate onwards', () => {
    const dates = ['2020-12-31', '2021-01-01'];
    const events = buildEvents(dates, { changes: dates.map((date) => createChange(date)) });

    expect(events.map(({ id }) => id)).toEqual(['RG-57:2021-01-01']);
  });

  test('throws on a version that has no summary', () => {
    expect(() => buildEvents(['2017-05-08', '2024-02-01'])).toThrow(
      'RG-57: version version-2024-02-01 of 2024-02-01 has no summary',
    );
  });

  test('returns no event for an editorial version', () => {
    const editorialArticleIds = ['version-2024-02-01'];

    expect(buildEvents(['2017-05-08', '2024-02-01'], { editorialArticleIds })).toEqual([]);
  });

  test('throws on a summary whose date matches no packaged version', () => {
    const changes = [createChange('2024-01-31'), createChange('2024-02-01')];

    expect(() => buildEvents(['2024-02-01'], { changes })).toThrow(
      'RG-57: no article version starts on effectiveOn 2024-01-31',
    );
  });
});
