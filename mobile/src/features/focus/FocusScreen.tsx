import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useRecords } from '@/hooks/useStore';

import { getFocusRun } from './focusSchedule';
import { FocusSummaryScreen } from './FocusSummaryScreen';
import { LiveFocusScreen } from './LiveFocusScreen';

export function FocusScreen({ occurrence }: OccurrenceScreenProps) {
  const run = getFocusRun(useRecords(), occurrence);
  const StatusScreen = occurrence.status === 'done' ? FocusSummaryScreen : LiveFocusScreen;
  return <StatusScreen occurrence={occurrence} run={run} />;
}
