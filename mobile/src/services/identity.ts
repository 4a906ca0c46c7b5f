import * as AppleAuthentication from 'expo-apple-authentication';
import { createElement, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin';

import type { ColorScheme } from '@/constants/colors';

export type IdentityProvider = 'apple' | 'google';

export interface AppleButtonProps {
  scheme: ColorScheme;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

/** The sign-in functions resolve to null if the user cancels. */
export interface Identity {
  /** The providers that this build is configured for and this platform supports. */
  providers: IdentityProvider[];
  signInWithApple: (nonce: string) => Promise<{ identityToken: string; authorizationCode: string } | null>;
  signInWithGoogle: (nonce: string) => Promise<{ identityToken: string } | null>;
  /** The system's own button, as Apple's guidelines ask. */
  AppleButton: ComponentType<AppleButtonProps>;
}

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

function listProviders(): IdentityProvider[] {
  const providers: IdentityProvider[] = [];
  const isIos = Platform.OS === 'ios';
  if (isIos && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true') providers.push('apple');
  if (webClientId && (iosClientId || !isIos)) providers.push('google');
  return providers;
}

function AppleButton({ scheme, height, cornerRadius, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return createElement(AppleAuthentication.AppleAuthenticationButton, {
    buttonType: AppleAuthentication.AppleAuthenticationButtonType.CONTINUE,
    buttonStyle: scheme === 'dark' ? WHITE : BLACK,
    cornerRadius,
    style: { height },
    onPress,
  });
}

export function createDeviceIdentity(): Identity {
  return {
    providers: listProviders(),
    AppleButton,
    async signInWithApple(nonce) {
      try {
        const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
          nonce,
          requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        });
        if (identityToken && authorizationCode) return { identityToken, authorizationCode };
        throw new Error('The Apple credential has no identityToken or authorizationCode.');
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
        throw error;
      }
    },
    async signInWithGoogle(nonce) {
      GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      // The other flows can return a cached token, whose nonce the server has already consumed.
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (isCancelledResponse(response)) return null;
      if (!response.data) throw new Error(`Google sign-in returned type ${response.type} without a token.`);
      return { identityToken: response.data.idToken };
    },
  };
}
