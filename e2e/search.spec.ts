import { expect, test } from '@playwright/test';

import { findText, openApp, pressButton } from './support/app';

test('a word in the notes finds the item and opens it', async ({ page }) => {
  await openApp(page, { data: 'demo' });
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('BUDGET');
  await expect(page.getByTestId('search-result')).toContainText([/Team call.*Roadmap, budget/s]);

  await page.getByTestId('search-result').click();

  await expect(page).toHaveURL(/\/item\/demo-call$/);
});

test('a query without a match says so', async ({ page }) => {
  await openApp(page, { path: '/search' });

  await page.getByRole('textbox').fill('piano');

  await expect(findText(page, 'Nothing found for “piano”')).toBeVisible();
});

test('of thousands of results in five years only a window is rendered', async ({ page }) => {
  test.slow();
  await openApp(page, { data: 'years', path: '/search' });

  await page.getByRole('textbox').fill('call');

  await expect(findText(page, /^1,\d{3}$/)).toBeVisible();
  expect(await page.getByTestId('search-result').count()).toBeLessThan(100);
});
