export type SecureStorage = object;

export function createDeviceSecureStorage(): SecureStorage {
  return {};
}
