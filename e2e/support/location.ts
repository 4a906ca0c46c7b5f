import type { Page } from '@playwright/test';

/** Moves at 05:00 per kilometre for `durationSec`, once the app has started the location updates. */
export async function replayTrace(page: Page, durationSec: number): Promise<void> {
  await page.waitForFunction(() => window.kadran.services.location.isStarted);
  await page.evaluate((seconds) => window.kadran.services.location.replayTrace(seconds), durationSec);
}
