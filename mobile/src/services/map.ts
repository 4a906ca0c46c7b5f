export type MapProvider = object;

export function createDeviceMapProvider(): MapProvider {
  return {};
}
