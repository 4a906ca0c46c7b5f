import type { TimerPhase } from '@/features/timers/timerPhases';
import type { ActiveTimer } from '@/features/timers/timerState';
import type { Records } from '@/lib/records/types';

export function listFocusPhases(_records: Records, _timer: ActiveTimer, _nowMs: number): TimerPhase[] {
  return [];
}
