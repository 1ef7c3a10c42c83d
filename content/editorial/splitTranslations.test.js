import { splitTranslations } from './splitTranslations.js';

test('splitTranslations resolves nested bilingual values and keeps the others', () => {
  const record = {
    note: null,
    timeLimits: [{ scheme: 'both', duration: { fr: '15 jours', en: '15 days' } }],
  };

  expect(splitTranslations(record)).toEqual({
    note: null,
    timeLimits: [{ scheme: 'both', duration: '15 jours' }],
    translations: { en: { note: null, timeLimits: [{ scheme: 'both', duration: '15 days' }] } },
  });
});
