import { startTestApp } from '../dev/testing/testApp.js';

async function recordQueries(queries) {
  const app = await startTestApp();
  for (const query of queries) await app.getState('history').recordSearch(query, 'all');
  await app.restart();
  return app.getState('history').entries.map((entry) => entry.query);
}

test('the last 20 searches are kept, newest first', async () => {
  const queries = Array.from({ length: 25 }, (_, index) => `query ${index}`);
  expect(await recordQueries(queries)).toEqual(queries.slice(5).reverse());
});

test('a repeated query moves to the top, whatever its case and accents', async () => {
  expect(await recordQueries(['benzene', 'plomb', ' Benzène '])).toEqual(['Benzène', 'plomb']);
});

test('a query that is not searched is not recorded', async () => {
  expect(await recordQueries(['', ' a ', '4', 'x'.repeat(5001)])).toEqual(['4']);
});

test('a query stays text in SQL', async () => {
  const query = "'); DROP TABLE search_history; --";
  expect(await recordQueries([query])).toEqual([query]);
});
