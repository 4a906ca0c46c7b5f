// The messages between phone and watch. protocolFixture.json holds an example of each; `npm run check:native`
// compares the Swift and Kotlin declarations with it.
import { z } from 'zod';

import { MAX_ACTIVE_TIMER_COUNT } from '@/features/timers/timerState';
import type { WidgetSnapshot } from '@/features/widgets/types';
import { i18n } from '@/lib/i18n/i18n';

/** A message carries the watch's oldest unacknowledged commands, up to this many. */
const MAX_BATCH_SIZE = 50;

const commandSchema = z.object({
  id: z.string().min(1).max(64),
  /** `create` starts a new stopwatch, with `key` as its item id. `finish` also checks off a to-do. */
  type: z.enum(['create', 'start', 'finish']),
  key: z.string().min(1).max(200),
  /** The time of the tap. */
  atMs: z.int().positive(),
});

const batchSchema = z.object({ commands: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

export const receiptSchema = commandSchema.extend({
  result: z.enum(['applied', 'ignored', 'limitReached', 'missing']),
});

export type WatchCommand = z.infer<typeof commandSchema>;
/** A command that the phone has processed. */
export type Receipt = z.infer<typeof receiptSchema>;

/** Drops each command that is invalid, and all of them if `json` is not a batch. */
export function parseCommands(json: string): WatchCommand[] {
  try {
    const { commands } = batchSchema.parse(JSON.parse(json));
    return commands.flatMap((command) => commandSchema.safeParse(command).data ?? []);
  } catch {
    return [];
  }
}

function describeResult(result: Receipt['result']): string {
  if (result === 'limitReached') return i18n.t('timers.limitReached');
  return result === 'missing' ? i18n.t('widgets.watch.missing') : '';
}

/** Acknowledgements travel with the state that reflects them, so the watch never shows one without the other. */
export function buildWatchState(snapshot: WidgetSnapshot, receipts: Receipt[]) {
  const { days, frames, timers, events, todos, labels } = snapshot;
  return {
    days: days.map((day) => ({
      ...day,
      arcs: day.arcs.flatMap(({ isPhoneOnly, ...arc }) => (isPhoneOnly ? [] : arc)),
    })),
    frames: frames.map(({ url, upcoming, ...frame }) => frame),
    timers,
    events,
    todos,
    maxTimerCount: MAX_ACTIVE_TIMER_COUNT,
    labels: labels.watch,
    acknowledgements: receipts
      .slice(-MAX_BATCH_SIZE)
      .map(({ id, result }) => ({ id, message: describeResult(result) })),
  };
}

export type WatchState = ReturnType<typeof buildWatchState>;
