import { buildTableDetails } from './buildTableDetails.js';
import { createArticle, createChange, createHistoryData } from './testFixtures.js';

const UPDATE_LINE = 'Date de création : 18 juillet 1936. Dernière mise à jour : 1er août 1947.';
const DECREE_LINK = {
  natureText: 'DECRET',
  linkType: 'MODIFIE',
  textTitle: 'Décret n°2022-1\n du 1 mars 2022 - art. 5',
  textCid: 'JORFTEXT000000000001',
  dateSignaTexte: '2022-03-01',
  dateDebutCible: '2022-03-03',
};

describe('buildTableDetails', () => {
  test.each(['1985-12-21', '2005-04-22'])('ignores the codification of %s', (date) => {
    const details = buildTableDetails(createArticle([date]), createHistoryData());

    expect(details).toMatchObject({ createdOn: null, lastAmendedOn: null });
  });

  test('does not count a creation as an amendment', () => {
    const changes = [createChange('2021-05-23', { kind: 'created' })];
    const details = buildTableDetails(
      createArticle(['2021-05-23']),
      createHistoryData({ changes }),
    );

    expect(details).toMatchObject({ createdOn: '2021-05-23', lastAmendedOn: null });
  });

  test('does not count an editorial version as an amendment', () => {
    const details = buildTableDetails(
      createArticle(['1985-12-21', '2017-05-08', '2024-02-01']),
      createHistoryData({ editorialArticleIds: ['version-2024-02-01'] }),
    );

    expect(details.lastAmendedOn).toBe('2017-05-08');
  });

  test.each([
    ['the printed update line', ['1985-12-21'], [], '1947-08-01'],
    ['a linked amendment over the update line', ['1985-12-21'], [DECREE_LINK], '2022-03-03'],
    ['a later version over both', ['1985-12-21', '2025-12-29'], [DECREE_LINK], '2025-12-29'],
  ])('takes lastAmendedOn from %s', (_name, versionDates, lienModifications, expectedDate) => {
    const article = createArticle(versionDates, { texte: UPDATE_LINE, lienModifications });

    expect(buildTableDetails(article, createHistoryData()).lastAmendedOn).toBe(expectedDate);
  });

  test('ignores a listed version that starts after the packaged text', () => {
    const article = createArticle(['2017-05-08', '2026-09-30'], {
      dateDebut: Date.parse('2017-05-08'),
    });

    expect(buildTableDetails(article, createHistoryData()).lastAmendedOn).toBe('2017-05-08');
  });

  test('uses newer changes for sourceUrl only, until the package has their text', () => {
    const changes = [createChange('2026-09-30'), createChange('2026-11-06')];
    const historyData = createHistoryData({ changes });
    const sourceUrl = 'https://www.legifrance.gouv.fr/codes/article_lc/version-2026-11-06';
    const updatedArticle = createArticle(['2017-05-08', '2026-09-30', '2026-11-06']);

    expect(buildTableDetails(createArticle(['2017-05-08']), historyData)).toMatchObject({
      lastAmendedOn: '2017-05-08',
      references: [],
      sourceUrl,
    });
    expect(buildTableDetails(updatedArticle, historyData)).toMatchObject({
      lastAmendedOn: '2026-11-06',
      references: [changes[1].decree, changes[0].decree],
      sourceUrl,
    });
  });

  test('merges linked and recorded references, newest first', () => {
    const { references } = buildTableDetails(
      createArticle(['2022-03-03'], { lienModifications: [DECREE_LINK, DECREE_LINK] }),
      createHistoryData({
        changes: [createChange('2022-03-01')],
        earlierHistory: {
          'RG-57': { otherReferences: [{ label: 'Décision', date: '2010-03-10' }] },
        },
      }),
    );

    expect(references).toEqual([
      {
        label: 'Décret n° 2022-1 du 1er mars 2022',
        textId: 'JORFTEXT000000000001',
        date: '2022-03-01',
        url: 'https://www.legifrance.gouv.fr/jorf/id/JORFTEXT000000000001',
      },
      { label: 'Décision', textId: null, date: '2010-03-10', url: null },
    ]);
  });
});
