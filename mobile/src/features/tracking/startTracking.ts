import type { Runtime } from '@/shell/runtime';

export function startTracking(_runtime: Runtime): void {}
