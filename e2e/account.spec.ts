import { expect, test, type Page } from '@playwright/test';

import { en } from '@/locales/en';

import {
  createEmail,
  enterCode,
  listServerTitles,
  openAccount,
  openWheel,
  readCode,
  requestCode,
  revokePageSession,
  signIn,
  signOut,
  submitSignIn,
} from './support/account';
import { addItem, advanceClock, findText, openApp, pressButton, restartApp } from './support/app';
import { API_PORT } from './support/environment';

const { errors, status } = en.account;

function findAgendaItem(page: Page, title: string) {
  return page.getByTestId('agenda').getByText(title, { exact: true });
}

/** Leaves the page on the account screen, with the item "Call" synced. */
async function signInWithItem(page: Page, email: string): Promise<void> {
  await openApp(page);
  await addItem(page, { title: 'Call' });
  await openAccount(page);
  await signIn(page, email);
}

/** Resolves to the time at which the store first holds `itemCount` items. */
function waitForItemCount(page: Page, itemCount: number): Promise<number> {
  return page.evaluate((expectedCount) => {
    const { store } = window.kadran;
    return new Promise<number>((resolve) =>
      store.subscribe(() => {
        if (store.getState().records.tables.item.shardNameById.listIds().length === expectedCount)
          resolve(Date.now());
      }),
    );
  }, itemCount);
}

test('acceptance 11: an item created on device A appears on device B after sign-in, and later ones appear live', async ({
  page: deviceA,
  browser,
}) => {
  const email = createEmail();
  await openApp(deviceA);
  await openAccount(deviceA);
  await signIn(deviceA, email);
  await openWheel(deviceA);
  await addItem(deviceA, { title: 'Call' });

  const deviceB = await (await browser.newContext()).newPage();
  await openApp(deviceB);
  await openAccount(deviceB);
  await signIn(deviceB, email);
  await openWheel(deviceB);
  await expect(findAgendaItem(deviceB, 'Call')).toBeVisible();

  const [savedAt, receivedAt] = [waitForItemCount(deviceA, 2), waitForItemCount(deviceB, 2)];
  await addItem(deviceA, { title: 'Lunch' });
  await expect(findAgendaItem(deviceB, 'Lunch')).toBeVisible();
  console.log(`The edit reached device B after ${(await receivedAt) - (await savedAt)} ms.`);
  await deviceB.context().close();
});

test('without an account, nothing but /sources is requested', async ({ page }) => {
  const urls: URL[] = [];
  page.on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));
  await openApp(page, { data: 'demo' });

  await addItem(page, { title: 'Call' });
  await page.evaluate(() => {
    const { system, network } = window.kadran.services;
    for (const value of [false, true]) {
      system.setForeground(value);
      network.setConnected(value);
    }
  });
  await restartApp(page);
  await openAccount(page);
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();

  // The development server also plays the third party that serves the demo's calendar feed.
  const apiPaths = urls.filter(({ port }) => port === API_PORT).map(({ pathname }) => pathname);
  expect(apiPaths.filter((path) => !path.startsWith('/sources/') && path !== '/dev/calendar.ics')).toEqual(
    [],
  );
});

test('an address with capitals and spaces signs in with a pasted code', async ({ page }) => {
  const email = createEmail();
  await openApp(page, { path: '/account' });

  await requestCode(page, ` ${email.toUpperCase()} `);
  await enterCode(page, `Your code: ${await readCode(email)}.`);

  await expect(findText(page, status.synced)).toBeVisible();
  await expect(findText(page, email)).toBeVisible();
});

for (const email of ['name@example', 'two..dots@example.test']) {
  test(`the address ${email} shows an inline error`, async ({ page }) => {
    await openApp(page, { path: '/account' });

    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await pressButton(page, 'Send code');

    await expect(findText(page, errors.invalidEmail)).toBeVisible();
  });
}

