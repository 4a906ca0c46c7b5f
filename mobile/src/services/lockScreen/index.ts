export { createDeviceLockScreen } from './deviceLockScreen';
export type { LockScreen, LockScreenContent } from './types';
