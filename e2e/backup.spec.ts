import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { parseBackup } from '@/features/backup/backupFormat';
import { createBackup } from '@/features/backup/createBackup';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { getOccurrence } from '@/features/items/occurrence';
import { putItem, putOverride } from '@/features/items/editChanges';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { findText, openApp, pressButton } from './support/app';
import { createDevicePair, getTitle, syncDevices } from './support/devices';

async function downloadText(page: Page, buttonName: RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

async function uploadText(page: Page, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Restore from file/),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

test('a backup restored into an empty app holds all its records unchanged', async ({ page }) => {
  await openApp(page, { path: '/backup', data: 'demo' });
  const text = await downloadText(page, /^Create backup/);
  await openApp(page, { path: '/backup' });
  await uploadText(page, text);
  await expect(page.getByTestId('restore-added')).toBeVisible();
  await pressButton(page, 'Restore');
  await expect(findText(page, 'Backup restored')).toBeVisible();

  const listEntries = async (backupText: string) =>
    (await parseBackup(backupText)).entries.map((entry) => JSON.stringify(entry));
  // The demo data stores no badges, so the app adds those that the restored history has earned.
  const restoredEntries = await listEntries(await downloadText(page, /^Create backup/));
  expect(restoredEntries).toEqual(expect.arrayContaining(await listEntries(text)));
});

test('a damaged file is refused with its cause', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await uploadText(page, '{"format":"kadran-backup","formatVersion":1,"coll');

  await expect(page.getByRole('alert')).toContainText('This backup is damaged or incomplete.');
});

test('a backup that is being created shows its progress', async ({ page }) => {
  await openApp(page, { path: '/backup', data: 'demo' });
  await page.evaluate(() => (window.kadran.database.readTrackPoints = () => new Promise(() => {})));
  await pressButton(page, /^Create backup/);

  await expect(page.getByRole('progressbar', { name: /^Creating your backup/ })).toBeVisible();
});

test('the plan and the timesheet are exported as files', async ({ page }) => {
  await openApp(page, { path: '/backup', data: 'demo' });

  expect(await downloadText(page, /^Export plan/)).toMatch(/^BEGIN:VCALENDAR\r\n[^]*RRULE:/);
  expect(await downloadText(page, /^Export timesheet/)).toMatch(/^\uFEFFDate,Title,.*\r\n\d{4}-/);
});

test('a restored item stays after a sync and returns on the other phone', async () => {
  const [first, second] = await createDevicePair();
  first.commit([buildItemChange('call')]);
  const text = await first.dispatch(createBackup());
  first.commit([putItem('call', null)]);
  await syncDevices(first, second);

  await first.dispatch(restoreBackup(await parseBackup(text)));
  await syncDevices(first, second, first);

  expect([getTitle(first, 'call'), getTitle(second, 'call')]).toEqual(['call', 'call']);
});

test('a restored occurrence of a series returns on the other phone', async () => {
  const [first, second] = await createDevicePair();
  first.commit([buildItemChange('walk', { repeat: 'daily', startDate: '2027-01-11' })]);
  const text = await first.dispatch(createBackup());
  first.commit([putOverride('walk', '2027-01-12', null)]);
  await syncDevices(first, second);

  await first.dispatch(restoreBackup(await parseBackup(text)));
  await syncDevices(first, second);

  expect(getOccurrence(second.getRecords(), 'walk_2027-01-12')?.title).toBe('walk');
});
