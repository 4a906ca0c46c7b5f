import { expect, type Locator, type Page } from '@playwright/test';

import { en, type Translations } from '@/locales/en';

import type { PreviewOptions } from '../../dev/preview/options';
import { API_PORT } from './environment';

export interface OpenOptions extends PreviewOptions {
  path?: string;
}

/** Starts the app. By default it is empty, in English, with the clock paused at 09:00 on Monday 2027-01-11. */
export async function openApp(page: Page, { path = '/', ...options }: OpenOptions = {}): Promise<void> {
  const defaults = {
    data: 'empty',
    now: '2027-01-11T09:00',
    clock: 'paused',
    language: 'en',
    apiPort: API_PORT,
  };
  await page.goto(
    `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams({ ...defaults, ...options })}`,
  );
  await waitForHistory(page);
}

async function waitForHistory(page: Page): Promise<void> {
  await page.waitForFunction(() => window.kadran?.store.getState().records.isHistoryLoaded, null, {
    timeout: 90_000,
  });
}

/** Reloads at the wheel, like killing and reopening the app. */
export async function restartApp(page: Page): Promise<void> {
  await page.evaluate(() => window.kadran.database.flush());
  await page.goto('/');
  await waitForHistory(page);
}

export function advanceClock(page: Page, minutes: number): Promise<void> {
  return page.evaluate((durationMs) => window.kadran.services.clock.advanceBy(durationMs), minutes * 60_000);
}

/** Moves the app to the background for `minutes`, then to the foreground. */
export async function returnAfter(page: Page, minutes: number): Promise<void> {
  await page.evaluate(() => window.kadran.services.system.setForeground(false));
  await advanceClock(page, minutes);
  await page.evaluate(() => window.kadran.services.system.setForeground(true));
}

/** Screens under the top one stay mounted, so text is looked up among the visible elements. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A string matches the whole name; use a pattern for a list row, whose name includes its value. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Sets a DateTimeButton through the preview's picker. `value` is YYYY-MM-DD or HH:MM. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByTestId('picker-input').fill(value);
  await page.getByTestId('picker-confirm').click();
}

export interface ItemInput {
  title: string;
  isTodo?: boolean;
  date?: string;
  time?: string;
  length?: number | 'Open';
  /** The option's label. */
  kind?: string;
  /** The option's label. */
  repeat?: string;
}

/** Adds an item through the form. */
export async function addItem(
  page: Page,
  { title, isTodo, date, time, length, kind, repeat }: ItemInput,
  { common, items }: Translations = en,
): Promise<void> {
  const selectOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, items.add);
  await page.getByRole('textbox', { name: items.title }).fill(title);
  if (isTodo) await selectOption(items.types.todo);
  if (date) await pickDateTime(page, items.date, date);
  if (time) await pickDateTime(page, items.startTime, time);
  if (length) await selectOption(length === 'Open' ? items.open : items.otherLength);
  if (typeof length === 'number') {
    await page.getByRole('textbox', { name: items.hours }).fill('0');
    await page.getByRole('textbox', { name: items.minutes }).fill(String(length));
  }
  if (kind) await selectOption(kind);
  if (repeat) {
    await pressButton(page, new RegExp(`^${items.repeat}`));
    await selectOption(repeat);
    await pressButton(page, common.done);
  }
  await pressButton(page, common.save);
  await expect(page.getByTestId('item-form')).toBeHidden();
}

/** Opens Item Detail from the agenda. */
export function openItem(page: Page, title: string): Promise<void> {
  return page.getByTestId('agenda').getByText(title, { exact: true }).first().click();
}
