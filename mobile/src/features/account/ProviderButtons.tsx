import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppDispatch } from '@/hooks/useStore';
import type { IdentityProvider } from '@/services/identity';

import { hasErrorCode } from './apiReplies';
import { GoogleButton } from './GoogleButton';
import type { Session } from './ownership';
import { verifyIdentity } from './signInRequests';
import { useAccountRequest } from './useAccountRequest';

const BUTTON_SHAPE = { height: 50, cornerRadius: RADIUS.lg };

/** The build decides which buttons appear, because nothing is sent to the server before the user acts. */
export function ProviderButtons({ onVerified }: { onVerified: (session: Session) => Promise<void> }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const dispatch = useAppDispatch();
  const { identity } = useServices();
  const { isLoading, errorMessage, runRequest } = useAccountRequest();
  const [providers, setProviders] = useState(identity.providers);
  if (identity.providers.length === 0) return null;

  function signInWith(provider: IdentityProvider): void {
    void runRequest(
      async () => {
        const session = await dispatch(verifyIdentity(provider));
        if (session) await onVerified(session);
      },
      (error) => {
        if (hasErrorCode(error, 'provider_not_configured')) {
          setProviders(providers.filter((other) => other !== provider));
        }
      },
    );
  }

  return (
    <View style={styles.buttons}>
      <View style={styles.separator}>
        <View style={styles.line}>
          <Divider />
        </View>
        {isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('account.signIn.or')}
          </Text>
        )}
        <View style={styles.line}>
          <Divider />
        </View>
      </View>
      <FieldError message={errorMessage} />
      {providers.includes('apple') && (
        <identity.AppleButton {...BUTTON_SHAPE} scheme={scheme} onPress={() => signInWith('apple')} />
      )}
      {providers.includes('google') && (
        <GoogleButton {...BUTTON_SHAPE} onPress={() => signInWith('google')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.gap, paddingHorizontal: SPACING.card, marginBottom: SPACING.xs },
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 20 },
  line: { flex: 1 },
});
