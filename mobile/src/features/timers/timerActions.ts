// Timer commands without any user interface, for screens, notifications and the watch alike.
// `atMs` is the time of the tap, for a command that arrives late.
import { createItem } from '@/features/items/createItem';
import { putItem } from '@/features/items/editChanges';
import { getOccurrence, type Occurrence } from '@/features/items/occurrence';
import { i18n } from '@/lib/i18n/i18n';
import { commitChanges } from '@/lib/records/commitChanges';
import type { ActivityKind, Item, RecordChange, Records } from '@/lib/records/types';
import { getLocalDate, getLocalTime } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import {
  buildFinishChanges,
  buildPauseChanges,
  buildRunningChanges,
  buildStartChanges,
} from './timerChanges';
import { hasFreeTimerSlot } from './timerState';

export type ChangeBuilder = (records: Records, occurrence: Occurrence, nowMs: number) => RecordChange[];
export type StartResult = 'started' | 'limitReached' | 'missing';

function commitBuiltChanges(buildChanges: ChangeBuilder, key: string, atMs?: number): AppThunk {
  return (dispatch, getState, { services }) => {
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    if (occurrence)
      dispatch(commitChanges(buildChanges(records, occurrence, atMs ?? services.clock.getNow())));
  };
}

/** Starts a timer, or resumes a paused one. */
export function startTimer(key: string, atMs?: number): AppThunk<StartResult> {
  return (dispatch, getState) => {
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    if (!occurrence) return 'missing';
    if (occurrence.status !== 'running' && !hasFreeTimerSlot(records)) return 'limitReached';
    dispatch(commitBuiltChanges(buildStartChanges, key, atMs));
    return 'started';
  };
}

export function pauseTimer(key: string, atMs?: number): AppThunk {
  return commitBuiltChanges(buildPauseChanges, key, atMs);
}

export function finishOccurrence(key: string, atMs?: number): AppThunk {
  return commitBuiltChanges(buildFinishChanges, key, atMs);
}

/** Creates an Open event that starts now and runs its timer. Returns its key, or null at the timer limit. */
export function startUnplanned(kind: ActivityKind, fields: Partial<Item> = {}): AppThunk<string | null> {
  return (dispatch, getState, { services }) => {
    if (!hasFreeTimerSlot(getState().records)) return null;
    const nowMs = services.clock.getNow();
    const itemId = services.system.createId();
    const title = kind === 'general' ? i18n.t('timers.stopwatch') : i18n.t(`common.kinds.${kind}`);
    const item = createItem({
      title,
      kind,
      startDate: getLocalDate(nowMs),
      startTime: getLocalTime(nowMs),
      durationMin: null,
      ...fields,
    });
    const timerChanges = buildRunningChanges({ itemId, occurrenceDate: null }, [
      { startMs: nowMs, endMs: null },
    ]);
    dispatch(commitChanges([putItem(itemId, item), ...timerChanges]));
    return itemId;
  };
}
