import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/feedback/toast';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Occurrence } from '@/features/items/occurrence';
import { getTrackedIntervals, type Interval } from '@/features/timers/timerState';
import { useAppSelector } from '@/hooks/useStore';

import { thinRoute } from './routeGeometry';
import { summarizeTrack } from './summarizeTrack';
import { groupIntoSegments, listTrackChunks, readTrackChunks, type TrackChunk } from './trackRecords';

function areIntervalsEqual(first: Interval[], second: Interval[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Reads an occurrence's saved route. `route` is thinned for drawing and empty until the read ends. */
export function useStoredTrack(occurrence: Occurrence) {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const chunks = useAppSelector(({ records }) => listTrackChunks(records, occurrence.key));
  const intervals = useAppSelector(
    ({ records }) => getTrackedIntervals(records, occurrence),
    areIntervalsEqual,
  );
  const [loadedChunks, setLoadedChunks] = useState<TrackChunk[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void readTrackChunks(database, chunks)
      .catch(() => {
        showToast(t('tracking.readFailed'));
        return [];
      })
      .then((result) => isCurrent && setLoadedChunks(result));
    return () => {
      isCurrent = false;
    };
  }, [database, chunks, t]);

  const track = useMemo(() => {
    const segments = groupIntoSegments(loadedChunks ?? [], intervals);
    const summary = summarizeTrack(segments);
    return { ...summary, segments, route: thinRoute(summary.route) };
  }, [loadedChunks, intervals]);
  return { ...track, isLoading: chunks.length > 0 && loadedChunks === null };
}
