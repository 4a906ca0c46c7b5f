import { createSelector } from '@reduxjs/toolkit';

import { createFormatter } from '@/lib/i18n/formatter';
import { chooseLanguage, type Language } from '@/lib/i18n/i18n';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { RecordData } from '@/lib/records/types';
import type { AppThunk, RootState } from '@/shell/store';

export type Profile = RecordData<'profile'>;

const PROFILE_ID = 'profile';

/** Not stored until the user changes it, so that a new phone cannot overwrite the account's profile. */
const DEFAULT_PROFILE: Profile = {
  language: null,
  weightKg: null,
  wakeTime: '07:00',
  sleepTime: '23:00',
  defaultReminderMin: 10,
};

export function selectProfile(state: RootState): Profile {
  return getData(state.records, 'profile', PROFILE_ID) ?? DEFAULT_PROFILE;
}

export function updateProfile(fields: Partial<Profile>): AppThunk {
  return (dispatch, getState) => {
    const data = { ...selectProfile(getState()), ...fields };
    dispatch(commitChanges([{ collection: 'profile', id: PROFILE_ID, data }]));
  };
}

export function selectLanguage(state: RootState): Language {
  return selectProfile(state).language ?? chooseLanguage(state.deviceLocale.languageCodes);
}

function selectUses24HourClock({ preferences, deviceLocale }: RootState): boolean {
  return preferences.clockFormat === 'system'
    ? deviceLocale.uses24HourClock
    : preferences.clockFormat === '24h';
}

/** For code outside components, which use `useFormatter`. */
export const selectFormatter = createSelector(
  [
    selectLanguage,
    selectUses24HourClock,
    (state: RootState) => state.deviceLocale.regionCode,
    (state: RootState) => state.deviceLocale.firstWeekday,
  ],
  (language, uses24HourClock, regionCode, firstWeekday) =>
    createFormatter({ language, uses24HourClock, regionCode, firstWeekday }),
);
