import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { showToast } from '@/components/feedback/toast';
import { CodeInput } from '@/components/form/CodeInput';
import { CODE_LENGTH } from '@/components/form/extractCode';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/hooks/useStore';
import { SECOND_MS } from '@/lib/time/localDate';

import { hasErrorCode } from './apiReplies';
import type { Session } from './ownership';
import { requestEmailCode, verifyEmailCode } from './signInRequests';
import { StepHeading } from './StepHeading';
import { useAccountRequest } from './useAccountRequest';

/** Mail can take a moment, and a new code invalidates the one on its way. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodeStepProps {
  email: string;
  onVerified: (session: Session) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useNow(SECOND_MS);
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [resendAtMs, setResendAtMs] = useState(nowMs + RESEND_DELAY_MS);
  const { isLoading, errorMessage, setErrorMessage, runRequest } = useAccountRequest();
  const remainingSec = Math.max(0, (resendAtMs - nowMs) / SECOND_MS);

  function clearCode(): void {
    setCode('');
    input.current?.focus();
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) return setErrorMessage(t('account.errors.incompleteCode'));
    void runRequest(
      async () => onVerified(await dispatch(verifyEmailCode(email, submittedCode))),
      (error) => {
        const isExpired = hasErrorCode(error, 'code_expired');
        if (isExpired) setResendAtMs(0);
        // After any other failure the code can still be right, so it stays for another try.
        if (isExpired || hasErrorCode(error, 'invalid_code')) clearCode();
      },
    );
  }

  function handleChange(newCode: string): void {
    if (isLoading || newCode === code) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  function resendCode(): void {
    void runRequest(async () => {
      await dispatch(requestEmailCode(email));
      setResendAtMs(nowMs + RESEND_DELAY_MS);
      clearCode();
      showToast(t('account.code.resent'));
    });
  }

  return (
    <>
      <StepHeading
        illustration={<IconTile icon="mail-unread" color="primary" size={56} />}
        title={t('account.code.title')}
        description={t('account.code.description', { email })}
      />
      <CodeInput
        ref={input}
        label={t('account.code.label')}
        value={code}
        onChange={handleChange}
        error={errorMessage}
      />
      <Button label={t('account.code.submit')} isLoading={isLoading} onPress={() => submitCode(code)} />
      <View>
        <Button
          variant="ghost"
          size="small"
          label={
            remainingSec > 0
              ? t('account.code.resendIn', { seconds: remainingSec })
              : t('account.code.resend')
          }
          isDisabled={remainingSec > 0}
          onPress={resendCode}
        />
        <Button variant="ghost" size="small" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
