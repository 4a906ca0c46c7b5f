import { expect, test, type Page } from '@playwright/test';

import { addItem, advanceClock, findText, openApp, openItem, pressButton, restartApp } from './support/app';
import { API_URL } from './support/environment';
import { getRealLocalTime, setConnected, waitForSources } from './support/sources';

const SAMPLE_CALENDAR_URL = `${API_URL}/dev/calendar.ics?today=2027-01-11`;

const selectOption = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const getAgendaRow = (page: Page, text: string) =>
  page.getByTestId('agenda').getByTestId('imported-row').filter({ hasText: text });

async function submitLink(page: Page, link: string): Promise<void> {
  await pressButton(page, /^Calendar link/);
  await page.getByRole('textbox', { name: 'Link' }).fill(link);
  await pressButton(page, 'Add calendar');
}

async function addSampleCalendar(page: Page): Promise<void> {
  await openApp(page, { path: '/sources' });
  await submitLink(page, `  ${SAMPLE_CALENDAR_URL} `);
  await expect(page.getByTestId('source-row')).toContainText('Team calendar');
}

async function followClub(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Search for a club' }).fill(query);
  await page.getByRole('checkbox').click();
}

test('acceptance 8: 3 October shows the German holiday in German and still takes an event', async ({
  page,
}) => {
  const year = new Date().getFullYear();
  await openApp(page, { path: '/sources', language: 'de', now: `${year}-10-01T09:00` });
  await pressButton(page, /^Feiertage und Ferien/);
  await pressButton(page, /^Land/);
  await selectOption(page, 'Deutschland');
  await pressButton(page, 'Hinzufügen');
  await expect(page.getByTestId('source-row')).toContainText('Stand: 09:00');
  await pressButton(page, 'Zurück');

  await page.getByTestId('tab-month').click();
  await page.getByTestId(`day-${year}-10-03`).click();
  await expect(page.getByTestId('day-chip')).toContainText('Tag der Deutschen Einheit');

  await pressButton(page, 'Eintrag hinzufügen');
  await page.getByRole('textbox', { name: 'Titel' }).fill('Wanderung');
  await pressButton(page, 'Speichern');
  await expect(page.getByTestId('entry-row')).toContainText('Wanderung');
  await expect(page.getByTestId('day-chip')).toContainText('Tag der Deutschen Einheit');
});

test('acceptance 10: in airplane mode items can be added, edited and deleted, and sources are stale', async ({
  page,
}) => {
  await addSampleCalendar(page);
  await pressButton(page, 'Back');
  await page.context().setOffline(true);

  await addItem(page, { title: 'Call', time: '10:00' });
  await openItem(page, 'Call');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Call Ada');
  await pressButton(page, 'Save');
  await openItem(page, 'Call Ada');
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByTestId('entry-row')).toHaveCount(0);

  await expect(getAgendaRow(page, 'Design review')).toContainText('Stale');
  await page.getByTestId('tab-month').click();
  await pressButton(page, /^Add calendars/);
  await expect(page.getByTestId('source-row')).toContainText('Stale');

  await page.context().setOffline(false);
  await expect(page.getByTestId('source-row')).not.toContainText('Stale');
});

test('a live score changes on the wheel, and a match of two followed clubs appears once', async ({
  page,
  request,
}) => {
  const setScore = (data: object) =>
    request.put(`${API_URL}/dev/live-match`, { data, failOnStatusCode: true });
  await setScore({ scoreHome: 1, scoreAway: 0 });
  await openApp(page, { path: '/sources/clubs', now: getRealLocalTime() });
  await followClub(page, 'bayern muenchen');
  await followClub(page, 'DORTMUND');
  await pressButton(page, 'Back');
  const chip = page.getByTestId('day-chip').filter({ hasText: /Bayern.*Dortmund/ });
  await expect(chip).toContainText(/1–0.*Live/);
  await waitForSources(page);

  await setScore({ scoreHome: 2, scoreAway: 1 });
  await advanceClock(page, 1);
  await expect(chip).toContainText(/2–1.*Live/);
  await waitForSources(page);

  await setScore({ scoreHome: 2, scoreAway: 2, isFinished: true });
  await advanceClock(page, 1);
  await expect(chip).toContainText(/2–2.*Full time/);
  await setScore({ scoreHome: 1, scoreAway: 0 });
});

test('a calendar event opens read-only after a restart and can be copied to the plan', async ({ page }) => {
  await addSampleCalendar(page);
  await restartApp(page);

  await getAgendaRow(page, 'Design review').click();
  await expect(page.getByTestId('imported-detail')).toContainText('Today 14:00 – 15:30');
  await expect(findText(page, 'Room 4')).toBeVisible();
  await pressButton(page, 'Add to my plan');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('entry-row')).toContainText(/Design review.*14:00 – 15:30/);
});

