import { createElement } from 'react';

import type { AppleButtonProps, Identity, IdentityProvider } from '@/services/identity';

import type { FakeEnvironment } from './environment';

export interface FakeIdentity extends Identity {
  /** The address that the user picks in the provider's sheet. Null cancels it. */
  email: string | null;
}

function AppleButton(props: AppleButtonProps) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Node tests load this module without React Native
  const { FakeAppleButton } = require('./FakeAppleButton') as typeof import('./FakeAppleButton');
  return createElement(FakeAppleButton, props);
}

/** Gets its identity tokens from the development server's issuer. */
export function createFakeIdentity({ network }: FakeEnvironment): FakeIdentity {
  async function issueCredential(provider: IdentityProvider, nonce: string) {
    if (identity.email === null) return null;
    const response = await network.fetch(`${network.apiBaseUrl}/dev/identity-token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, email: identity.email, nonce }),
    });
    return (await response.json()) as { identityToken: string; authorizationCode: string };
  }

  const identity: FakeIdentity = {
    email: 'planner@example.test',
    providers: ['apple', 'google'],
    AppleButton,
    signInWithApple: (nonce) => issueCredential('apple', nonce),
    async signInWithGoogle(nonce) {
      const credential = await issueCredential('google', nonce);
      return credential && { identityToken: credential.identityToken };
    },
  };
  return identity;
}
