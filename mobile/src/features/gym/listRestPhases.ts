import type { TimerPhase } from '@/features/timers/timerPhases';
import type { ActiveTimer } from '@/features/timers/timerState';
import type { Records } from '@/lib/records/types';

export function listRestPhases(_records: Records, _timer: ActiveTimer): TimerPhase[] {
  return [];
}
