import type { Occurrence } from '@/features/items/occurrence';
import type { RecordChange } from '@/lib/records/types';

import type { DemoContext } from './types';

export function buildDemoTracks(_occurrences: Occurrence[], _context: DemoContext): RecordChange[] {
  return [];
}
