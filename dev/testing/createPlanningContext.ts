import type { PlanningContext } from '@/features/quickText/freeSlots';
import { selectProfile } from '@/features/settings/profile';
import type { RecordChange } from '@/lib/records/types';
import { createFakeClock } from '@dev/fakes/clock';

import { createTestRuntime } from './createTestRuntime';

/** The records that `changes` produce, with the default profile, at `localDateTime`. */
export async function createPlanningContext(
  changes: RecordChange[],
  localDateTime = '2027-01-11T09:00',
): Promise<PlanningContext> {
  const clock = createFakeClock(localDateTime);
  const { commit, store, database } = await createTestRuntime({ clock });
  commit(changes);
  await database.flush();
  const state = store.getState();
  return { records: state.records, profile: selectProfile(state), nowMs: clock.getNow() };
}