test('British holidays default to England, which has Easter Monday', async ({ page }) => {
  await openApp(page, { path: '/sources' });
  await pressButton(page, /^Holidays/);
  await pressButton(page, /^Country/);
  await selectOption(page, 'United Kingdom');
  await pressButton(page, 'Add holidays');

  await expect(page.getByTestId('source-row')).toContainText('Public holidays · England');
});

test('a link in the description of an event opens', async ({ page }) => {
  await addSampleCalendar(page);
  await pressButton(page, 'Back');
  await getAgendaRow(page, 'Design review').click();

  await page.getByRole('link', { name: /meet\.example/ }).click();

  const openedUrls = await page.evaluate(() => window.kadran.services.system.openedUrls);
  expect(openedUrls).toEqual(['https://meet.example/design']);
});

test('the screen of a club lists its next matches, and each opens', async ({ page }) => {
  await openApp(page, { path: '/sources', now: getRealLocalTime() });
  await pressButton(page, /^Follow a club/);
  await followClub(page, 'galatasaray');
  await pressButton(page, 'Back');
  await pressButton(page, /^Galatasaray/);

  await page.getByTestId('source-upcoming').getByTestId('imported-row').first().click();

  await expect(page.getByTestId('scoreboard')).toContainText('Galatasaray');
});

test('a hidden source leaves the wheel, and a removed one leaves the list', async ({ page }) => {
  await addSampleCalendar(page);
  await page.getByRole('switch', { name: 'Team calendar' }).click();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('wheel')).toBeVisible();
  await expect(page.getByTestId('imported-row')).toHaveCount(0);

  await page.getByTestId('tab-month').click();
  await pressButton(page, /^Add calendars/);
  await pressButton(page, /^Team calendar/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove');

  await expect(findText(page, 'See what else is on')).toBeVisible();
});

test('a link to a web page is refused with the cause, and the typed link stays', async ({ page }) => {
  await openApp(page, { path: '/sources' });
  const link = new URL('/index.html', page.url()).href;

  await submitLink(page, link);

  await expect(findText(page, /The link opens a web page/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Link' })).toHaveValue(link);
});

test('the club picker says which league has no feed, and works offline once loaded', async ({ page }) => {
  await openApp(page, { path: '/sources' });
  await pressButton(page, /^Follow a club/);
  await expect(findText(page, 'Austria · No match data yet')).toBeVisible();
  await setConnected(page, false);

  await pressButton(page, /^Süper Lig/);
  await page.getByRole('checkbox', { name: 'Beşiktaş' }).click();
  await pressButton(page, 'Done');

  await expect(page.getByTestId('source-row')).toContainText(/Beşiktaş.*No connection/);
});

test('a denied calendar permission links to the system settings', async ({ page }) => {
  await openApp(page, { path: '/sources' });
  await page.evaluate(() => (window.kadran.services.calendars.isPermissionGranted = false));

  await page.getByRole('switch', { name: 'Show phone calendars' }).click();
  await pressButton(page, 'Open system settings');

  expect(await page.evaluate(() => window.kadran.services.system.openedUrls)).toEqual(['app-settings:']);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  for (const [platform, allDayZone, start, end] of [
    ['Android', 'utc', '2027-10-03T00:00:00Z', '2027-10-04T00:00:00Z'],
    ['iOS', 'local', '2027-10-03T00:00:00-07:00', '2027-10-03T23:59:59-07:00'],
  ] as const) {
    test(`an all-day ${platform} event on 3 October is only on the 3rd`, async ({ page }) => {
      await openApp(page, { path: '/sources', now: '2027-10-02T12:00' });
      const times = { startMs: Date.parse(start), endMs: Date.parse(end), isAllDay: true };
      const events = [{ id: 'fair', title: 'Fair', location: null, notes: null, ...times }];
      await page.evaluate((fields) => void Object.assign(window.kadran.services.calendars, fields), {
        allDayZone,
        calendars: [{ id: 'home', title: 'Home', accountName: null, events }],
      });
      await page.getByRole('switch', { name: 'Show phone calendars' }).click();
      await expect(page.getByTestId('source-row')).toContainText('Updated');
      await pressButton(page, 'Back');

      for (const expectedCount of [0, 1, 0]) {
        await expect(page.getByTestId('wheel')).toBeVisible();
        await expect(page.getByTestId('day-chip')).toHaveCount(expectedCount);
        await advanceClock(page, 24 * 60);
      }
    });
  }
});
