export type Identity = object;

export function createDeviceIdentity(): Identity {
  return {};
}
