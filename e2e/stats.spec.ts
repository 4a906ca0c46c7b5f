import { expect, test, type Page } from '@playwright/test';

import { subscribeToCelebrations } from '@/features/badges/celebrations';
import { startBadges } from '@/features/badges/startBadges';
import { finishOccurrence } from '@/features/timers/timerActions';
import { getData } from '@/lib/records/queries';
import { buildItemChange } from '@dev/testing/createTestRuntime';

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
import { createDevicePair, syncDevices } from './support/devices';

function openTab(page: Page, name: 'index' | 'stats'): Promise<void> {
  return page.getByTestId(`tab-${name}`).click();
}

function checkOff(page: Page, title: string): Promise<void> {
  return page.getByTestId('agenda').getByRole('checkbox', { name: title }).click();
}

async function fillProjectForm(page: Page, name: string, endDate: string, target: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pickDateTime(page, 'End date', endDate);
  await page.getByRole('textbox', { name: /^Target/ }).fill(target);
  await pressButton(page, 'Save');
}

test('stats: a fresh install shows the empty state', async ({ page }) => {
  await openApp(page, { path: '/stats' });

  await expect(findText(page, 'No activities yet')).toBeVisible();
});

test('stats: counts what is done today and compares planned with actual time', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Office', time: '09:00', length: 60, kind: 'Work' });
  await addItem(page, { title: 'Call', time: '15:00', length: 30 });
  await addItem(page, { title: 'Invoice', isTodo: true });
  await checkOff(page, 'Invoice');
  await openItem(page, 'Office');
  await pressButton(page, 'Start now');
  await advanceClock(page, 20);
  await pressButton(page, /^(Done|Check out)$/);
  await restartApp(page);

  await openTab(page, 'stats');

  await expect(findText(page, '2 of 3 done today')).toBeVisible();
  await expect(findText(page, '1-day streak')).toBeVisible();
  await expect(
    page.getByRole('img', { name: /January.*: planned 1 h 30 min, actual 20 min$/ }),
  ).toBeVisible();
  await expect(page.getByTestId('activity-work')).toContainText('20 min');
  await pressButton(page, 'Day review');
  await expect(page.getByTestId('differences')).toContainText('Office40 min shorter than planned');
});

test('stats: a project counts its done items, and they stay when it is deleted', async ({ page }) => {
  await openApp(page, { path: '/stats' });
  await pressButton(page, /^New project/);
  await fillProjectForm(page, 'Thesis', '2027-01-20', '4');
  await pressButton(page, /^Thesis/);
  await pressButton(page, 'Add an item');
  await page.getByRole('textbox', { name: 'Title' }).fill('Outline');
  await pressButton(page, 'Save');
  await pressButton(page, /^Outline/);
  await pressButton(page, 'Done');
  await restartApp(page);
  await advanceClock(page, 5 * 24 * 60);

  await openTab(page, 'stats');
  await pressButton(page, /^Thesis/);

  await expect(page.getByTestId('project-progress')).toHaveText(
    '1 of 41 behind plan · 5 days leftProgress25%Time elapsed50%',
  );
  await pressButton(page, 'Edit project');
  await fillProjectForm(page, 'Thesis', '2027-01-20', '1');
  await expect(page.getByTestId('project-progress')).toContainText('Target reached');
  await pressButton(page, 'Delete project');
  await pressButton(page, 'Delete');
  await expect(page.getByTestId('project-list')).not.toContainText('Thesis');
  await page.getByTestId('activity-general').click();
  await expect(page.getByTestId('history-row')).toContainText('Outline');
});

test('stats: an end before the start and a target of zero get inline messages', async ({ page }) => {
  await openApp(page, { path: '/project/new' });

  await fillProjectForm(page, 'Thesis', '2027-01-10', '0');

  await expect(findText(page, 'The end can’t be before the start.')).toBeVisible();
  await expect(findText(page, 'Enter a whole number from 1 to 100000.')).toBeVisible();
});

test('stats: the first done item unlocks a badge, which is celebrated once', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Invoice', isTodo: true });
  const celebration = page.getByTestId('badge-celebration');

  await checkOff(page, 'Invoice');

  await expect(celebration).toContainText('First step');
  await restartApp(page);
  await checkOff(page, 'Invoice');
  await checkOff(page, 'Invoice');
  await openTab(page, 'stats');
  expect(await celebration.count()).toBe(0);
  await page.getByTestId('badges-card').click();
  await expect(page.getByTestId('unlocked-badges')).toContainText('First step');
  await expect(page.getByTestId('locked-badges')).toContainText('Full week1 of 7');
});

