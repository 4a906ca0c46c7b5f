import type { Page } from '@playwright/test';

import { deviceChanged } from '@/lib/storage/deviceSlice';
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

/** Turns location off for the whole phone, and returns to the app. */
export function disableLocation(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.kadran.services.location.access = 'disabled';
    window.kadran.services.system.setForeground(true);
  });
}

/** Gives the app a new device id, so that it sees the current recording as another phone's. */
export function changeDeviceId(page: Page): Promise<void> {
  return page.evaluate(
    (action) => void window.kadran.store.dispatch(action),
    deviceChanged({ deviceId: 'second-phone' }),
  );
}
