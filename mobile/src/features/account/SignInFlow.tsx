import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import type { Session } from './ownership';
import { isAccountSwitch, revokeSession, selectOwner, startSession } from './sessionActions';
import { SwitchAccountSheet } from './SwitchAccountSheet';

export function SignInFlow() {
  const dispatch = useAppDispatch();
  const { store } = useRuntime();
  const owner = useAppSelector(selectOwner);
  const [email, setEmail] = useState((owner?.userId && owner.email) ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [unconfirmedSession, setUnconfirmedSession] = useState<Session | null>(null);

  usePreventRemove(step === 'code', () => setStep('email'));

  async function handleVerified(session: Session): Promise<void> {
    Keyboard.dismiss();
    if (isAccountSwitch(store.getState(), session)) setUnconfirmedSession(session);
    else await dispatch(startSession(session));
  }

  function handleCodeSent(address: string): void {
    setEmail(address);
    setStep('code');
  }

  function cancelSwitch(session: Session): void {
    void dispatch(revokeSession(session));
    setUnconfirmedSession(null);
    setStep('email');
  }

  return (
    <>
      {step === 'email' ? (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} onVerified={handleVerified} />
      ) : (
        <CodeStep email={email} onVerified={handleVerified} onChangeEmail={() => setStep('email')} />
      )}
      {unconfirmedSession && (
        <SwitchAccountSheet session={unconfirmedSession} onCancel={() => cancelSwitch(unconfirmedSession)} />
      )}
    </>
  );
}
