import type { Page } from '@playwright/test';

import { findText, pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';
import { getRealLocalTime, setConnected, waitForSources } from '../support/sources';

async function openRow(page: Page, title: string): Promise<void> {
  await waitForSources(page);
  await findText(page, title).last().click();
}

defineScreen('sources', { path: '/sources', height: 960, prepare: waitForSources });

defineScreen('sources-empty', { path: '/sources', data: 'empty' });

defineScreen('sources-stale', {
  path: '/sources',
  prepare: async (page) => {
    await waitForSources(page);
    await setConnected(page, false);
  },
});

defineScreen('sources-phone-calendars', {
  path: '/sources',
  data: 'empty',
  prepare: (page, { sources }) => page.getByRole('switch', { name: sources.phone.toggle }).click(),
});

defineScreen('sources-phone-denied', {
  path: '/sources',
  data: 'empty',
  height: 900,
  prepare: async (page, { sources }) => {
    await page.evaluate(() => (window.kadran.services.calendars.isPermissionGranted = false));
    await page.getByRole('switch', { name: sources.phone.toggle }).click();
  },
});

defineScreen('source-detail', { path: '/sources', prepare: (page) => openRow(page, 'FC Bayern München') });

defineScreen('source-detail-stale', {
  path: '/sources',
  prepare: async (page) => {
    await openRow(page, 'Team calendar');
    await setConnected(page, false);
  },
});

defineScreen('source-add-link', { path: '/sources/link' });

defineScreen('source-add-link-error', {
  path: '/sources/link',
  prepare: async (page, { sources }) => {
    await setConnected(page, false);
    await page.getByRole('textbox').first().fill('webcal://calendar.test/team.ics');
    await pressButton(page, sources.link.submit);
  },
});

defineScreen('source-add-holidays', {
  path: '/sources/holidays',
  prepare: (page) => page.getByTestId('add-holidays').waitFor(),
});

defineScreen('source-leagues', {
  path: '/sources/clubs',
  prepare: (page) => page.getByTestId('leagues-screen').waitFor(),
});

defineScreen('source-leagues-offline', {
  path: '/sources',
  data: 'empty',
  prepare: async (page, { sources }) => {
    await setConnected(page, false);
    await findText(page, sources.clubs.title).click();
  },
});

defineScreen('source-club-search', {
  path: '/sources/clubs',
  prepare: (page) => page.getByRole('textbox').fill('bay'),
});

defineScreen('source-league', {
  path: '/sources/clubs/tr1',
  prepare: (page) => page.getByTestId('league-screen').waitFor(),
});

defineScreen('imported-event', { prepare: (page) => openRow(page, 'Design review') });

// The development server's live match follows the real clock.
defineScreen('imported-wheel', { now: getRealLocalTime(), height: 1100, prepare: waitForSources });

defineScreen('imported-match', {
  now: getRealLocalTime(),
  prepare: (page) => page.getByTestId('day-chip').first().click(),
});

defineScreen('month-coming-up', { path: '/month', height: 1000, prepare: waitForSources });
