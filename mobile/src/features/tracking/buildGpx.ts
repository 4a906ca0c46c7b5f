import type { Occurrence } from '@/features/items/occurrence';
import type { TrackPoint } from '@/lib/records/types';
import { getLocalDate, getLocalTime, toIsoInstant } from '@/lib/time/localDate';
import type { SharedFile } from '@/services/files';

import { getTrackKind, type TrackSession } from './trackRecords';

const GPX_TYPE_BY_KIND = { run: 'running', cycle: 'cycling' } as const;
const CHARACTERS_ILLEGAL_IN_XML = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function escapeXmlText(text: string): string {
  return text
    .replace(CHARACTERS_ILLEGAL_IN_XML, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatPoint({ lat, lon, alt, t }: TrackPoint): string {
  const elevation = alt === null ? '' : `<ele>${alt.toFixed(1)}</ele>`;
  return `      <trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${elevation}<time>${toIsoInstant(t)}</time></trkpt>`;
}

/** A GPX 1.1 document with the recorded points. Each pause starts a new track segment. */
export function buildGpx(title: string, kind: TrackSession['kind'], segments: TrackPoint[][]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Kadran" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${escapeXmlText(title)}</name>`,
    `    <type>${GPX_TYPE_BY_KIND[kind]}</type>`,
    ...segments.flatMap((points) => ['    <trkseg>', ...points.map(formatPoint), '    </trkseg>']),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}

/** The name holds the kind and the start, and no text of the user's. */
export function buildGpxFile(occurrence: Occurrence, segments: TrackPoint[][]): SharedFile {
  const kind = getTrackKind(occurrence);
  const startMs = segments[0]?.[0]?.t ?? 0;
  return {
    fileName: `kadran-${kind}-${getLocalDate(startMs)}-${getLocalTime(startMs).replace(':', '')}.gpx`,
    mimeType: 'application/gpx+xml',
    content: buildGpx(occurrence.title, kind, segments),
  };
}