test('stats: a badge earned in the background is celebrated on return', async ({ page }) => {
  await openApp(page);
  await addItem(page, { title: 'Invoice', isTodo: true });
  await page.evaluate(() => window.kadran.services.system.setForeground(false));
  await checkOff(page, 'Invoice');
  await expect(page.getByTestId('agenda').getByRole('checkbox', { name: 'Invoice' })).toBeChecked();
  expect(await page.getByTestId('badge-celebration').count()).toBe(0);

  await page.evaluate(() => window.kadran.services.system.setForeground(true));

  await expect(page.getByTestId('badge-celebration')).toContainText('First step');
});

test('stats: Done on Monday 23:30 in Berlin still counts for Monday in Istanbul', async ({
  page,
  browser,
}) => {
  await openApp(page, { now: '2027-01-10T23:00' });
  await addItem(page, { title: 'Invoice', isTodo: true });
  await checkOff(page, 'Invoice');
  await advanceClock(page, 24 * 60);
  await restartApp(page);
  await pressButton(page, 'Open today');
  await addItem(page, { title: 'Stretching', time: '23:00', length: 30 });
  await openItem(page, 'Stretching');
  await pressButton(page, 'Start now');
  await advanceClock(page, 30);
  await pressButton(page, 'Done');
  await restartApp(page);

  const storageState = await page.context().storageState({ indexedDB: true });
  const istanbulPage = await browser.newPage({ storageState, timezoneId: 'Europe/Istanbul' });
  await istanbulPage.goto('/stats');

  // A Done that moved to Tuesday would leave Monday empty, and a streak of one day.
  await expect(findText(istanbulPage, '2-day streak')).toBeVisible();
  expect(
    await istanbulPage.evaluate(() => new Date(window.kadran.services.clock.getNow()).toString()),
  ).toContain('Tue Jan 12 2027 01:30');
  await istanbulPage.close();
});

test('stats: a history row opens the session summary', async ({ page }) => {
  await openApp(page, { path: '/activity/run', data: 'demo', now: '2027-01-11T14:40' });

  await page.getByTestId('history-row').first().click();

  await expect(page).toHaveURL(/\/session\/demo-run_2027-01-11$/);
});

test('stats: the work page exports the timesheet of the selected period', async ({ page }) => {
  await openApp(page, { path: '/activity/work', data: 'demo', now: '2027-01-11T14:40' });
  await page.getByRole('radio', { name: 'Week' }).click();
  await pressButton(page, 'Earlier');

  await pressButton(page, 'Export as CSV');

  await expect
    .poll(() => page.evaluate(() => window.kadran.services.files.sharedFiles.map(({ fileName }) => fileName)))
    .toEqual(['kadran-timesheet-2027-01-04-2027-01-08.csv']);
});

test('stats: five years of history render only a window of rows', async ({ page }) => {
  await openApp(page, { path: '/activity/work', data: 'years' });

  await page.getByRole('radio', { name: 'All' }).click();

  await expect(page.getByTestId('trend-card')).toContainText('1,826Done');
  expect(await page.getByTestId('history-row').count()).toBeLessThan(300);
});

test('stats: imported events are not counted', async ({ page }) => {
  await openApp(page, { data: 'demo', now: '2027-01-11T14:40' });
  await expect(page.getByTestId('imported-row').first()).toBeVisible();

  await openTab(page, 'stats');

  // The demo's own items on this day: seven events of 720 minutes in all, and three to-dos.
  await expect(findText(page, '3 of 10 done today')).toBeVisible();
  await expect(page.getByRole('img', { name: /: planned 12 h, actual [^.]*$/ })).toBeVisible();
});

test('stats: a tap on a bar opens the review of its day', async ({ page }) => {
  await openApp(page, { path: '/stats', data: 'demo', now: '2027-01-11T14:40' });

  await page.getByRole('img', { name: /^Planned and actual/ }).click({ position: { x: 60, y: 120 } });

  await expect(page).toHaveURL(/\/review\/2027-01-05$/);
});

test('stats: a badge reaches a second device without a second celebration', async () => {
  const [first, second] = await createDevicePair();
  const celebratingDevices: string[] = [];
  for (const [name, device] of Object.entries({ first, second })) {
    startBadges(device);
    subscribeToCelebrations(device.store, () => celebratingDevices.push(name));
  }
  first.commit([buildItemChange('a'), buildItemChange('b')]);
  first.dispatch(finishOccurrence('a'));

  await syncDevices(first, second);
  second.dispatch(finishOccurrence('b'));

  expect(getData(second.getRecords(), 'badge', 'firstDone')).toEqual(
    getData(first.getRecords(), 'badge', 'firstDone'),
  );
  expect(celebratingDevices).toEqual(['first']);
});
