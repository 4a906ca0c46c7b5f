export type LocationTracker = object;

export function createDeviceLocationTracker(): LocationTracker {
  return {};
}
