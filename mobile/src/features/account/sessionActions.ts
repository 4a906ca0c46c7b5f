import { resetSyncState } from '@/features/sync/checkpoint';
import { sessionChanged, syncStateChanged } from '@/features/sync/syncSlice';
import { readMirroredValue, writeMirroredValue } from '@/lib/storage/mirroredValues';
import type { AppThunk, RootState } from '@/shell/store';

import { createAuthorization, hasErrorCode, readReply } from './apiReplies';
import {
  accountSchema,
  chooseNamespace,
  sessionSchema,
  type Account,
  type Owner,
  type Session,
} from './ownership';

const ACCOUNT_VALUE_NAME = 'account';
const SESSION_KEY = 'session';
const NO_ACCOUNT: Account = { ownerByNamespace: {}, signInState: 'signedOut', isExpiryUnseen: false };

export function selectAccount(state: RootState): Account {
  return state.sync.account ?? NO_ACCOUNT;
}

/** The owner of the records on screen. */
export function selectOwner(state: RootState): Owner | undefined {
  return selectAccount(state).ownerByNamespace[state.device.namespace];
}

export function updateAccount(fields: Partial<Account>): AppThunk {
  return (dispatch, getState, { database }) => {
    const account = { ...selectAccount(getState()), ...fields };
    writeMirroredValue(database, ACCOUNT_VALUE_NAME, account);
    dispatch(syncStateChanged({ account }));
  };
}

function assignOwner(owner: Owner): AppThunk {
  return (dispatch, getState) => {
    const { ownerByNamespace } = selectAccount(getState());
    dispatch(
      updateAccount({ ownerByNamespace: { ...ownerByNamespace, [getState().device.namespace]: owner } }),
    );
  };
}

function endSession(signInState: 'signedOut' | 'expired'): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(sessionChanged(null));
    dispatch(updateAccount({ signInState, isExpiryUnseen: signInState === 'expired' }));
    // A token that cannot be removed is never read again: `signInState` decides.
    services.secureStorage.removeItem(SESSION_KEY).catch(() => {});
  };
}

/** Handles a 401 for `session`, unless that session has already ended or this device is deleting its account. */
export function expireSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    const { sync } = getState();
    if (sync.session === session && !sync.isDeletingAccount) dispatch(endSession('expired'));
  };
}

/** Restores the account and its session at launch. Leaves `account` null if it must be tried again. */
export function loadAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, services }) => {
    const account = (await readMirroredValue(database, ACCOUNT_VALUE_NAME, accountSchema)) ?? NO_ACCOUNT;
    // The iOS keychain outlives an uninstall, so a stored token alone is not a sign-in.
    const isSignedIn = account.signInState === 'signedIn';
    let session: Session | undefined;
    try {
      const text = isSignedIn ? await services.secureStorage.getItem(SESSION_KEY) : null;
      session = text ? sessionSchema.parse(JSON.parse(text)) : undefined;
    } catch {
      if (!services.system.isInForeground()) return;
    }
    if (getState().sync.account) return;
    dispatch(syncStateChanged({ account }));
    if (session && session.userId === selectOwner(getState())?.userId) dispatch(sessionChanged(session));
    else if (isSignedIn) dispatch(endSession('expired'));
  };
}

/** Whether `startSession` would replace the records on screen. */
export function isAccountSwitch(state: RootState, session: Session): boolean {
  const { namespace } = state.device;
  return chooseNamespace(selectAccount(state), namespace, session) !== namespace;
}

/** Opens the namespace of `session`, or adopts the open one if it has no owner, and starts syncing. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, services }) => {
    await database.loadHistory();
    await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    const openNamespace = getState().device.namespace;
    const namespace = chooseNamespace(selectAccount(getState()), openNamespace, session);
    if (namespace !== openNamespace) await database.openNamespace(namespace ?? services.system.createId());
    dispatch(assignOwner({ userId: session.userId, email: session.email }));
    // The owner is saved before the first push, so that no other account can adopt these records.
    await Promise.all([database.flush(), database.loadHistory()]);
    dispatch(updateAccount({ signInState: 'signedIn', isExpiryUnseen: false }));
    dispatch(sessionChanged(session));
  };
}

/** Never rejects. If the server is unreachable, the session expires there unused. */
export function revokeSession(session: Session): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.POST('/auth/signout', { headers: createAuthorization(session) }).catch(() => {});
  };
}

/** Takes effect at once, also offline. The records stay on screen and keep their owner. */
export function signOut(session: Session): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(endSession('signedOut'));
    return dispatch(revokeSession(session));
  };
}

/** Erases the account on the server, then makes its local records ownerless. Throws ApiError. */
export function deleteAccount(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, database }) => {
    await database.loadHistory();
    dispatch(syncStateChanged({ isDeletingAccount: true }));
    try {
      await readReply(api.DELETE('/account', { headers: createAuthorization(session) }));
    } catch (error) {
      dispatch(syncStateChanged({ isDeletingAccount: false }));
      if (hasErrorCode(error, 'invalid_session')) dispatch(expireSession(session));
      throw error;
    }
    dispatch(endSession('signedOut'));
    dispatch(resetSyncState());
    dispatch(assignOwner({ userId: null, email: session.email }));
  };
}
