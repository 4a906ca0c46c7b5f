export type CalendarFeedErrorCode = 'empty_feed' | 'html_page' | 'not_calendar';

export class CalendarFeedError extends Error {
  constructor(
    readonly code: CalendarFeedErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'CalendarFeedError';
  }
}

/** Accepts a preamble before BEGIN:VCALENDAR, such as a warning that a server script printed. */
export function assertCalendarText(text: string): void {
  if (!/\S/.test(text)) throw new CalendarFeedError('empty_feed', 'text is empty');
  const calendarIndex = text.search(/^[\uFEFF \t]{0,80}BEGIN:VCALENDAR/im);
  const preamble = calendarIndex < 0 ? text : text.slice(0, calendarIndex);
  if (/<(!doctype html|html|head|body)\b/i.test(preamble)) {
    throw new CalendarFeedError('html_page', 'text is an HTML document, expected iCalendar data');
  }
  if (calendarIndex < 0) throw new CalendarFeedError('not_calendar', 'text has no BEGIN:VCALENDAR line');
}
