import type { Runtime } from '@/shell/runtime';

export function startFocus(_runtime: Runtime): void {}
