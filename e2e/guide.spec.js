import { expect, test } from './support/fixtures.js';

test('the guide has five steps with Next and Back, and saves no progress', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('guide');
  await expect(app.getButton('Back')).toBeDisabled();
  await expect(app.getByText('Cerfa').first()).toBeVisible();
  for (const position of [2, 3, 4, 5]) {
    await app.getButton('Next').click();
    await expect(page.getByRole('progressbar')).toHaveText(`Step ${position} of 5`);
    await expect(page.getByRole('heading', { name: 'Time limits' })).toBeVisible();
  }
  await expect(app.getButton('Next')).toBeDisabled();
  await app.getButton('Back').click();
  await expect(page.getByRole('progressbar')).toHaveText('Step 4 of 5');
  await app.restart();
  await app.openTab('guide');
  await expect(page.getByRole('progressbar')).toHaveText('Step 1 of 5');
});
