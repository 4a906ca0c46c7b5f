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
import { answerLocationDialog, changeDeviceId, disableLocation, replayTrace } from './support/location';

async function startActivity(page: Page, title: string, kind: string): Promise<void> {
  await addItem(page, { title, time: '09:00', length: 60, kind });
  await openItem(page, title);
  await pressButton(page, 'Start now');
}

async function reopenTimer(page: Page, title: string): Promise<void> {
  await restartApp(page);
  await openItem(page, title);
  await pressButton(page, 'Open timer');
}

function fillField(page: Page, name: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 9: a run of 2.5 km shows 2 splits and a pace in mm:ss/km', async ({ page }) => {
  await startActivity(page, 'Park run', 'Running');
  await replayTrace(page, 752);
  await expect(findText(page, 'GPS good')).toBeVisible();
  await expect(page.getByTestId('route-line')).toBeVisible();
  await pressButton(page, 'Done');

  const summary = page.getByTestId('track-summary');
  await expect(summary.getByTestId('distance')).toHaveText(/^2\.(49|50|51) km$/);
  await expect(summary.getByTestId('split')).toHaveText([/^10(4:5|5:0)\d$/, /^20(4:5|5:0)\d$/]);
  await expect(summary.getByTestId('track-metrics')).toContainText(/0(4:5|5:0)\dPace \/km/);
  await expect(summary.getByTestId('elevation-chart')).toBeVisible();
});

test('a ride survives a restart, skips its pause and exports as GPX', async ({ page }) => {
  await startActivity(page, 'Ride <home> & back', 'Cycling');
  await replayTrace(page, 305);
  await pressButton(page, 'Pause');
  await replayTrace(page, 90);
  await reopenTimer(page, 'Ride <home> & back');
  await expect(page.getByTestId('distance')).toHaveText(/^1\.0\d km$/);
  await pressButton(page, 'Resume');
  await replayTrace(page, 305);
  await pressButton(page, 'Done');
  await expect(page.getByTestId('distance')).toHaveText(/^2\.0\d km$/);
  await expect(page.getByTestId('track-metrics')).toContainText(/(11\.9|12\.[01])Avg km\/h/);

  await pressButton(page, 'Export as GPX');
  await page.waitForFunction(() => window.kadran.services.files.sharedFiles.length > 0);
  const gpx = await page.evaluate(() => {
    const content = window.kadran.services.files.sharedFiles[0]?.content ?? '';
    const document = new DOMParser().parseFromString(content, 'application/xml');
    return {
      name: document.querySelector('name')?.textContent,
      segmentCount: document.querySelectorAll('trkseg').length,
    };
  });
  expect(gpx).toEqual({ name: 'Ride <home> & back', segmentCount: 2 });
});

test('the map background loads only after consent, and is remembered', async ({ page }) => {
  await startActivity(page, 'Park run', 'Running');
  await replayTrace(page, 60);
  await pressButton(page, 'Show map');
  await expect(page.getByTestId('map-background')).toHaveCount(0);
  await pressButton(page, 'Show map');
  await reopenTimer(page, 'Park run');

  await expect(page.getByTestId('map-background')).toBeVisible();
});

test('without location access a run logs its time, and the distance is typed', async ({ page }) => {
  await answerLocationDialog(page, 'denied');
  await startActivity(page, 'Treadmill', 'Running');
  await expect(findText(page, 'No access to your location')).toBeVisible();
  await advanceClock(page, 33);
  await pressButton(page, 'Done');
  await pressButton(page, 'Add the distance');
  await fillField(page, 'Distance in km', 'far');
  await pressButton(page, 'Save');
  await expect(findText(page, /^Enter the kilometres/)).toBeVisible();
  await fillField(page, 'Distance in km', '5,5');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('track-metrics')).toContainText('5.50 km33:00Time06:00Pace /km');
});

test('turning location off mid-run names the cause and keeps the route on screen', async ({ page }) => {
  await startActivity(page, 'Park run', 'Running');
  await replayTrace(page, 310);
  await disableLocation(page);

  await expect(findText(page, 'Location is turned off')).toBeVisible();
  await expect(page.getByTestId('distance')).toHaveText(/^1\.0\d km$/);
});

