import { createDeviceBackgroundTask } from './backgroundTask';
import { createDeviceCalendars } from './calendars';
import { createDeviceClock } from './clock';
import { createDeviceFiles } from './files';
import { createDeviceHaptics } from './haptics';
import { createDeviceIdentity } from './identity';
import { createDeviceLocationTracker } from './location';
import { createDeviceLockScreen } from './lockScreen';
import { createDeviceMapProvider } from './map';
import { createDeviceNetwork } from './network';
import { createDeviceNotifications } from './notifications';
import { createDeviceSecureStorage } from './secureStorage';
import { createDeviceStorage } from './storage';
import { createDeviceSystem } from './system';
import { createDeviceWatch } from './watch';
import { createDeviceWidgets } from './widgets';
import { DeviceDateTimePicker } from './dateTimePicker/DeviceDateTimePicker';
import type { Services } from './Services';

export function createDeviceServices(): Services {
  return {
    clock: createDeviceClock(),
    storage: createDeviceStorage(),
    system: createDeviceSystem(),
    haptics: createDeviceHaptics(),
    network: createDeviceNetwork(),
    notifications: createDeviceNotifications(),
    backgroundTask: createDeviceBackgroundTask(),
    files: createDeviceFiles(),
    secureStorage: createDeviceSecureStorage(),
    identity: createDeviceIdentity(),
    calendars: createDeviceCalendars(),
    location: createDeviceLocationTracker(),
    map: createDeviceMapProvider(),
    widgets: createDeviceWidgets(),
    lockScreen: createDeviceLockScreen(),
    watch: createDeviceWatch(),
    DateTimePicker: DeviceDateTimePicker,
  };
}
