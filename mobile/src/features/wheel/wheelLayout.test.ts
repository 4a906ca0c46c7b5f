import fc from 'fast-check';

import { getDayPlan } from '@/features/items/dayPlan';
import { stampChanges } from '@/lib/records/commitChanges';
import { EMPTY_RECORDS, mergeRecords } from '@/lib/records/mergeRecords';
import { toInstantMs, toLocalTime } from '@/lib/time/localDate';
import { buildItemChange } from '@dev/testing/createTestRuntime';

import { getMiddleRadius, TRACK_BAND } from './geometry';
import { findTargetAt, layoutWheel, MIN_ARC_MINUTES } from './wheelLayout';

const DATE = '2027-01-11';
const NOW_MS = toInstantMs(DATE);
const PROPERTY_OPTIONS = { seed: 24, numRuns: 200 };

const eventsArbitrary = fc.array(
  fc.tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 1, max: 400 })),
  { maxLength: 25, size: 'max' },
);

function layoutEvents(events: [startMinute: number, durationMin: number][]) {
  const changes = events.map(([startMinute, durationMin], index) =>
    buildItemChange(`${index}`, { startTime: toLocalTime(startMinute), durationMin }),
  );
  const records = mergeRecords(EMPTY_RECORDS, stampChanges(EMPTY_RECORDS, changes, NOW_MS, 'device'));
  return layoutWheel(getDayPlan(records, DATE, NOW_MS), DATE, NOW_MS);
}

test('no two arcs ever cover each other', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const { arcs } = layoutEvents(events);
      const collisions = arcs.filter((first, index) =>
        arcs.slice(index + 1).some((second) => {
          const sharesTime = first.startMinute < second.endMinute && second.startMinute < first.endMinute;
          return (
            sharesTime &&
            first.band.innerRadius < second.band.outerRadius &&
            second.band.innerRadius < first.band.outerRadius
          );
        }),
      );
      expect(collisions).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every event is either drawn or counted by a marker', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const { arcs, overflows } = layoutEvents(events);
      expect(overflows.reduce((count, { hiddenCount }) => count + hiddenCount, arcs.length)).toBe(
        events.length,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('every arc is visible and inside the day', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) =>
      layoutEvents(events).arcs.every(
        (arc) =>
          arc.startMinute >= 0 && arc.endMinute <= 1440 && arc.endMinute - arc.startMinute >= MIN_ARC_MINUTES,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('back-to-back events both fill the track', () => {
  const { arcs } = layoutEvents([
    [540, 60],
    [600, 60],
  ]);

  expect(arcs.map(({ band }) => band)).toEqual([TRACK_BAND, TRACK_BAND]);
});

test('a one-minute event has a 44 unit hit area', () => {
  const { arcs } = layoutEvents([[600, 1]]);
  const radius = getMiddleRadius(TRACK_BAND);

  expect(findTargetAt(arcs, { minute: 640, radius }, 44)).toBe(arcs[0]);
  expect(findTargetAt(arcs, { minute: 660, radius }, 44)).toBeUndefined();
});

test('a tap between two rings goes to the nearer one', () => {
  const { arcs } = layoutEvents([
    [600, 120],
    [600, 60],
  ]);

  expect(findTargetAt(arcs, { minute: 630, radius: 106 }, 44)?.ringIndex).toBe(1);
});
