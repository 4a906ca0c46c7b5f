// Builds the plan as jCal (RFC 7265). Times are floating, like the plan's: 07:00 stays 07:00 in every zone.
import ICAL from 'ical.js';

import { getOccurrence, OPEN_PLACEHOLDER_MIN, type Occurrence } from '@/features/items/occurrence';
import { expandSeries, getRepeatWeekdays, isSeriesDate, listCalendarDays } from '@/features/items/recurrence';
import { getData, listRecords } from '@/lib/records/queries';
import type { Item, PlanFields, Records } from '@/lib/records/types';
import { cleanText } from '@/lib/text/cleanText';
import { addDays, toIsoInstant, type LocalDate, type LocalTime } from '@/lib/time/localDate';

type Property = [name: string, parameters: object, type: string, value: unknown];
type Component = [name: string, properties: Property[], children: Component[]];
type Plan = PlanFields & Pick<Item, 'type'> & Partial<Pick<Occurrence, 'status' | 'occurrenceDate'>>;

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

function buildText(name: string, text: string): Property {
  return [name, {}, 'text', cleanText(text)];
}

function buildDate(name: string, date: LocalDate, time: LocalTime | null): Property {
  return time === null ? [name, {}, 'date', date] : [name, {}, 'date-time', `${date}T${time}:00`];
}

function buildDuration(name: string, durationMin: number): Property {
  return [name, {}, 'duration', ICAL.Duration.fromSeconds(durationMin * 60).toString()];
}

function listTimeProperties({ type, startDate, startTime, durationMin, occurrenceDate }: Plan): Property[] {
  const start = buildDate('dtstart', startDate, startTime);
  if (startTime !== null) return [start, buildDuration('duration', durationMin ?? OPEN_PLACEHOLDER_MIN)];
  // A series needs DTSTART, and DUE must not equal it, so only a one-off to-do gets a due date.
  return type === 'todo' && occurrenceDate === null ? [buildDate('due', startDate, null)] : [start];
}

/** iCalendar has no done status for an event. */
function getStatusValue({ type, status }: Plan): string | null {
  if (status === 'skipped') return 'CANCELLED';
  return type === 'todo' && status === 'done' ? 'COMPLETED' : null;
}

function listAlarms({ title, startTime, reminderMin }: Plan): Component[] {
  if (startTime === null || reminderMin === null) return [];
  const trigger = buildDuration('trigger', -reminderMin);
  return [['valarm', [buildText('action', 'DISPLAY'), buildText('description', title), trigger], []]];
}

function buildComponent(id: string, plan: Plan, extraProperties: Property[] = []): Component {
  const status = getStatusValue(plan);
  const properties = [
    buildText('uid', `${id}@kadran`),
    buildText('summary', plan.title),
    ...listTimeProperties(plan),
    ...(plan.notes ? [buildText('description', plan.notes)] : []),
    ...(status ? [buildText('status', status)] : []),
    ...extraProperties,
  ];
  return [plan.type === 'todo' ? 'vtodo' : 'vevent', properties, listAlarms(plan)];
}

function buildRepeatRule(item: Item): Property {
  const byday = getRepeatWeekdays(item).map((weekday) => WEEKDAY_CODES[weekday - 1]);
  const frequency = item.repeat === 'daily' ? { freq: 'DAILY' } : { freq: 'WEEKLY', byday };
  const until = item.startTime === null ? item.repeatUntil : `${item.repeatUntil}T23:59:59`;
  return ['rrule', {}, 'recur', item.repeatUntil ? { ...frequency, until } : frequency];
}

/** `keys` names the occurrences that have an override or a status. */
function listItemComponents(records: Records, id: string, item: Item, keys: Iterable<string>): Component[] {
  const exclusions: Property[] = [];
  const components: Component[] = [];
  for (const key of new Set([id, ...keys])) {
    const occurrence = getOccurrence(records, key);
    const override = getData(records, 'occurrenceOverride', key);
    const date = occurrence?.occurrenceDate ?? override?.occurrenceDate;
    if (!date || !isSeriesDate(item, date)) {
      // A one-off item, or a finished occurrence that the repeat rule no longer covers.
      if (occurrence) components.push(buildComponent(key, occurrence));
    } else if (!occurrence) {
      exclusions.push(buildDate('exdate', date, item.startTime));
    } else if (override?.plan || getStatusValue(occurrence)) {
      components.push(buildComponent(id, occurrence, [buildDate('recurrence-id', date, item.startTime)]));
    }
  }
  // DTSTART always counts as an occurrence, so it must be a date that the rule produces.
  const [startDate] = expandSeries(item, listCalendarDays(item.startDate, addDays(item.startDate, 6)));
  if (!startDate) return components;
  return [buildComponent(id, { ...item, startDate }, [buildRepeatRule(item), ...exclusions]), ...components];
}

/** Needs the loaded history. */
export function listCalendarComponents(records: Records, nowMs: number): Component[] {
  const keysByItemId = new Map<string, Set<string>>();
  for (const collection of ['occurrenceOverride', 'occurrenceStatus'] as const) {
    for (const { id, data } of listRecords(records, collection)) {
      keysByItemId.set(data.itemId, (keysByItemId.get(data.itemId) ?? new Set<string>()).add(id));
    }
  }
  const stamp: Property = ['dtstamp', {}, 'date-time', `${toIsoInstant(nowMs).slice(0, 19)}Z`];
  return listRecords(records, 'item')
    .flatMap(({ id, data }) => listItemComponents(records, id, data, keysByItemId.get(id) ?? []))
    .map(([name, properties, children]) => [name, [stamp, ...properties], children]);
}

export function formatCalendar(components: Component[]): string {
  const properties = [buildText('version', '2.0'), buildText('prodid', '-//Kadran//Plan//EN')];
  return ICAL.stringify(['vcalendar', properties, components]);
}
