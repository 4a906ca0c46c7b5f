import { buildDoneChanges } from '@/features/timers/timerChanges';
import type { RecordChange } from '@/lib/records/types';
import { addDays, MINUTE_MS, toInstantMs } from '@/lib/time/localDate';
import { createPlanningContext } from '@dev/testing/createPlanningContext';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { getLearnedDurationMin, listTitleSuggestions } from './titleHistory';

const TODAY = '2027-01-11';

function createInterval(date: string, startMinute: number, endMinute: number) {
  return {
    startMs: toInstantMs(date) + startMinute * MINUTE_MS,
    endMs: toInstantMs(date) + endMinute * MINUTE_MS,
  };
}

/** One finished one-off item per length, a month apart. */
function buildFinishedItems(title: string, durationsMin: number[]): RecordChange[] {
  return durationsMin.flatMap((durationMin, index) => {
    const [itemId, startDate] = [`finished-${index}`, addDays(TODAY, -30 * (index + 1))];
    return [
      buildItemChange(itemId, { title, startDate }),
      ...buildDoneChanges({ itemId, occurrenceDate: null }, [createInterval(startDate, 0, durationMin)]),
    ];
  });
}

describe('getLearnedDurationMin', () => {
  test.each([
    [[20, 50], null],
    [[20, 500, 40], 40],
    [[20, 30, 40, 500], 35],
    [[0.1, 0.1, 0.1], null],
  ])('actual lengths %j give %j', async (durationsMin, expectedMin) => {
    const { records } = await createPlanningContext(buildFinishedItems('Isınma', durationsMin));

    expect(getLearnedDurationMin(records, ' isinma ')).toBe(expectedMin);
  });

  test('the occurrences of a series count, without their pauses', async () => {
    const { records } = await createPlanningContext([
      buildItemChange('Piano', { repeat: 'daily', startDate: '2027-01-01' }),
      ...['2027-01-01', '2027-01-05', '2027-01-09'].flatMap((date) =>
        buildDoneChanges({ itemId: 'Piano', occurrenceDate: date }, [
          createInterval(date, 0, 10),
          createInterval(date, 60, 75),
        ]),
      ),
    ]);

    expect(getLearnedDurationMin(records, 'Piano')).toBe(25);
  });

  test('Done without a timer does not count', async () => {
    const status = {
      status: 'done',
      actualStart: null,
      actualEnd: null,
      completedDate: TODAY,
      isEstimated: true,
    } as const;
    const { records } = await createPlanningContext([
      ...buildFinishedItems('Piano', [20, 40]),
      buildItemChange('Piano'),
      {
        collection: 'occurrenceStatus',
        id: 'Piano',
        data: { itemId: 'Piano', occurrenceDate: null, ...status },
      },
    ]);

    expect(getLearnedDurationMin(records, 'Piano')).toBeNull();
  });
});

describe('listTitleSuggestions', () => {
  test('lists each title with a matching word once, latest first', async () => {
    const { records } = await createPlanningContext([
      buildItemChange('first', { title: 'run club', startDate: '2026-12-01' }),
      buildItemChange('second', { title: 'Run club', startDate: '2027-01-02' }),
      buildItemChange('Morning run', { startDate: '2027-01-08' }),
      buildItemChange('Brunch'),
      buildItemChange('Run in Paris', { startDate: '2025-01-01' }),
    ]);

    expect(listTitleSuggestions(records, 'RU', TODAY).map(({ title }) => title)).toEqual([
      'Morning run',
      'Run club',
    ]);
  });

  test.each([
    ['existing', 'existing'],
    ['deleted', null],
  ])('carries the kind, and for the %s project the projectId %j', async (projectId, expectedId) => {
    const { records } = await createPlanningContext([
      {
        collection: 'project',
        id: 'existing',
        data: { name: 'Race', startDate: TODAY, endDate: TODAY, targetCount: 1 },
      },
      buildItemChange('Intervals', { kind: 'run', projectId }),
    ]);

    expect(listTitleSuggestions(records, 'int', TODAY)).toMatchObject([
      { kind: 'run', projectId: expectedId },
    ]);
  });
});
