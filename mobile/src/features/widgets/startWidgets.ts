import type { Runtime } from '@/shell/runtime';

export function startWidgets(_runtime: Runtime): void {}
