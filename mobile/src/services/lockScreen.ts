export type LockScreen = object;

export function createDeviceLockScreen(): LockScreen {
  return {};
}
