export type Files = object;

export function createDeviceFiles(): Files {
  return {};
}
