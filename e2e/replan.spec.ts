import { expect, test } from '@playwright/test';

import { addItem, advanceClock, openApp, pressButton } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Emails', time: '09:00', length: 30 });
  await addItem(page, { title: 'Report', time: '10:00', length: 60 });
  await addItem(page, { title: 'Train', time: '15:00', length: 60 });
  await advanceClock(page, 80);
  await pressButton(page, /Running late\?/);
});

test('the day shifts to now, a fixed event stays and a missed one gets the next free slot', async ({
  page,
}) => {
  await page.getByRole('checkbox', { name: 'Train' }).click();
  await pressButton(page, 'Move 2 items');

  await expect(page.getByTestId('entry-row')).toContainText([
    'Report10:20 – 11:20',
    'Emails11:20 – 11:50',
    'Train15:00 – 16:00',
  ]);
});

test('one Undo reverts every move', async ({ page }) => {
  await page.getByRole('radio', { name: '1 h' }).click();
  await pressButton(page, 'Move 3 items');
  await expect(page.getByTestId('agenda')).toContainText('Train16:00 – 17:00');

  await pressButton(page, 'Undo');

  await expect(page.getByTestId('entry-row')).toContainText([
    'Emails09:00 – 09:30',
    'Report10:00 – 11:00',
    'Train15:00 – 16:00',
  ]);
});
