import { SCHEMES } from '../../lib/content/tableId.js';
import { buildEditorial } from './buildEditorial.js';
import { createCitationSchema } from './citations.js';

const REGION_COUNT = 18;
const OLDEST_PHONE_SOURCE_DATE = '2024-01-01';

const { actors, regionalContacts, guideSteps, historyItems, statFigures, sources } =
  buildEditorial();

const listDistinctValues = (records, key) => [...new Set(records.map((record) => record[key]))];
const listNumbers = (value) => (JSON.stringify(value).match(/\d+/g) ?? []).sort();

describe('guideSteps', () => {
  test('follow the order of a claim', () => {
    expect(guideSteps.map(({ order, id }) => [order, id])).toEqual([
      [1, 'declaration'],
      [2, 'certificate'],
      [3, 'investigation'],
      [4, 'decision'],
      [5, 'committee'],
    ]);
  });

  test.each(guideSteps)('$id has an actor and a time limit for each scheme', (step) => {
    const schemes = step.timeLimits.flatMap(({ scheme }) => (scheme === 'both' ? SCHEMES : scheme));

    expect(new Set(schemes)).toEqual(new Set(SCHEMES));
    expect(listDistinctValues(actors, 'id')).toEqual(
      expect.arrayContaining([step.actorId, step.agriculturalActorId]),
    );
  });

  test('warn of the amendment of article L. 461-1 wherever they cite it', () => {
    const citingSteps = guideSteps.filter(({ references }) =>
      references.some(({ label }) => label.endsWith('L. 461-1')),
    );

    expect(listDistinctValues(citingSteps, 'id')).toContain('committee');
    expect(guideSteps.filter(({ body }) => body.includes('1er janvier 2027'))).toEqual(citingSteps);
  });
});

describe('regionalContacts', () => {
  test('give each region a fund with a phone number', () => {
    const funds = regionalContacts.filter(({ actorKind, phone }) => actorKind === 'fund' && phone);

    expect(listDistinctValues(funds, 'region')).toHaveLength(REGION_COUNT);
  });

  test('have a unique id, a resolved label, and a phone number or a website', () => {
    expect(listDistinctValues(regionalContacts, 'id')).toHaveLength(regionalContacts.length);
    expect(regionalContacts.filter(({ label }) => label.includes('{'))).toEqual([]);
    expect(regionalContacts.filter(({ phone, web }) => !phone && !web)).toEqual([]);
  });

  test('have no phone number from an old or undated source', () => {
    expect(
      regionalContacts.filter(
        ({ phone, source }) => phone && (source.date ?? '') < OLDEST_PHONE_SOURCE_DATE,
      ),
    ).toEqual([]);
  });
});

describe('buildEditorial', () => {
  test('states the same numbers in French and in English', () => {
    for (const record of [...actors, ...guideSteps, ...historyItems, ...statFigures, ...sources]) {
      for (const [field, translation] of Object.entries(record.translations.en)) {
        expect([translation, listNumbers(translation)]).toEqual([
          translation,
          listNumbers(record[field]),
        ]);
      }
    }
  });

  test('covers every kind of actor and of source', () => {
    expect(listDistinctValues(actors, 'kind')).toEqual([
      'fund',
      'committee',
      'administration',
      'prevention',
    ]);
    expect(listDistinctValues(sources, 'kind')).toEqual(['law', 'vocabulary', 'documentation']);
  });

  test('lists history items oldest first', () => {
    const years = historyItems.map(({ year }) => year);

    expect(years).toEqual([...years].sort());
  });

  test.each(listDistinctValues(statFigures, 'seriesId'))(
    'lists each year of %s once, in order',
    (id) => {
      const years = statFigures.filter(({ seriesId }) => seriesId === id).map(({ year }) => year);

      expect(years).toEqual([...new Set(years)].sort());
    },
  );
});

describe('createCitationSchema', () => {
  test('resolves a code article to its Légifrance version', () => {
    expect(createCitationSchema().parse('CSS R. 461-5')).toEqual({
      label: 'Code de la sécurité sociale, article R. 461-5',
      url: 'https://www.legifrance.gouv.fr/codes/article_lc/LEGIARTI000006750481',
      date: '1985-12-21',
    });
  });

  test('rejects an unknown key', () => {
    expect(() => createCitationSchema().parse('CSS R. 0')).toThrow('Unknown citation key');
  });
});
