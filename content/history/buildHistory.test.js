import { bundleSchema, watchEventsSchema } from '../../lib/content/schema.js';
import { readArticles } from '../tables/readArticles.js';
import { getStartDate } from './articleVersions.js';
import { buildHistory } from './buildHistory.js';

const TRACKING_START_DATE = '2021-01-01';

const { articles } = readArticles();
const { detailsByTableId, repealedTables, watchEvents } = buildHistory(
  articles,
  TRACKING_START_DATE,
);

const findEvent = (eventId) => watchEvents.find(({ id }) => id === eventId);

describe('buildHistory', () => {
  test('returns records that pass the bundle schema', () => {
    const detailsSchema = bundleSchema.shape.tables.element
      .pick({ createdOn: true, lastAmendedOn: true, references: true, sourceUrl: true })
      .array();
    const details = [...detailsByTableId.values()];

    expect(detailsSchema.parse(details)).toEqual(details);
    expect(bundleSchema.shape.repealedTables.parse(repealedTables)).toEqual(repealedTables);
    expect(watchEventsSchema.parse(watchEvents)).toEqual(watchEvents);
  });

  test('gives every table a reference, and no amendment before its creation', () => {
    const invalidEntries = [...detailsByTableId].filter(
      ([, { createdOn, lastAmendedOn, references }]) =>
        references.length === 0 || (createdOn && lastAmendedOn && lastAmendedOn <= createdOn),
    );

    expect(detailsByTableId.size).toBe(articles.length);
    expect(invalidEntries).toEqual([]);
  });

  test('dates a table before an event only if the packaged text precedes that event', () => {
    for (const article of articles) {
      const { createdOn, lastAmendedOn } = detailsByTableId.get(article.tableId);
      const events = watchEvents.filter(({ tableId }) => tableId === article.tableId);

      expect(events.filter(({ date }) => date > (lastAmendedOn ?? createdOn ?? ''))).toEqual(
        events.filter(({ date }) => date > getStartDate(article)),
      );
    }
  });

  test('lists each event once, newest first', () => {
    const dates = watchEvents.map(({ date }) => date);

    expect(new Set(watchEvents.map(({ id }) => id)).size).toBe(watchEvents.length);
    expect(dates).toEqual([...dates].sort().reverse());
  });

  test.each([
    ['Décret n° 2026-901 du 24 septembre 2026', 41],
    ['Décret n° 2026-902 du 24 septembre 2026', 14],
    ['Décret n° 2026-1026 du 3 novembre 2026', 2],
  ])('records every table of %s', (label, expectedCount) => {
    expect(watchEvents.filter(({ refLabel }) => refLabel === label)).toHaveLength(expectedCount);
  });

  test('names the added diseases, which search relies on', () => {
    expect(findEvent('RG-25:2026-11-06').summary).toContain('lupus');
    expect(findEvent('RG-25ter:2026-11-06')).toMatchObject({
      kind: 'created',
      summary: expect.stringMatching(/cancer du poumon.*silice/),
    });
  });

  test('appends the transitional rule of a decree to its summaries', () => {
    const { summary, translations } = findEvent('RG-57:2026-09-30');

    expect(summary).toMatch(/IRM.*certificat médical initial/);
    expect(translations.en.summary).toMatch(/MRI.*initial medical certificate/);
  });

  test('marks a table as replaced only if it has a legal successor', () => {
    expect(repealedTables).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          id: 'RA-9',
          status: 'replaced',
          replacedById: 'RA-21',
          repealedOn: '2012-05-07',
        }),
        expect.objectContaining({
          number: '25 bis',
          status: 'repealed',
          replacedById: null,
          relatedTableId: 'RG-25',
        }),
      ]),
    );
  });
});
