import { z } from 'zod';

import type { RecordData } from '@/lib/records/types';

/** A subscription record with its id, or a phone calendar (`device`), which is not a record. */
export interface Source extends Omit<RecordData<'source'>, 'type'> {
  id: string;
  type: RecordData<'source'>['type'] | 'device';
}

export const sourceEventSchema = z.object({
  id: z.string(),
  /** May be empty. */
  title: z.string(),
  /** ISO instant, or YYYY-MM-DD if `allDay`. */
  start: z.string(),
  /** Exclusive, in the format of `start`. */
  end: z.string(),
  allDay: z.boolean(),
  location: z.string().nullish(),
  description: z.string().nullish(),
  holiday: z.object({ category: z.enum(['public', 'school']), isHalfDay: z.boolean() }).optional(),
  match: z
    .object({
      state: z.enum(['scheduled', 'live', 'final', 'postponed']),
      score: z.tuple([z.number(), z.number()]).nullable(),
      homeName: z.string(),
      awayName: z.string(),
      leagueName: z.string(),
    })
    .optional(),
});

export type SourceEvent = z.infer<typeof sourceEventSchema>;
export type Match = NonNullable<SourceEvent['match']>;
export type HolidayCategory = NonNullable<SourceEvent['holiday']>['category'];

const sourceErrorCodeSchema = z.enum([
  'unreachable',
  'timeout',
  'access_denied',
  'not_found',
  'server_error',
  'too_large',
  'empty_feed',
  'html_page',
  'not_calendar',
  'unknown_source',
  'matches_unavailable',
  'upstream_stale',
  'calendar_unreadable',
]);

export type SourceErrorCode = z.infer<typeof sourceErrorCodeSchema>;

const validatorsSchema = z.object({
  /** The validators apply only to a request with the same key; see `getRequestKey`. */
  requestKey: z.string(),
  etag: z.string().nullable(),
  lastModified: z.string().nullable(),
});

export type Validators = z.infer<typeof validatorsSchema>;

/** The outcome of a source's refreshes on this phone. */
export const sourceStatusSchema = z.object({
  attemptedAtMs: z.number(),
  /** The request key of the last attempt. */
  requestKey: z.string(),
  nextRefreshMs: z.number(),
  /** Null until a refresh succeeds. */
  fetchedAtMs: z.number().nullable(),
  errorCode: sourceErrorCodeSchema.nullable(),
  validators: validatorsSchema.optional(),
  skippedTitles: z.array(z.string()).optional(),
});

export type SourceStatus = z.infer<typeof sourceStatusSchema>;

export interface FetchResult {
  /** Absent if the cached events remain valid. */
  events?: SourceEvent[];
  /** The events are usable, but out of date. */
  errorCode?: SourceErrorCode;
  validators?: Validators;
  skippedTitles?: string[];
}

export const phoneCalendarsSchema = z.object({
  /** `denied` means switched on without the permission. */
  access: z.enum(['off', 'granted', 'denied']),
  sources: z.array(
    z.object({
      id: z.string(),
      type: z.literal('device'),
      ref: z.string(),
      name: z.string(),
      color: z.string(),
      isVisible: z.boolean(),
    }),
  ),
});

export type PhoneCalendars = z.infer<typeof phoneCalendarsSchema>;

const areaSchema = z.object({ code: z.string(), name: z.string(), hasSchoolHolidays: z.boolean() });

/** The server's leagues and holiday countries, in the language of the last request. */
export const catalogSchema = z.object({
  language: z.string(),
  fetchedAtMs: z.number(),
  countries: z.array(areaSchema.extend({ regions: z.array(areaSchema) })),
  leagues: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      countryName: z.string(),
      hasFeed: z.boolean(),
      hasLiveFeed: z.boolean(),
      attribution: z.string().nullable(),
      clubs: z.array(
        z.object({ id: z.string(), name: z.string(), shortName: z.string(), aliases: z.array(z.string()) }),
      ),
    }),
  ),
});

export type Catalog = z.infer<typeof catalogSchema>;
export type League = Catalog['leagues'][number];
export type Club = League['clubs'][number];
