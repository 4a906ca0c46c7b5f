import type { ComponentType } from 'react';

import { FocusScreen } from '@/features/focus/FocusScreen';
import { GymScreen } from '@/features/gym/GymScreen';
import { OccurrenceRoute, type OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { ReadingScreen } from '@/features/reading/ReadingScreen';
import { TrackScreen } from '@/features/tracking/TrackScreen';
import { WorkScreen } from '@/features/work/WorkScreen';
import type { ActivityKind } from '@/lib/records/types';

import { StopwatchScreen } from './StopwatchScreen';

/** Each screen shows the live session while the occurrence is running, and its summary once it is done. */
const SCREEN_BY_KIND: Record<ActivityKind, ComponentType<OccurrenceScreenProps>> = {
  general: StopwatchScreen,
  work: WorkScreen,
  run: TrackScreen,
  cycle: TrackScreen,
  gym: GymScreen,
  reading: ReadingScreen,
  focus: FocusScreen,
};

export function SessionScreen() {
  return (
    <OccurrenceRoute>
      {(occurrence) => {
        const KindScreen = SCREEN_BY_KIND[occurrence.kind];
        return <KindScreen key={occurrence.key} occurrence={occurrence} />;
      }}
    </OccurrenceRoute>
  );
}
