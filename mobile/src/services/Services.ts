import type { ComponentType } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { Calendars } from './calendars';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './dateTimePicker/types';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Identity } from './identity';
import type { LocationTracker } from './location';
import type { LockScreen } from './lockScreen';
import type { MapProvider } from './map';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { SecureStorage } from './secureStorage';
import type { KeyValueStorage } from './storage';
import type { System } from './system';
import type { Watch } from './watch';
import type { Widgets } from './widgets';

/** Every device capability that the app uses. An entry point creates these and hands them to the app. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  system: System;
  haptics: Haptics;
  network: Network;
  notifications: Notifications;
  backgroundTask: BackgroundTask;
  files: Files;
  secureStorage: SecureStorage;
  identity: Identity;
  calendars: Calendars;
  location: LocationTracker;
  map: MapProvider;
  widgets: Widgets;
  lockScreen: LockScreen;
  watch: Watch;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
