import { selectLanguage } from '@/features/settings/profile';
import type { IdentityProvider } from '@/services/identity';
import type { AppThunk } from '@/shell/store';

import { ApiError, createAuthorization, readReply } from './apiReplies';
import type { Session } from './ownership';

export function requestEmailCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api }) => {
    await readReply(
      api.POST('/auth/email/request', { body: { email, language: selectLanguage(getState()) } }),
    );
  };
}

export function verifyEmailCode(email: string, code: string): AppThunk<Promise<Session>> {
  return async (_dispatch, _getState, { api }) => {
    const { token, userId } = await readReply(api.POST('/auth/email/verify', { body: { email, code } }));
    return { token, userId, email };
  };
}

/** Shows the provider's sheet and exchanges its identity token. Resolves to null if the user cancels. */
export function verifyIdentity(provider: IdentityProvider): AppThunk<Promise<Session | null>> {
  return async (_dispatch, _getState, { api, services: { identity, system } }) => {
    const providers = await readReply(api.GET('/auth/providers'));
    if (!providers[provider]) throw new ApiError('provider_not_configured');

    async function exchangeCredential(nonce: string) {
      if (provider === 'apple') {
        const credential = await identity.signInWithApple(nonce);
        return credential && readReply(api.POST('/auth/apple', { body: { ...credential, nonce } }));
      }
      const credential = await identity.signInWithGoogle(nonce);
      return credential && readReply(api.POST('/auth/google', { body: { ...credential, nonce } }));
    }

    const reply = await exchangeCredential(system.createId());
    if (!reply) return null;
    const { userId, email } = await readReply(api.GET('/account', { headers: createAuthorization(reply) }));
    return { token: reply.token, userId, email };
  };
}
