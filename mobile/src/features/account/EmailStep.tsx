import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { DevicesIllustration } from './DevicesIllustration';
import type { Session } from './ownership';
import { ProviderButtons } from './ProviderButtons';
import { selectAccount } from './sessionActions';
import { requestEmailCode } from './signInRequests';
import { StepHeading } from './StepHeading';
import { useAccountRequest } from './useAccountRequest';

// Only the shape: the server validates the rest, including international domains.
const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@.]+\.[^\s@]+$/),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onVerified: (session: Session) => Promise<void>;
}

export function EmailStep({ initialEmail, onCodeSent, onVerified }: EmailStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector((state) => selectAccount(state).signInState === 'expired');
  const { isLoading, errorMessage, setErrorMessage, runRequest } = useAccountRequest();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });

  const submitEmail = handleSubmit(({ email }) =>
    runRequest(async () => {
      await dispatch(requestEmailCode(email));
      onCodeSent(email);
    }),
  );

  return (
    <>
      {isExpired ? (
        <StepHeading
          illustration={<IconTile icon="lock-closed" color="error" size={64} />}
          title={t('account.signIn.expiredTitle')}
          description={t('account.signIn.expired')}
        />
      ) : (
        <StepHeading
          illustration={<DevicesIllustration />}
          title={t('account.signIn.title')}
          description={t('account.signIn.description')}
        />
      )}
      <Card>
        <Controller
          control={control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('account.signIn.email')}
              placeholder={t('account.signIn.emailPlaceholder')}
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              inputMode="email"
              returnKeyType="send"
              value={field.value}
              error={fieldState.error ? t('account.errors.invalidEmail') : errorMessage}
              onChangeText={(text) => {
                setErrorMessage(undefined);
                field.onChange(text);
              }}
              onSubmitEditing={() => submitEmail()}
            />
          )}
        />
        <Button label={t('account.signIn.sendCode')} isLoading={isLoading} onPress={submitEmail} />
      </Card>
      <ProviderButtons onVerified={onVerified} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('account.signIn.privacy')}
      </Text>
    </>
  );
}
