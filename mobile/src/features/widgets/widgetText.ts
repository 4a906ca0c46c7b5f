import type { Occurrence } from '@/features/items/occurrence';
import { i18n } from '@/lib/i18n/i18n';

/** Bounds the payloads: a Live Activity holds 4 kB and a watch message 100 kB. */
const MAX_TITLE_LENGTH = 40;

export const TODAY_URL = 'kadran:///';
export const NEW_ITEM_URL = 'kadran:///item/new';

export function getOccurrenceUrl({ key, status }: Occurrence): string {
  return `kadran:///${status === 'running' ? 'session' : 'item'}/${encodeURIComponent(key)}`;
}

/** Counts code points, so that it never splits a surrogate pair. */
export function truncateTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

export function getWidgetLabels() {
  return {
    channelName: i18n.t('widgets.channelName'),
    ended: i18n.t('widgets.ended'),
    next: i18n.t('wheel.next'),
    watch: {
      done: i18n.t('common.done'),
      close: i18n.t('common.close'),
      timers: i18n.t('widgets.watch.timers'),
      upcoming: i18n.t('widgets.watch.upcoming'),
      todos: i18n.t('widgets.watch.todos'),
      stopwatch: i18n.t('timers.stopwatch'),
      newStopwatch: i18n.t('widgets.watch.newStopwatch'),
      limitReached: i18n.t('timers.limitReached'),
      waiting: i18n.t('widgets.watch.waiting'),
    },
  };
}

export type WidgetLabels = ReturnType<typeof getWidgetLabels>;
