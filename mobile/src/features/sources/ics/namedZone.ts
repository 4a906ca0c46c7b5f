import { tzlib_get_offset, tzlib_get_timezones } from 'timezones-ical-library';

import { clampNumber } from '@/lib/clampNumber';
import { memoizeFunction } from '@/lib/memoizeFunction';
import { DAY_MS, HOUR_MS } from '@/lib/time/localDate';

import { findUtcOffset } from './dateValues';
import type { Zone } from './types';
import { WINDOWS_ZONES } from './windowsZones';

/** An interval with equal offsets at both ends has no transition, so two lookups serve all times in it. */
const CACHE_INTERVALS_MS = [21 * DAY_MS, 3 * DAY_MS, DAY_MS];
// Lookups are clamped, since feeds use placeholder years such as 0001 and 9999 that the library rejects.
const MIN_LOOKUP_MS = Date.UTC(1900, 0);
const MAX_LOOKUP_MS = Date.UTC(2100, 0);

let ianaNamesByAlias: Map<string, string> | undefined;

/** Maps lower-case IANA names, their cities and Windows zone IDs to IANA names. */
function createAliasIndex(): Map<string, string> {
  const ianaNames = [tzlib_get_timezones()].flat();
  const aliases = [
    ...ianaNames.map((name) => [name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' '), name] as const),
    ...ianaNames.map((name) => [name, name] as const),
    ...Object.entries(WINDOWS_ZONES),
  ];
  return new Map(aliases.map(([alias, name]) => [alias.toLowerCase(), name]));
}

function findIanaName(zoneId: string): string | undefined {
  const index = (ianaNamesByAlias ??= createAliasIndex());
  const id = zoneId.trim().toLowerCase();
  const displayName = id.replace(/^\((utc|gmt)[^)]*\) */, '');
  const aliases = [
    id,
    // A duplicated Windows zone: "W. Europe Standard Time 1".
    id.replace(/ \d+$/, ''),
    // A Windows display name: "(UTC-05:00) Eastern Time (US & Canada)".
    displayName.replace(/ (daylight )?time\b.*/, ' standard time'),
    // A city in a display name or path: "(UTC+01:00) Amsterdam, Berlin", "/mozilla.org/1/Europe/Berlin".
    ...displayName.replace(/_/g, ' ').split(/[,:/]/).reverse(),
  ];
  return aliases.map((alias) => index.get(alias.trim())).find((name) => name !== undefined);
}

function createIanaZone(ianaName: string): Zone {
  const getOffset = memoizeFunction((wallMs: number) => {
    const isoText = new Date(clampNumber(wallMs, MIN_LOOKUP_MS, MAX_LOOKUP_MS)).toISOString();
    return findUtcOffset(tzlib_get_offset(ianaName, isoText.slice(0, 10), isoText.slice(11, 16))) ?? 0;
  });
  return (wallMs) => {
    // The library gives a skipped time the offset after the transition; RFC 5545 3.3.5 requires the one
    // before. The offset of the previous hour therefore counts too.
    const previousHourMs = wallMs - HOUR_MS;
    for (const intervalMs of CACHE_INTERVALS_MS) {
      const offsetMs = getOffset(Math.floor(previousHourMs / intervalMs) * intervalMs);
      if (offsetMs === getOffset(Math.ceil(wallMs / intervalMs) * intervalMs)) return wallMs - offsetMs;
    }
    return wallMs - Math.min(getOffset(wallMs), getOffset(previousHourMs));
  };
}

/** Builds the zone for a TZID without a VTIMEZONE, or returns null if `zoneId` is unknown. */
export function createNamedZone(zoneId: string): Zone | null {
  // A bare offset is matched first, since the IANA name Etc/GMT+3 has the opposite sign of GMT+3.
  const ianaName = /^(UTC|GMT)?[+-][\d:]+$/i.test(zoneId) ? undefined : findIanaName(zoneId);
  if (ianaName) return createIanaZone(ianaName);
  const offsetMs = /^\(?(UTC|GMT)? ?[+-]\d/i.test(zoneId) ? findUtcOffset(zoneId) : null;
  return offsetMs === null ? null : (wallMs) => wallMs - offsetMs;
}
