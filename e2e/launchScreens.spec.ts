import { expect, test, type Page } from '@playwright/test';

import {
  addItem,
  advanceClock,
  openApp,
  pickDateTime,
  pressButton,
  restartApp,
  returnAfter,
} from './support/app';

const DAY_MIN = 24 * 60;
/** Longer than the app waits for a link before it opens the overview. */
const LAUNCH_TIMEOUT_MS = 1000;

async function expectOnlyScreen(page: Page, testId: string): Promise<void> {
  await page.waitForTimeout(LAUNCH_TIMEOUT_MS);
  await expect(page.getByTestId(testId)).toBeVisible();
  await expect(page.getByTestId(/^(overview|welcome)$/)).toHaveCount(0);
}

test('the welcome can be skipped and does not return', async ({ page }) => {
  await openApp(page, { data: 'new' });

  await pressButton(page, 'Skip');
  await expectOnlyScreen(page, 'day-screen');
  await restartApp(page);

  await expectOnlyScreen(page, 'day-screen');
});

test('the wake time from the welcome starts the slot search of a later day', async ({ page }) => {
  await openApp(page, { data: 'new' });
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pickDateTime(page, 'Wake up', '06:15');
  await pressButton(page, 'Let’s go');

  await pressButton(page, 'Quick add');
  await page.getByRole('textbox').fill('dentist tomorrow');

  await expect(page.getByTestId('proposal')).toContainText('06:15 – 06:45');
});

test('the overview lists events, carried-over to-dos and free time', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Buy milk', isTodo: true });
  await addItem(page, { title: 'Office', time: '10:00', length: 120, repeat: 'Daily' });

  await returnAfter(page, DAY_MIN);

  await expect(page.getByTestId('overview')).toContainText(
    /1 event, 1 to-do12 h free.*Office.*Buy milkFrom yesterday/,
  );
});

test('the overview leads to the wheel and opens once a day', async ({ page }) => {
  await openApp(page);
  await returnAfter(page, DAY_MIN);

  await pressButton(page, 'Start the day');
  await returnAfter(page, 60);

  await expectOnlyScreen(page, 'day-screen');
});

test('a cold start on the next day opens the overview', async ({ page }) => {
  await openApp(page);
  await advanceClock(page, DAY_MIN);

  await restartApp(page);

  await expect(page.getByTestId('overview')).toBeVisible();
});

test('the overview waits until an open form is closed', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add item');

  await returnAfter(page, DAY_MIN);
  await expectOnlyScreen(page, 'item-form');
  await pressButton(page, 'Cancel');

  await expect(page.getByTestId('overview')).toBeVisible();
});

test('the welcome does not cover a deep link', async ({ page }) => {
  await openApp(page, { data: 'new', path: '/item/new?title=Call' });

  await expectOnlyScreen(page, 'item-form');
});

test('the overview does not cover the target of a notification', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Call', date: '2027-01-12', time: '09:05' });
  await page.waitForFunction(() => window.kadran.services.notifications.listScheduled().length > 0);

  await page.evaluate(async (durationMs) => {
    const { clock, notifications, system } = window.kadran.services;
    system.setForeground(false);
    clock.advanceBy(durationMs);
    system.setForeground(true);
    const [notificationId = ''] = await notifications.listPresentedIds();
    await notifications.sendResponse(notificationId, 'open');
  }, DAY_MIN * 60_000);

  await expectOnlyScreen(page, 'item-detail');
});

test('the overview lists imported events', async ({ page }) => {
  await openApp(page, { data: 'demo', path: '/overview' });

  await expect(page.getByTestId('overview')).toContainText('Design review');
});
