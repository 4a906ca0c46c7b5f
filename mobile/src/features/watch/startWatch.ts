import type { Runtime } from '@/shell/runtime';

export function startWatch(_runtime: Runtime): void {}
