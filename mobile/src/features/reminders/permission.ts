import type { AppThunk, RootState } from '@/shell/store';

import { remindersChanged, savedRemindersChanged } from './remindersSlice';

/** Android reports "denied" before the first prompt too, so the stored flag tells the two apart. */
export function selectIsPermissionDenied({ reminders: { permission, saved } }: RootState): boolean {
  return permission?.isGranted === false && (saved.hasRequestedPermission || !permission.canRequest);
}

export function requestPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.notifications.requestPermission();
    dispatch(savedRemindersChanged({ hasRequestedPermission: true }));
    dispatch(remindersChanged({ permission }));
    return permission.isGranted;
  };
}

/** Reads the permission. Prompts once, when it is first needed while the app is visible. */
export function refreshPermission(isNeeded: boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const permission = await services.notifications.getPermission();
    dispatch(remindersChanged({ permission }));
    if (permission.isGranted) return true;
    const shouldPrompt =
      isNeeded && services.system.isInForeground() && !selectIsPermissionDenied(getState());
    return shouldPrompt && dispatch(requestPermission());
  };
}
