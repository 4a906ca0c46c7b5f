import { expect, test, type Page } from '@playwright/test';

import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { tr } from '@/locales/tr';

import { addItem, findText, openApp, pickDateTime, pressButton, restartApp } from './support/app';

async function selectOption(page: Page, rowTitle: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${rowTitle}`));
  await page.getByRole('radio', { name: option, exact: true }).click();
}

for (const [language, texts, expected] of [
  ['en', en, '65.5 kg'],
  ['de', de, '65,5 kg'],
  ['tr', tr, '65,5 kg'],
] as const) {
  for (const input of ['65,5', '65.5']) {
    test(`the body weight "${input}" is 65.5 kg in ${language}`, async ({ page }) => {
      await openApp(page, { path: '/settings', language });
      await pressButton(page, new RegExp(`^${texts.settings.weight.title}`));
      await page.getByRole('textbox').fill(input);
      await pressButton(page, texts.common.save);

      await expect(findText(page, expected)).toBeVisible();
    });
  }
}

test('a language change applies at once and survives a restart', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await selectOption(page, 'Language', 'Türkçe');
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Ayarlar' })).toBeVisible();
});

test('a new wake time is shown in the chosen clock format', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await pickDateTime(page, 'Wake time', '06:30');
  await selectOption(page, 'Clock', '12-hour');

  await expect(findText(page, '6:30 AM')).toBeVisible();
});

test('a new item gets the default reminder', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await selectOption(page, 'Default reminder', '30 min before');
  await addItem(page, { title: 'Call', time: '10:00' });

  await expect
    .poll(() => page.evaluate(() => window.kadran.services.notifications.listScheduled()))
    .toMatchObject([{ title: 'Call', body: 'In 30 min · 10:00 – 10:30' }]);
});
