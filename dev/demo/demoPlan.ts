import { createItem } from '@/features/items/createItem';
import { putItem } from '@/features/items/editChanges';
import { getPlannedSpan } from '@/features/items/occurrence';
import { expandSeries, listCalendarDays } from '@/features/items/recurrence';
import { buildDoneChanges, buildRunningChanges } from '@/features/timers/timerChanges';
import { MAX_ACTIVE_TIMER_COUNT } from '@/features/timers/timerState';
import { LANGUAGES } from '@/lib/i18n/i18n';
import type { Item, RecordChange } from '@/lib/records/types';
import { addDays, getLocalDate, getWeekday, MINUTE_MS } from '@/lib/time/localDate';

import { createRandom } from './random';
import type { DemoContext } from './types';

const PAST_DAY_COUNT = 21;
const PROJECT_ID = 'demo-project';

interface DemoItem extends Partial<Item> {
  id: string;
  /** German, English and Turkish. */
  titles: [string, string, string];
  /** Days from today. */
  dayOffset?: number;
  /** Days from today's weekday on which it repeats. */
  weekdayOffsets?: number[];
}

// prettier-ignore
const DEMO_ITEMS: DemoItem[] = [
  { id: 'run', titles: ['Morgenlauf', 'Morning run', 'Sabah koşusu'], kind: 'run', startTime: '07:00', durationMin: 45, weekdayOffsets: [0, 2, 4], projectId: PROJECT_ID },
  { id: 'morning-office', titles: ['Büro', 'Office', 'Ofis'], kind: 'work', startTime: '09:00', durationMin: 180, weekdayOffsets: [0, 1, 2, 3, 4] },
  { id: 'office', titles: ['Büro', 'Office', 'Ofis'], kind: 'work', startTime: '13:00', durationMin: 240, weekdayOffsets: [0, 1, 2, 3, 4] },
  { id: 'gym', titles: ['Push-Tag', 'Push day', 'İtiş günü'], kind: 'gym', startTime: '18:00', durationMin: 75, weekdayOffsets: [0, 3], templateId: 'demo-template' },
  { id: 'read', titles: ['Lesen', 'Read', 'Kitap'], kind: 'reading', startTime: '21:00', durationMin: 60, weekdayOffsets: [0, 1, 3, 5, 6] },
  { id: 'ride', titles: ['Radtour', 'Long ride', 'Bisiklet turu'], kind: 'cycle', startTime: '10:00', durationMin: 90, weekdayOffsets: [5] },
  { id: 'report', titles: ['Bericht', 'Report', 'Rapor'], kind: 'focus', startTime: '14:00', durationMin: 75, weekdayOffsets: [0] },
  { id: 'call', titles: ['Teamrunde', 'Team call', 'Ekip toplantısı'], startTime: '10:30', durationMin: 45, notes: 'Roadmap, budget' },
  { id: 'dentist', titles: ['Zahnarzt', 'Dentist', 'Dişçi'], startTime: '17:15', durationMin: 45, dayOffset: 2 },
  { id: 'dinner', titles: ['Abendessen mit Freunden', 'Dinner with friends', 'Arkadaşlarla yemek'], startTime: '19:30', durationMin: null, dayOffset: 4 },
  { id: 'milk', titles: ['Hafermilch kaufen', 'Buy oat milk', 'Yulaf sütü al'], type: 'todo', dayOffset: -1 },
  { id: 'invoice', titles: ['Rechnung senden', 'Send the invoice', 'Faturayı gönder'], type: 'todo' },
  { id: 'tickets', titles: ['Zugtickets buchen', 'Book train tickets', 'Tren bileti al'], type: 'todo' },
];

/** Three finished weeks and the week ahead. Whatever is under way at `nowMs` is running. Ids start with `demo-`. */
export function buildDemoPlan({ nowMs, language }: DemoContext): RecordChange[] {
  const today = getLocalDate(nowMs);
  const firstDate = addDays(today, -PAST_DAY_COUNT);
  const translate = (titles: DemoItem['titles']) => titles[LANGUAGES.indexOf(language)] ?? '';
  const getRandom = createRandom(7);
  const projectName = translate(['Halbmarathon-Plan', 'Half marathon plan', 'Yarı maraton planı']);
  const changes: RecordChange[] = [
    {
      collection: 'project',
      id: PROJECT_ID,
      data: { name: projectName, startDate: firstDate, endDate: addDays(today, 76), targetCount: 40 },
    },
  ];
  let runningCount = 0;

  for (const { id, titles, dayOffset = 0, weekdayOffsets, ...fields } of DEMO_ITEMS) {
    const itemId = `demo-${id}`;
    const weekdays = weekdayOffsets?.map((offset) => getWeekday(addDays(today, offset)));
    const schedule = weekdays
      ? { repeat: 'weekly' as const, weekdays, startDate: firstDate }
      : { startDate: addDays(today, dayOffset) };
    const item = createItem({
      title: translate(titles),
      startTime: null,
      reminderMin: 10,
      ...schedule,
      ...fields,
    });
    changes.push(putItem(itemId, item));

    for (const occurrenceDate of weekdays ? expandSeries(item, listCalendarDays(firstDate, today)) : [null]) {
      const span = getPlannedSpan({ ...item, startDate: occurrenceDate ?? item.startDate });
      if (!span || span.startMs > nowMs) continue;
      const endMs = span.endMs + Math.round(getRandom() * 16 - 10) * MINUTE_MS;
      if (endMs <= nowMs) {
        changes.push(...buildDoneChanges({ itemId, occurrenceDate }, [{ startMs: span.startMs, endMs }]));
      } else if (runningCount++ < MAX_ACTIVE_TIMER_COUNT) {
        changes.push(
          ...buildRunningChanges({ itemId, occurrenceDate }, [{ startMs: span.startMs, endMs: null }]),
        );
      }
    }
  }
  return changes;
}
