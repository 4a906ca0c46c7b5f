import { createItem } from '@/features/items/createItem';
import { putItem, putOverride } from '@/features/items/editChanges';
import { getPlannedSpan, type OccurrenceReference } from '@/features/items/occurrence';
import { buildDoneChanges } from '@/features/timers/timerChanges';
import type { ActivityKind, PlanFields, RecordChange } from '@/lib/records/types';
import { addDays, getLocalDate, getWeekday, MINUTE_MS, toLocalTime } from '@/lib/time/localDate';

import { createRandom } from './random';
import type { DemoContext } from './types';

const SERIES_COUNT = 100;
const ONE_OFF_ITEMS_PER_DAY = 10;
const TITLES = [
  'Call',
  'Review',
  'Groceries',
  'Emails',
  'Planning',
  'Lunch',
  'Walk',
  'Laundry',
  'Study',
  'Errands',
  'Meeting',
];
/** Every n-th day, one of the day's items has this kind: in five years about 500 runs and 600 workouts. */
const DAY_INTERVAL_BY_KIND: [ActivityKind, number][] = [
  ['run', 3.65],
  ['gym', 3],
  ['reading', 2],
  ['focus', 2],
  ['work', 1],
  ['cycle', 60],
];

/**
 * A heavy user's last `dayCount` days: 100 weekly series, and ten finished one-off items and one moved occurrence
 * a day. A given day is the same for any `dayCount`, so that benchmarks compare only the size of the history.
 */
export function buildHistory({ nowMs }: DemoContext, dayCount: number): RecordChange[] {
  const today = getLocalDate(nowMs);
  const series = Array.from({ length: SERIES_COUNT }, (_, index) =>
    createItem({
      title: `Routine ${index + 1}`,
      startDate: addDays(today, -dayCount),
      startTime: toLocalTime(7 * 60 + Math.floor(index / 7) * 60),
      repeat: 'weekly',
      weekdays: [(index % 7) + 1],
      durationMin: 15,
    }),
  );
  const changes = series.map((item, index) => putItem(`series-${index}`, item));

  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo += 1) {
    const startDate = addDays(today, -daysAgo);
    const getRandom = createRandom(daysAgo * 7919);
    const finish = (reference: OccurrenceReference, plan: PlanFields) => {
      const span = getPlannedSpan(plan);
      if (span)
        changes.push(
          ...buildDoneChanges(reference, [
            { ...span, endMs: span.endMs + Math.round(getRandom() * 20 - 12) * MINUTE_MS },
          ]),
        );
    };

    for (let index = 0; index < ONE_OFF_ITEMS_PER_DAY; index += 1) {
      const [dueKind, dayInterval] = DAY_INTERVAL_BY_KIND[index] ?? ['general', 1];
      const kind = daysAgo % dayInterval < 1 ? dueKind : 'general';
      const itemId = `item-${startDate}-${index}`;
      const item = createItem({
        title: `${TITLES[Math.floor(getRandom() * TITLES.length)]} ${Math.ceil(getRandom() * 40)}`,
        type: index === ONE_OFF_ITEMS_PER_DAY - 1 ? 'todo' : 'event',
        kind,
        startDate,
        startTime: toLocalTime(7 * 60 + 20 + index * 80),
        durationMin: kind === 'general' ? 30 : 60,
      });
      changes.push(putItem(itemId, item));
      finish({ itemId, occurrenceDate: null }, item);
    }

    const seriesIndex = getWeekday(startDate) - 1;
    const movedPlan = createItem({ title: `Routine ${seriesIndex + 1}`, startDate, startTime: '06:30' });
    changes.push(putOverride(`series-${seriesIndex}`, startDate, movedPlan));
    finish({ itemId: `series-${seriesIndex}`, occurrenceDate: startDate }, movedPlan);
  }
  return changes;
}
