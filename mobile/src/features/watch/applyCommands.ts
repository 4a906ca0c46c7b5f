import { createItem } from '@/features/items/createItem';
import { putItem } from '@/features/items/editChanges';
import { getOccurrence, isUnfinished, type Occurrence } from '@/features/items/occurrence';
import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { buildDoneChanges } from '@/features/timers/timerChanges';
import { getStoredIntervals, hasFreeTimerSlot } from '@/features/timers/timerState';
import { i18n } from '@/lib/i18n/i18n';
import { commitChanges } from '@/lib/records/commitChanges';
import type { Records } from '@/lib/records/types';
import { getLocalDate, getLocalTime } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import type { Receipt, WatchCommand } from './watchProtocol';

const MAX_RECEIPT_COUNT = 200;

type Result = Receipt['result'];

/** The time of the timer's last start, pause or finish; 0 if it has none. */
function getLastTimerChangeMs(records: Records, { key }: Occurrence): number {
  const interval = getStoredIntervals(records, key).at(-1);
  return interval?.endMs ?? interval?.startMs ?? 0;
}

function applyFinish({ key, atMs }: WatchCommand): AppThunk<Result> {
  return (dispatch, getState) => {
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    if (!occurrence) return 'missing';
    const lastStartMs = getStoredIntervals(records, key).at(-1)?.startMs ?? 0;
    if (!isUnfinished(occurrence) || atMs < lastStartMs) return 'ignored';
    dispatch(finishOccurrence(key, atMs));
    return 'applied';
  };
}

/** `finishMs` is the time of a later finish command for the same key. With one, the timer needs no slot. */
function applyStart({ type, key, atMs }: WatchCommand, finishMs: number | undefined): AppThunk<Result> {
  return (dispatch, getState) => {
    if (type === 'create' && !getOccurrence(getState().records, key)) {
      if (finishMs === undefined && !hasFreeTimerSlot(getState().records)) return 'limitReached';
      const plan = { startDate: getLocalDate(atMs), startTime: getLocalTime(atMs), durationMin: null };
      dispatch(commitChanges([putItem(key, createItem({ title: i18n.t('timers.stopwatch'), ...plan }))]));
    }
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    if (!occurrence) return 'missing';
    if (atMs < getLastTimerChangeMs(records, occurrence)) return 'ignored';
    if (finishMs !== undefined && (occurrence.status === 'planned' || occurrence.isEstimated)) {
      const earlierIntervals = getStoredIntervals(records, key).filter(({ endMs }) => endMs !== null);
      const intervals = [...earlierIntervals, { startMs: atMs, endMs: finishMs }];
      dispatch(commitChanges(buildDoneChanges(occurrence, intervals)));
      return 'applied';
    }
    if (!isUnfinished(occurrence)) return 'ignored';
    const result = dispatch(startTimer(key, atMs));
    return result === 'started' ? 'applied' : result;
  };
}

function findFinishMs(start: WatchCommand, commands: WatchCommand[]): number | undefined {
  return commands.find(({ type, key, atMs }) => type === 'finish' && key === start.key && atMs >= start.atMs)
    ?.atMs;
}

/**
 * Applies, in the order of the taps, the `commands` that have no receipt yet. What the user did on the phone
 * after a tap takes precedence. Returns the new receipt list, which ends with the receipts for `commands`.
 */
export function applyCommands(commands: WatchCommand[], receipts: Receipt[]): AppThunk<Receipt[]> {
  return (dispatch, _getState, { services }) => {
    const nowMs = services.clock.getNow();
    const batch = [...commands]
      .sort((first, second) => first.atMs - second.atMs)
      // The watch's clock can be ahead of the phone's.
      .map((command) => ({ ...command, atMs: Math.min(command.atMs, nowMs) }));
    const receiptsById = new Map(receipts.map((receipt) => [receipt.id, receipt]));

    function applyCommand(command: WatchCommand): Result {
      if (command.type === 'finish') return dispatch(applyFinish(command));
      return dispatch(applyStart(command, findFinishMs(command, [...receipts, ...batch])));
    }

    for (const command of batch) {
      const receipt = receiptsById.get(command.id) ?? { ...command, result: applyCommand(command) };
      receiptsById.delete(command.id);
      receiptsById.set(command.id, receipt);
    }
    return [...receiptsById.values()].slice(-MAX_RECEIPT_COUNT);
  };
}
