import type { Page } from '@playwright/test';

/** Resolves once the cached sources are loaded and no refresh is running. */
export async function waitForSources(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const { isCacheLoaded, refreshingIds, catalogRequest } = window.kadran.store.getState().sources;
    return isCacheLoaded && refreshingIds.length === 0 && catalogRequest !== 'pending';
  });
}

export function setConnected(page: Page, isConnected: boolean): Promise<void> {
  return page.evaluate((value) => window.kadran.services.network.setConnected(value), isConnected);
}

/** The real time in the browser's zone, as the preview's `now` option. */
export function getRealLocalTime(): string {
  return new Date().toLocaleString('sv-SE', { timeZone: 'Europe/Berlin' }).replace(' ', 'T');
}
