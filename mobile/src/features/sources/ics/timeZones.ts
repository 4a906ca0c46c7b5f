import { memoizeFunction } from '@/lib/memoizeFunction';

import { readText, type Component } from './components';
import { UTC_ZONE_ID } from './dateValues';
import { createFeedZone } from './feedZone';
import { createNamedZone } from './namedZone';
import type { Zone, ZoneResolver } from './types';

export const convertUtcTime: Zone = (wallMs) => wallMs;

export const convertDeviceTime: Zone = (wallMs) => {
  const wall = new Date(wallMs);
  return new Date(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    wall.getUTCSeconds(),
  ).getTime();
};

/** Resolves a TZID by the feed's VTIMEZONE, then by name. An unknown TZID is read as a floating time. */
export function createZoneResolver(
  zoneComponents: Component[],
  defaultZoneId: string | null,
  rangeEndMs: number,
): ZoneResolver {
  const componentsById = new Map(zoneComponents.map((component) => [readText(component, 'TZID'), component]));

  function createZone(zoneId: string): Zone | null {
    if (zoneId === UTC_ZONE_ID) return convertUtcTime;
    const component = componentsById.get(zoneId.replace(/\\/g, '').trim());
    const namedZone = createNamedZone(zoneId);
    // Only an IANA name supplements a VTIMEZONE: Outlook keeps a Windows name for a zone with DST disabled.
    const fallbackZone = /^[\w./-]+\/[\w-]+$/.test(zoneId) ? namedZone : null;
    return (component && createFeedZone(component, rangeEndMs, fallbackZone)) ?? namedZone;
  }

  const defaultZone = (defaultZoneId ? createZone(defaultZoneId) : null) ?? convertDeviceTime;
  return { defaultZone, resolveZone: memoizeFunction((zoneId: string) => createZone(zoneId) ?? defaultZone) };
}
