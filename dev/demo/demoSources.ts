import type { RecordChange } from '@/lib/records/types';

import type { DemoContext } from './types';

export function buildDemoSources(_context: DemoContext): RecordChange[] {
  return [];
}
