import { expect, type Page } from '@playwright/test';

import type { ApiSchemas } from '@/lib/api/client';
import { en, type Translations } from '@/locales/en';

import { findText, pressButton } from './app';
import { API_URL } from './environment';

export function createEmail(): string {
  return `${crypto.randomUUID().slice(0, 8)}@example.test`;
}

export async function readCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/mail?to=${encodeURIComponent(email)}`);
  return ((await response.json()) as { code: string }).code;
}

function postJson(path: string, body: object): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(API_URL + path, { method: 'POST', headers, body: JSON.stringify(body) });
}

/** Signs in without the app and returns the request headers of that session. */
export async function authorizeRequests(email: string): Promise<Record<string, string>> {
  await postJson('/auth/email/request', { email, language: 'en' });
  const response = await postJson('/auth/email/verify', { email, code: await readCode(email) });
  const { token } = (await response.json()) as ApiSchemas['SessionResponse'];
  return { Authorization: `Bearer ${token}` };
}

/** The sorted titles of the items that the server holds for `email`. */
export async function listServerTitles(email: string): Promise<string[]> {
  const response = await fetch(`${API_URL}/sync`, { headers: await authorizeRequests(email) });
  const { records } = (await response.json()) as ApiSchemas['PullResponse'];
  return records
    .flatMap((record) => (record.collection === 'item' && record.data ? record.data.title : []))
    .sort();
}

/** From a tab screen. */
export async function openAccount(page: Page): Promise<void> {
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('account-row').click();
}

/** From the account screen. */
export async function openWheel(page: Page, texts: Translations = en): Promise<void> {
  await pressButton(page, texts.common.back);
  await page.getByTestId('tab-index').click();
}

export async function requestCode(page: Page, email: string, texts: Translations = en): Promise<void> {
  await page.getByRole('textbox', { name: texts.account.signIn.email }).fill(email);
  await pressButton(page, texts.account.signIn.sendCode);
  await expect(findText(page, texts.account.code.title)).toBeVisible();
}

export function enterCode(page: Page, code: string, texts: Translations = en): Promise<void> {
  return page.getByRole('textbox', { name: texts.account.code.label }).fill(code);
}

export async function submitSignIn(page: Page, email: string, texts: Translations = en): Promise<void> {
  await requestCode(page, email, texts);
  await enterCode(page, await readCode(email), texts);
}

export async function signIn(page: Page, email: string, texts: Translations = en): Promise<void> {
  await submitSignIn(page, email, texts);
  await expect(findText(page, texts.account.status.synced)).toBeVisible();
}

export async function signOut(page: Page, texts: Translations = en): Promise<void> {
  await pressButton(page, texts.account.signOut.label);
  await page.getByRole('dialog').getByRole('button', { name: texts.account.signOut.label }).click();
}

/** Ends the page's session on the server, as its expiry would. */
export async function revokePageSession(page: Page): Promise<void> {
  const token = await page.evaluate(() => window.kadran.store.getState().sync.session?.token);
  await fetch(`${API_URL}/auth/signout`, { method: 'POST', headers: { Authorization: `Bearer ${token}` } });
}
