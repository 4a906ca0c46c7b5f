export type Watch = object;

export function createDeviceWatch(): Watch {
  return {};
}
