export { createDeviceWatch } from './deviceWatch';
export type { Watch } from './types';
