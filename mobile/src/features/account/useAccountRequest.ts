import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/contexts/FormatterContext';

import { ApiError } from './apiReplies';

const MESSAGE_NAME_BY_CODE = {
  address_refused: 'addressRefused',
  code_expired: 'codeExpired',
  invalid_code: 'invalidCode',
  invalid_identity_token: 'providerFailed',
  // The address is the only field of an account request that the app cannot validate completely.
  invalid_request: 'invalidEmail',
  mail_unavailable: 'mailUnavailable',
  offline: 'offline',
  provider_not_configured: 'providerFailed',
  provider_unavailable: 'providerFailed',
} as const;

function hasMessage(code: string): code is keyof typeof MESSAGE_NAME_BY_CODE {
  return code in MESSAGE_NAME_BY_CODE;
}

/** Runs one request at a time and translates its failure. */
export function useAccountRequest() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // Autofill can report a code twice before the next render.
  const isRunning = useRef(false);

  function describeError(error: unknown): string {
    if (!(error instanceof ApiError)) return t('account.errors.unknown');
    if (error.status === 429) {
      const duration = formatDuration(Math.max(1, Math.ceil(error.retryAfterSec / 60)));
      return t('account.errors.rateLimited', { duration });
    }
    return t(`account.errors.${hasMessage(error.code) ? MESSAGE_NAME_BY_CODE[error.code] : 'unknown'}`);
  }

  async function runRequest(request: () => Promise<void>, onError?: (error: unknown) => void): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsLoading(true);
    setErrorMessage(undefined);
    try {
      await request();
    } catch (error) {
      setErrorMessage(describeError(error));
      onError?.(error);
    }
    isRunning.current = false;
    setIsLoading(false);
  }

  return { isLoading, errorMessage, setErrorMessage, runRequest };
}
