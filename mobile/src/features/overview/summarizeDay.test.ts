import { getDayPlan } from '@/features/items/dayPlan';
import { getSleepRanges } from '@/features/wheel/wheelLayout';
import { createPlanningContext } from '@dev/testing/createPlanningContext';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { summarizeDay } from './summarizeDay';

test.each([
  ['05:00', 14 * 60],
  ['11:00', 11 * 60],
  ['23:30', 0],
])('at %s the free time counts overlaps once and excludes sleep', async (time, expectedMin) => {
  const { records, nowMs } = await createPlanningContext(
    [
      buildItemChange('call', { startTime: '10:00', durationMin: 90 }),
      buildItemChange('review', { startTime: '11:00', durationMin: 60 }),
    ],
    `2027-01-11T${time}`,
  );
  const entries = getDayPlan(records, '2027-01-11', nowMs);

  expect(summarizeDay(entries, getSleepRanges('23:00', '07:00'), nowMs).freeMin).toBe(expectedMin);
});