test('a replaced code shows an inline error, and the resent one signs in', async ({ page }) => {
  const email = createEmail();
  await openApp(page, { path: '/account' });
  await requestCode(page, email);
  const firstCode = await readCode(email);
  await expect(page.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();
  await advanceClock(page, 1);
  await pressButton(page, 'Send a new code');
  await expect(findText(page, 'A new code is on its way')).toBeVisible();

  await enterCode(page, firstCode);
  await expect(findText(page, errors.invalidCode)).toBeVisible();

  await page.keyboard.type(await readCode(email));
  await expect(findText(page, status.synced)).toBeVisible();
});

test('a code entered offline stays for another try', async ({ page, context }) => {
  const email = createEmail();
  await openApp(page, { path: '/account' });
  await requestCode(page, email);

  await context.setOffline(true);
  await enterCode(page, await readCode(email));
  await expect(findText(page, errors.offline)).toBeVisible();

  await context.setOffline(false);
  await pressButton(page, 'Sign in');
  await expect(findText(page, status.synced)).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in starts a session`, async ({ page }) => {
    const email = createEmail().replace('example.test', 'gmail.com');
    await openApp(page, { path: '/account' });
    await page.evaluate((address) => void (window.kadran.services.identity.email = address), email);

    await pressButton(page, `Continue with ${provider}`);

    await expect(findText(page, status.synced)).toBeVisible();
    await expect(findText(page, email)).toBeVisible();
  });
}

test('an offline edit is counted, and pushed when the network returns', async ({ page, context }) => {
  const email = createEmail();
  await signInWithItem(page, email);
  await openWheel(page);

  await context.setOffline(true);
  await addItem(page, { title: 'Lunch' });
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('account-row')).toContainText('Offline · 1 change waiting');

  await context.setOffline(false);
  await expect(page.getByTestId('account-row')).toContainText('Up to date · Today, 09:00');
  expect(await listServerTitles(email)).toEqual(['Call', 'Lunch']);
});

test('a revoked session opens sign-in once and keeps the local data', async ({ page }) => {
  await signInWithItem(page, createEmail());
  await openWheel(page);

  await revokePageSession(page);

  await expect(findText(page, en.account.signIn.expired)).toBeVisible();
  await restartApp(page);
  await expect(findAgendaItem(page, 'Call')).toBeVisible();
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('account-row')).toContainText('Sign in again');
});

test('a second account asks first, and neither receives nor deletes the data of the first', async ({
  page,
}) => {
  const [firstEmail, secondEmail] = [createEmail(), createEmail()];
  await signInWithItem(page, firstEmail);
  await signOut(page);
  await openWheel(page);
  await addItem(page, { title: 'Signed out' });

  await openAccount(page);
  await submitSignIn(page, secondEmail);
  await pressButton(page, 'Switch account');
  await expect(findText(page, status.synced)).toBeVisible();
  await openWheel(page);
  await expect(findText(page, 'Nothing planned — tap +')).toBeVisible();
  expect(await listServerTitles(secondEmail)).toEqual([]);

  await openAccount(page);
  await signOut(page);
  await submitSignIn(page, firstEmail);
  await pressButton(page, 'Switch account');
  await expect(findText(page, status.synced)).toBeVisible();
  expect(await listServerTitles(firstEmail)).toEqual(['Call', 'Signed out']);
});

test('cancelling the account switch changes nothing', async ({ page }) => {
  await signInWithItem(page, createEmail());
  await signOut(page);

  await submitSignIn(page, createEmail());
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await openWheel(page);
  await expect(findAgendaItem(page, 'Call')).toBeVisible();
});

test('after deleting the account and signing up again, local data is shown and backed up', async ({
  page,
}) => {
  const email = createEmail();
  await signInWithItem(page, email);

  await pressButton(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(findText(page, en.account.signIn.title)).toBeVisible();
  expect(await listServerTitles(email)).toEqual([]);

  await signIn(page, email);
  expect(await listServerTitles(email)).toEqual(['Call']);
  await openWheel(page);
  await expect(findAgendaItem(page, 'Call')).toBeVisible();
});

test('a deletion that fails says so and keeps the session', async ({ page, context }) => {
  await signInWithItem(page, createEmail());
  await context.setOffline(true);

  await pressButton(page, 'Delete account');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(findText(page, `${en.account.delete.failed} ${errors.offline}`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
