import { expect, test, type Page } from '@playwright/test';

import type { NotificationAction } from '@/services/notifications';

import { addItem, advanceClock, findText, openApp, pressButton } from './support/app';

async function respondToReminder(page: Page, action: NotificationAction): Promise<void> {
  await openApp(page);
  await addItem(page, { title: 'Call', time: '10:00' });
  await page.waitForFunction(() => window.kadran.services.notifications.listScheduled().length > 0);
  await advanceClock(page, 50);
  await page.evaluate(async (pressedAction) => {
    const { notifications } = window.kadran.services;
    const [id = ''] = await notifications.listPresentedIds();
    await notifications.sendResponse(id, pressedAction);
  }, action);
}

test('tapping a reminder opens its item', async ({ page }) => {
  await respondToReminder(page, 'open');

  await expect(page.getByTestId('item-detail').getByRole('heading', { name: 'Call' })).toBeVisible();
});

test('Start on a reminder opens the running timer', async ({ page }) => {
  await respondToReminder(page, 'start');

  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
});

test('Snooze names the time of the next reminder', async ({ page }) => {
  await respondToReminder(page, 'snooze');

  await expect(findText(page, 'Next reminder at 10:00')).toBeVisible();
});

test('a denied permission shows a banner that leads to the system settings', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => (window.kadran.services.notifications.promptAnswer = 'denied'));
  await addItem(page, { title: 'Call', time: '10:00' });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Open system settings');

  expect(await page.evaluate(() => window.kadran.services.system.openedUrls)).toEqual(['app-settings:']);
});
