import { expect, type Page } from '@playwright/test';

import type { ApiSchemas } from '@/lib/api/client';
import type { Translations } from '@/locales/en';

import {
  createEmail,
  enterCode,
  readCode,
  requestCode,
  revokePageSession,
  signIn,
  signOut,
  submitSignIn,
} from '../support/account';
import { findText, pressButton } from '../support/app';
import { defineScreen } from '../support/screenshots';

const SYNC_URL = /\/sync(\?|$)/;

function defineAccountScreen(name: string, prepare?: (page: Page, texts: Translations) => Promise<unknown>) {
  defineScreen(`account-${name}`, { path: '/account', prepare });
}

defineAccountScreen('sign-in');

defineAccountScreen('sign-in-error', async (page, { account }) => {
  await page.getByRole('textbox', { name: account.signIn.email }).fill('name@example');
  await pressButton(page, account.signIn.sendCode);
});

defineAccountScreen('code', async (page, texts) => {
  await requestCode(page, createEmail(), texts);
  await enterCode(page, '482', texts);
});

defineAccountScreen('code-error', async (page, texts) => {
  const email = createEmail();
  await requestCode(page, email, texts);
  await enterCode(page, (await readCode(email)) === '000000' ? '111111' : '000000', texts);
  await expect(findText(page, texts.account.errors.invalidCode)).toBeVisible();
});

defineAccountScreen('synced', (page, texts) => signIn(page, createEmail(), texts));

defineAccountScreen('offline', async (page, texts) => {
  await page.route(SYNC_URL, (route) => route.abort());
  await submitSignIn(page, createEmail(), texts);
  await expect(findText(page, texts.account.status.offline)).toBeVisible();
});

defineAccountScreen('restoring', async (page, texts) => {
  let pullCount = 0;
  await page.route(SYNC_URL, async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    // The second page never arrives.
    if ((pullCount += 1) > 1) return;
    const response = await route.fetch();
    const reply = (await response.json()) as ApiSchemas['PullResponse'];
    const records = reply.records.map((record) => ({ ...record, deviceId: `${record.deviceId}-other` }));
    await route.fulfill({ response, json: { ...reply, records, hasMore: true } });
  });
  await submitSignIn(page, createEmail(), texts);
  await expect.poll(() => pullCount).toBe(2);
});

defineScreen('account-backing-up', {
  path: '/account',
  data: 'years',
  // In the server's past, so that no record is restamped.
  now: '2025-01-13T14:40',
  async prepare(page, texts) {
    let pushCount = 0;
    // The eleventh batch never arrives.
    await page.route(SYNC_URL, (route) => (pushCount += 1) <= 10 && route.continue());
    await submitSignIn(page, createEmail(), texts);
    await expect.poll(() => pushCount).toBe(11);
  },
});

defineAccountScreen('rejected', async (page, texts) => {
  await page.route(SYNC_URL, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const { records } = route.request().postDataJSON() as ApiSchemas['PushRequest'];
    const rejected = records
      .filter(({ collection }) => collection === 'item' || collection === 'trackSession')
      .filter(
        (record, index, all) => all.findIndex((other) => other.collection === record.collection) === index,
      )
      .map(({ collection, id }) => ({ collection, id, code: 'quota_exceeded' }));
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), rejected } });
  });
  await submitSignIn(page, createEmail(), texts);
  await expect(findText(page, texts.account.status.incomplete)).toBeVisible();
});

defineAccountScreen('expired', async (page, texts) => {
  await signIn(page, createEmail(), texts);
  await revokePageSession(page);
  await page.evaluate(() => window.kadran.services.system.setForeground(true));
  await expect(findText(page, texts.account.signIn.expired)).toBeVisible();
});

defineAccountScreen('switch', async (page, texts) => {
  await signIn(page, createEmail(), texts);
  await signOut(page, texts);
  await submitSignIn(page, createEmail(), texts);
  await expect(findText(page, texts.account.switch.title)).toBeVisible();
});

defineAccountScreen('delete', async (page, texts) => {
  await signIn(page, createEmail(), texts);
  await pressButton(page, texts.account.delete.label);
});
