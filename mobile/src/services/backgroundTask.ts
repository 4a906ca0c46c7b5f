export type BackgroundTask = object;

export function createDeviceBackgroundTask(): BackgroundTask {
  return {};
}
