import type { Runtime } from '@/shell/runtime';

export function startSync(_runtime: Runtime): void {}
