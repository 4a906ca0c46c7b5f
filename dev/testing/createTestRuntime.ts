import { createItem } from '@/features/items/createItem';
import { putItem } from '@/features/items/editChanges';
import { commitChanges } from '@/lib/records/commitChanges';
import type { Item, RecordChange } from '@/lib/records/types';
import { createRuntime } from '@/shell/runtime';
import { createFakeServices, type FakeOptions } from '@dev/fakes/createFakeServices';

/** A change that creates an item. It defaults to 10:00 on the fake clock's first day, with its id as the title. */
export function buildItemChange(id: string, fields: Partial<Item> = {}): RecordChange {
  return putItem(id, createItem({ title: id, startDate: '2027-01-11', startTime: '10:00', ...fields }));
}

/** A loaded runtime on fakes, with no feature started. */
export async function createTestRuntime(options: FakeOptions = {}) {
  const services = createFakeServices(options);
  const runtime = createRuntime(services);
  await runtime.waitForHistory();
  return {
    ...runtime,
    services,
    dispatch: runtime.store.dispatch,
    getRecords: () => runtime.store.getState().records,
    commit: (changes: RecordChange[]) => runtime.store.dispatch(commitChanges(changes)),
  };
}

export type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

/** Saves, then starts a new runtime on the same storage and clock. */
export async function restartRuntime({ database, services }: TestRuntime): Promise<TestRuntime> {
  await database.flush();
  return createTestRuntime({ storage: services.storage, clock: services.clock });
}
