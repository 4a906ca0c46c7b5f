export type Calendars = object;

export function createDeviceCalendars(): Calendars {
  return {};
}
