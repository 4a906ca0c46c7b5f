// Timer commands for screens: they add navigation, toasts and Undo.
import { router } from 'expo-router';

import { commitWithUndo, showToast } from '@/components/feedback/toast';
import { getOccurrence } from '@/features/items/occurrence';
import { i18n } from '@/lib/i18n/i18n';
import type { ActivityKind, Item } from '@/lib/records/types';
import type { AppThunk } from '@/shell/store';

import { startTimer, startUnplanned, type ChangeBuilder } from './timerActions';
import { buildFinishChanges, buildReopenChanges, buildSkipChanges } from './timerChanges';

type NavigationMethod = 'push' | 'replace';

export function openSession(key: string, method: NavigationMethod = 'push'): void {
  router[method](`/session/${key}`);
}

/** Returns whether the timer is running. */
export function startOrExplain(key: string): AppThunk<boolean> {
  return (dispatch) => {
    const result = dispatch(startTimer(key));
    if (result === 'limitReached') showToast(i18n.t('timers.limitReached'));
    return result === 'started';
  };
}

export function startAndOpenSession(key: string, method?: NavigationMethod): AppThunk {
  return (dispatch) => {
    if (dispatch(startOrExplain(key))) openSession(key, method);
  };
}

export function startUnplannedSession(
  kind: ActivityKind,
  method?: NavigationMethod,
  fields?: Partial<Item>,
): AppThunk {
  return (dispatch) => {
    const key = dispatch(startUnplanned(kind, fields));
    if (key) openSession(key, method);
    else showToast(i18n.t('timers.limitReached'));
  };
}

function changeStatusWithUndo(
  key: string,
  buildChanges: ChangeBuilder,
  messageKey: 'finished' | 'skipped' | 'reopened',
): AppThunk {
  return (dispatch, getState, { services }) => {
    const { records } = getState();
    const occurrence = getOccurrence(records, key);
    const changes = occurrence ? buildChanges(records, occurrence, services.clock.getNow()) : [];
    if (!occurrence || changes.length === 0) return;
    dispatch(commitWithUndo(changes, i18n.t(`timers.${messageKey}`, { title: occurrence.title })));
    if (messageKey === 'finished') services.haptics.playSuccess();
  };
}

export const finishWithUndo = (key: string) => changeStatusWithUndo(key, buildFinishChanges, 'finished');
export const skipWithUndo = (key: string) => changeStatusWithUndo(key, buildSkipChanges, 'skipped');
export const reopenWithUndo = (key: string) => changeStatusWithUndo(key, buildReopenChanges, 'reopened');
