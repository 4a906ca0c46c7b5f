import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { StopwatchScreen } from '@/features/timers/StopwatchScreen';

import { LiveTrackScreen } from './LiveTrackScreen';
import { TrackSummaryScreen } from './TrackSummaryScreen';

export function TrackScreen({ occurrence }: OccurrenceScreenProps) {
  if (occurrence.status === 'running') return <LiveTrackScreen occurrence={occurrence} />;
  if (occurrence.status === 'done') return <TrackSummaryScreen occurrence={occurrence} />;
  return <StopwatchScreen occurrence={occurrence} />;
}
