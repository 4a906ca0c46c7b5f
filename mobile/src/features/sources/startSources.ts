import type { Runtime } from '@/shell/runtime';

export function startSources(_runtime: Runtime): void {}
