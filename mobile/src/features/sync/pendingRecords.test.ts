import { buildItemChange, createTestRuntime } from '@dev/testing/createTestRuntime';

import { listPendingRecords } from './pendingRecords';

test('an edit does not read the shards that it leaves unchanged', async () => {
  const runtime = await createTestRuntime();
  runtime.commit([buildItemChange('old', { startDate: '2020-01-06' })]);
  await runtime.database.flush();
  listPendingRecords(runtime.getRecords().tables);
  const readOldShard = jest.spyOn(runtime.getRecords().tables.item.shards.get('2020-01-06')!, 'values');

  runtime.commit([buildItemChange('new')]);

  expect(listPendingRecords(runtime.getRecords().tables).map(({ id }) => id)).toEqual(['old', 'new']);
  expect(readOldShard).not.toHaveBeenCalled();
});
