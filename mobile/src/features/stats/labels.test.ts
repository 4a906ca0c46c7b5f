import { selectFormatter } from '@/features/settings/profile';
import { createTestRuntime } from '@dev/testing/createTestRuntime';

import { formatPercent } from './labels';

test.each([
  [2 / 3, '67%'],
  [0.999, '99%'],
  [1, '100%'],
  [1.5, '150%'],
])('the share %d is formatted as %s', async (share, expectedText) => {
  const { store } = await createTestRuntime();

  expect(formatPercent(share, selectFormatter(store.getState()))).toBe(expectedText);
});