test('a second phone shows the route and can continue the recording', async ({ page }) => {
  await startActivity(page, 'Park run', 'Running');
  await replayTrace(page, 310);
  await changeDeviceId(page);
  await reopenTimer(page, 'Park run');
  await expect(findText(page, 'Another phone is recording this route.')).toBeVisible();
  await expect(page.getByTestId('distance')).toHaveText(/^1\.0\d km$/);
  await pressButton(page, 'Record on this phone instead');
  await replayTrace(page, 300);

  await expect(page.getByTestId('distance')).toHaveText(/^2\.0\d km$/);
});

test('a reading session counts pages, and the next one continues the book', async ({ page }) => {
  await startActivity(page, 'Read', 'Reading');
  await advanceClock(page, 30);
  await pressButton(page, 'Done');
  await fillField(page, 'Book', 'Emma');
  await fillField(page, 'Start page', '40');
  await fillField(page, 'End page', '39');
  await pressButton(page, 'Save');
  await expect(findText(page, 'The end page can’t be before the start page.')).toBeVisible();
  await fillField(page, 'End page', '58');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('reading-summary')).toContainText('18 pages read30 minTime36Pages per hour');

  await restartApp(page);
  await startActivity(page, 'Read more', 'Reading');
  await expect(page.getByTestId('book')).toContainText('EmmaFrom page 58');
  await pressButton(page, 'Next page');
  await reopenTimer(page, 'Read more');
  await expect(page.getByTestId('current-page')).toHaveText('59');
});

test('closing the pages form with typed text asks first', async ({ page }) => {
  await startActivity(page, 'Read', 'Reading');
  await pressButton(page, /Add the book/);
  await fillField(page, 'Book', 'Emma');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Book', exact: true })).toHaveValue('Emma');
});

test('focus rounds follow the clock through a restart, a pause, a skip and new lengths', async ({ page }) => {
  const phaseTime = page.getByTestId('phase-time');
  await startActivity(page, 'Thesis', 'Focus');
  await expect(phaseTime).toHaveText('25:00');
  await advanceClock(page, 27);
  await reopenTimer(page, 'Thesis');
  await expect(findText(page, 'BREAK')).toBeVisible();
  await expect(phaseTime).toHaveText('03:00');

  await pressButton(page, 'Pause');
  await advanceClock(page, 10);
  await pressButton(page, 'Resume');
  await expect(phaseTime).toHaveText('03:00');
  await pressButton(page, 'Skip break');
  await expect(findText(page, 'Round 2 of 4')).toBeVisible();

  await pressButton(page, 'Change the rounds');
  await page.getByRole('radio', { name: /^50 minutes/ }).click();
  await fillField(page, 'Rounds', '2');
  await pressButton(page, 'Save');
  await expect(phaseTime).toHaveText('50:00');
  await advanceClock(page, 50);
  await expect(findText(page, 'All rounds done')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByTestId('completed-rounds')).toHaveText('2 / 2');
});

test('focus rounds are counted from times that are entered afterwards', async ({ page }) => {
  await addItem(page, { title: 'Thesis', time: '07:00', length: 30, kind: 'Focus' });
  await openItem(page, 'Thesis');
  await pressButton(page, /times/);
  await pickDateTime(page, 'End time', '08:00');
  await pressButton(page, 'Save');
  await pressButton(page, /summary/i);

  await expect(page.getByTestId('completed-rounds')).toHaveText('2 / 4');
});

test('work checks in and out with one tap and totals net of pauses', async ({ page }) => {
  const workCard = page.getByTestId('work-card');
  await expect(page.getByText('Nothing planned — tap +')).toBeVisible();
  await expect(workCard).toHaveCount(0);
  await addItem(page, { title: 'Office', time: '09:00', length: 480, kind: 'Work' });
  await pressButton(page, 'Check in');
  await advanceClock(page, 120);
  await reopenTimer(page, 'Office');
  await pressButton(page, 'Pause');
  await advanceClock(page, 30);
  await pressButton(page, 'Resume');
  await advanceClock(page, 60);
  await expect(page.getByTestId('work-totals')).toHaveText('3 hToday3 hThis week');
  await pressButton(page, 'Minimise');
  await pressButton(page, 'Check out');

  await advanceClock(page, 20 * 60);
  await restartApp(page);
  await pressButton(page, 'Check in');
  await advanceClock(page, 45);
  await expect(workCard).toContainText('45 min today3 h 45 min this week');
});
