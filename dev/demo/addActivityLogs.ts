import { resolveOccurrence } from '@/features/items/occurrence';
import { stampChanges } from '@/lib/records/commitChanges';
import { EMPTY_RECORDS, mergeRecords } from '@/lib/records/mergeRecords';
import { listRecords } from '@/lib/records/queries';
import type { RecordChange } from '@/lib/records/types';

import { buildDemoSessions } from './demoSessions';
import { buildDemoTracks } from './demoTracks';
import { buildDemoWorkouts } from './demoWorkouts';
import type { DemoContext } from './types';

/** Returns `plan` plus routes, sets, pages and focus rounds for its running and done occurrences. */
export function addActivityLogs(plan: RecordChange[], context: DemoContext): RecordChange[] {
  const records = mergeRecords(EMPTY_RECORDS, stampChanges(EMPTY_RECORDS, plan, context.nowMs, 'demo'));
  const occurrences = listRecords(records, 'occurrenceStatus')
    .flatMap(({ data }) => resolveOccurrence(records, data) ?? [])
    .sort((first, second) => (first.actualStartMs ?? 0) - (second.actualStartMs ?? 0));
  return [
    ...plan,
    ...buildDemoTracks(occurrences, context),
    ...buildDemoWorkouts(occurrences, context),
    ...buildDemoSessions(occurrences, context),
  ];
}
