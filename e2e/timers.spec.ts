import { expect, test, type Page } from '@playwright/test';

import {
  addItem,
  advanceClock,
  findText,
  openApp,
  openItem,
  pickDateTime,
  pressButton,
  restartApp,
} from './support/app';
import { expectArcs } from './support/wheel';

async function startItem(page: Page, title: string) {
  await openItem(page, title);
  await pressButton(page, 'Start now');
}

test('acceptance 3: starting a third timer shows "Two timers already running"', async ({ page }) => {
  await openApp(page);
  for (const title of ['One', 'Two', 'Three']) await addItem(page, { title });
  for (const title of ['One', 'Two']) {
    await startItem(page, title);
    await pressButton(page, 'Minimise');
  }
  await expect(page.getByTestId('timer-chip')).toHaveCount(2);

  await startItem(page, 'Three');

  await expect(findText(page, 'Two timers already running')).toBeVisible();
});

test('acceptance 4: a 60 min item that is done after 20 min spans 20 min', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Report', time: '09:00', length: 60 });

  await startItem(page, 'Report');
  await advanceClock(page, 20);
  await expect(page.getByTestId('elapsed-time')).toHaveText('20:00');
  await pressButton(page, 'Done');

  await expectArcs(page, ['09:00-09:20']);
});

test('acceptance 5: an Open item grows until Done and is then fixed', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Tidy up', time: '09:00', length: 'Open' });
  await startItem(page, 'Tidy up');
  await pressButton(page, 'Minimise');
  await advanceClock(page, 15);
  await expectArcs(page, ['09:00-09:15']);

  await advanceClock(page, 5);
  await expectArcs(page, ['09:00-09:20']);

  await page.getByTestId('timer-chip').click();
  await pressButton(page, 'Done');
  await advanceClock(page, 30);
  await expect(page.getByTestId('cursor-time')).toHaveText('09:50');
  await expectArcs(page, ['09:00-09:20']);
});

test('a running timer keeps counting while the app is closed', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Office', length: 'Open' });
  await startItem(page, 'Office');

  await advanceClock(page, 75);
  await restartApp(page);

  await expect(page.getByTestId('timer-chip')).toContainText('1:15:00');
});

test('correcting the times of a finished item moves its arc', async ({ page }) => {
  await openApp(page, { now: '2027-01-11T12:00' });
  await addItem(page, { title: 'Call', time: '10:00', length: 30 });
  await openItem(page, 'Call');
  await pressButton(page, 'Done');

  await openItem(page, 'Call');
  await pressButton(page, 'Confirm the times');
  await pickDateTime(page, 'End time', '11:10');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expectArcs(page, ['10:00-11:10']);
});
