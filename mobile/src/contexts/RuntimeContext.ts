import { createContext, use } from 'react';

import type { Services } from '@/services/Services';
import type { Runtime } from '@/shell/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside AppProviders.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
