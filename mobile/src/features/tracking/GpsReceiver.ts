import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/services/Services';

import type { GpsStatus } from './trackingSlice';

/** Starts and stops the location updates, and asks for missing access once per recording. */
export class GpsReceiver {
  private hasRequestedAccess = false;

  constructor(private readonly services: Services) {}

  /** Can be called while the updates are running; it then checks the access again. */
  async startUpdates(): Promise<GpsStatus> {
    const { location } = this.services;
    try {
      await this.requestAccessOnce();
      const access = await location.getAccess();
      if (access !== 'granted') return access === 'undetermined' ? 'denied' : access;
      await location.startUpdates({
        title: i18n.t('tracking.notificationTitle'),
        body: i18n.t('tracking.notificationBody'),
      });
      return 'on';
    } catch {
      return 'failed';
    }
  }

  stopUpdates(): Promise<void> {
    this.hasRequestedAccess = false;
    return this.services.location.stopUpdates();
  }

  /** Includes `denied`, which Android also reports after an "Only this time" grant has expired. */
  private async requestAccessOnce(): Promise<void> {
    const { location, system } = this.services;
    if (this.hasRequestedAccess || !system.isInForeground()) return;
    const access = await location.getAccess();
    if (access === 'granted' || access === 'disabled') return;
    this.hasRequestedAccess = true;
    await location.requestAccess();
  }
}
