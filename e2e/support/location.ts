import type { Page } from '@playwright/test';

import type { LocationAccess } from '@/services/location';

/** Moves at 05:00 per kilometre for `durationSec`, once the app has started the location updates. */
export async function replayTrace(page: Page, durationSec: number): Promise<void> {
  await page.waitForFunction(() => window.kadran.services.location.isStarted);
  await page.evaluate((seconds) => window.kadran.services.location.replayTrace(seconds), durationSec);
}

/** Sets what the user chooses in the next permission dialog. */
export function answerLocationDialog(page: Page, access: LocationAccess): Promise<void> {
  return page.evaluate((answer) => {
    window.kadran.services.location.dialogAnswer = answer;
  }, access);
}
