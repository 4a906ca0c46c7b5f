import { readText, type Component } from './components';
import { UTC_ZONE_ID } from './dateValues';
import { createFeedZone } from './feedZone';
import { memoizeFunction } from './memoizeFunction';
import { createNamedZone } from './namedZone';
import type { Zone, ZoneResolver } from './types';

export const convertUtcTime: Zone = (wallMs) => wallMs;

export const convertDeviceTime: Zone = (wallMs) =>
  // An ISO date-time without the Z suffix is parsed as local time.
  Date.parse(new Date(wallMs).toISOString().slice(0, -1));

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
    return (component && createFeedZone(component, rangeEndMs)) ?? createNamedZone(zoneId);
  }

  const defaultZone = (defaultZoneId ? createZone(defaultZoneId) : null) ?? convertDeviceTime;
  return { defaultZone, resolveZone: memoizeFunction((zoneId: string) => createZone(zoneId) ?? defaultZone) };
}
