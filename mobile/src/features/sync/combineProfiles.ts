import { selectProfile, updateProfile, type Profile } from '@/features/settings/profile';
import { EMPTY_RECORDS, isNewer } from '@/lib/records/mergeRecords';
import { getStoredRecord } from '@/lib/records/queries';
import { getDataSchema } from '@/lib/records/schemas';
import type { AppThunk } from '@/shell/store';

import { mergeWireRecords, type WireRecord } from './wireRecords';

function pickChangedFields(profile: Profile, defaults: Profile): Partial<Profile> {
  return Object.fromEntries(
    Object.entries(profile).filter(([name, value]) => value !== defaults[name as keyof Profile]),
  );
}

/**
 * Combines a profile that was edited before sign-in with the account's, if `wireRecords` holds it.
 * By last-write-wins, a wake time picked on a new phone would reset every other setting of the account.
 */
export function combineProfiles(wireRecords: WireRecord[]): AppThunk {
  return (dispatch, getState) => {
    const remote = wireRecords.find(({ collection }) => collection === 'profile');
    if (!remote) return;
    const state = getState();
    const local = getStoredRecord(state.records, 'profile', remote.id);
    const remoteData = getDataSchema('profile').safeParse(remote.data).data;
    if (!remoteData || !local?.data || !local.isPending) return;
    const [older, newer] = isNewer(local, remote) ? [remoteData, local.data] : [local.data, remoteData];
    const defaults = selectProfile({ ...state, records: EMPTY_RECORDS });
    // Merged first, so that the combined profile is stamped after both versions.
    dispatch(mergeWireRecords([remote]));
    dispatch(updateProfile({ ...older, ...pickChangedFields(newer, defaults) }));
  };
}
