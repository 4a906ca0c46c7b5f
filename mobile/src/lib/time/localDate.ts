import dayjs from 'dayjs';

/** A calendar date without a zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;
/** A wall-clock time without a zone, as `HH:mm`. */
export type LocalTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

/** Days since 1970-01-01. Date arithmetic uses this count, so daylight saving cannot affect it. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function getDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** Every date from `fromDate` to `toDate`, both inclusive. */
export function listDates(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  const firstDay = toEpochDay(fromDate);
  const dayCount = toEpochDay(toDate) - firstDay + 1;
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(firstDay + index));
}

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date: LocalDate, firstWeekday = 1): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(addMonths(getMonthStart(date), 1), -1);
}

/** The date of an instant in the phone's zone. */
export function getLocalDate(instantMs: number): LocalDate {
  const date = new Date(instantMs);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Wall-clock minutes since midnight in the phone's zone, with seconds as the fraction. */
export function getMinuteOfDay(instantMs: number): number {
  const date = new Date(instantMs);
  return date.getHours() * 60 + date.getMinutes() + date.getSeconds() / 60;
}

export function getLocalTime(instantMs: number): LocalTime {
  return toLocalTime(getMinuteOfDay(instantMs));
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minute 1440 wraps to `00:00`. */
export function toLocalTime(minuteOfDay: number): LocalTime {
  const wholeMinute = Math.floor(minuteOfDay) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(wholeMinute / 60))}:${padTwoDigits(wholeMinute % 60)}`;
}

/** A time that daylight saving skips moves forward; a time that it repeats takes the first instant. */
export function toInstantMs(date: LocalDate, time: LocalTime = '00:00'): number {
  const [year, month, day] = [Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8))];
  return new Date(year, month - 1, day, 0, toMinuteOfDay(time)).getTime();
}

export function toIsoInstant(instantMs: number): string {
  return new Date(instantMs).toISOString();
}
