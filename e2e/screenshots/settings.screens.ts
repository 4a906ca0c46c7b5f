import type { Page } from '@playwright/test';

import type { Translations } from '@/locales/en';

import { pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';

const pressRow = (page: Page, title: string) => pressButton(page, new RegExp(`^${title}`));

/** Picks a backup of the app's own data, after applying `replacements` to its text. */
async function pickOwnBackup(page: Page, texts: Translations, replacements: [string, string][] = []) {
  await Promise.all([page.waitForEvent('download'), pressRow(page, texts.backup.tasks.create)]);
  await page.evaluate((pairs) => {
    const { files } = window.kadran.services;
    const content = files.sharedFiles[0]?.content ?? '';
    files.setNextPickedFile(pairs.reduce((text, [from, to]) => text.replace(from, to), content));
  }, replacements);
  await pressRow(page, texts.backup.tasks.restore);
  await page.getByRole('dialog').or(page.getByRole('alert')).first().waitFor();
}

const pickChangedBackup = (page: Page, texts: Translations) =>
  pickOwnBackup(page, texts, [
    ['"item":[{"id":"', '"item":[{"id":"new-'],
    ['"occurrenceStatus":[{"id":"', '"occurrenceStatus":[{"id":"new-'],
  ]);

defineScreen('settings', { path: '/settings', height: 1300 });
defineScreen('settings-denied', {
  path: '/settings',
  prepare: (page) =>
    page.evaluate(() => {
      window.kadran.services.notifications.permissionStatus = 'denied';
      window.kadran.services.system.setForeground(true);
    }),
});
defineScreen('settings-language', {
  path: '/settings',
  prepare: (page, texts) => pressRow(page, texts.settings.language),
});
defineScreen('settings-weight-error', {
  path: '/settings',
  async prepare(page, texts) {
    await pressRow(page, texts.settings.weight.title);
    await page.getByRole('textbox').fill('7');
    await pressButton(page, texts.common.save);
  },
});
defineScreen('privacy', { path: '/privacy' });
defineScreen('licenses', { path: '/licenses' });
defineScreen('licenses-text', { path: '/licenses', prepare: (page) => pressRow(page, '@babel/runtime') });
defineScreen('backup', { path: '/backup' });
defineScreen('backup-creating', {
  path: '/backup',
  async prepare(page, texts) {
    await page.evaluate(() => (window.kadran.database.readTrackPoints = () => new Promise(() => {})));
    await pressRow(page, texts.backup.tasks.create);
  },
});
defineScreen('backup-preview', { path: '/backup', prepare: pickChangedBackup });
defineScreen('backup-restoring', {
  path: '/backup',
  async prepare(page, texts) {
    await pickChangedBackup(page, texts);
    await page.evaluate(() => (window.kadran.services.storage.setItem = () => new Promise(() => {})));
    await pressButton(page, texts.backup.confirm);
  },
});
defineScreen('backup-restore-failed', {
  path: '/backup',
  async prepare(page, texts) {
    await pickChangedBackup(page, texts);
    await page.evaluate(() => {
      window.kadran.services.storage.setItem = () => Promise.reject(new Error('The disk is full.'));
    });
    await pressButton(page, texts.backup.confirm);
  },
});
defineScreen('backup-unchanged', { path: '/backup', prepare: pickOwnBackup });
defineScreen('backup-refused', {
  path: '/backup',
  prepare: (page, texts) => pickOwnBackup(page, texts, [['"formatVersion":1', '"formatVersion":2']]),
});
