import type { Runtime } from '@/shell/runtime';

export function startReminders(_runtime: Runtime): void {}
