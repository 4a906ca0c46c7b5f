import type { Runtime } from '@/shell/runtime';

export function startBadges(_runtime: Runtime): void {}
