import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { showToast } from '@/components/feedback/toast';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';

import { normalizeCalendarUrl } from '../fetch/calendarUrl';
import { addCalendarLink, addUncheckedLink } from '../sourceActions';
import { MAX_NAME_LENGTH, selectSources } from '../sourceRecords';
import type { SourceErrorCode } from '../types';
import { Footnote } from './DetailParts';

type LinkErrorCode = SourceErrorCode | 'invalid' | 'duplicate';

/** After these errors the link may well be right. */
const TRANSIENT_ERROR_CODES: (LinkErrorCode | null)[] = ['unreachable', 'timeout', 'server_error'];

export function AddLinkScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sources = useAppSelector(selectSources);
  const [text, setText] = useState('');
  const [name, setName] = useState('');
  const [errorCode, setErrorCode] = useState<LinkErrorCode | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const guard = useDiscardGuard(`${text}${name}`.trim() !== '');
  const url = normalizeCalendarUrl(text);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function closeScreen() {
    showToast(t('sources.link.added'));
    guard.allowLeaving();
    goBack();
  }

  async function submitLink() {
    if (isLoading) return;
    if (url === null) return setErrorCode('invalid');
    if (sources.some(({ ref }) => ref === url)) return setErrorCode('duplicate');
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setErrorCode(null);
    setIsLoading(true);
    const fetchErrorCode = await dispatch(addCalendarLink(url, name, signal));
    setIsLoading(false);
    setErrorCode(fetchErrorCode);
    if (fetchErrorCode === null && !signal.aborted) closeScreen();
  }

  function describeError(code: LinkErrorCode): string {
    if (code === 'unreachable' && url?.startsWith('http:')) return t('sources.link.insecure');
    const isLinkError = code === 'invalid' || code === 'duplicate' || code === 'unreachable';
    return t(isLinkError ? `sources.link.${code}` : `sources.errors.${code}`);
  }

  return (
    <Screen
      testID="add-link"
      header={<StackHeader title={t('sources.types.ics')} leadingAction="cancel" />}
      footer={
        <>
          <Button label={t('sources.link.submit')} isLoading={isLoading} onPress={() => void submitLink()} />
          {url !== null && TRANSIENT_ERROR_CODES.includes(errorCode) && (
            <Button
              variant="ghost"
              size="small"
              label={t('sources.link.submitUnchecked')}
              onPress={() => {
                dispatch(addUncheckedLink(url, name));
                closeScreen();
              }}
            />
          )}
        </>
      }
    >
      <Card>
        <TextField
          label={t('sources.link.url')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          readOnly={isLoading}
          value={text}
          error={errorCode === null ? undefined : describeError(errorCode)}
          onChangeText={(value) => {
            setText(value);
            setErrorCode(null);
          }}
          onSubmitEditing={() => void submitLink()}
        />
        <TextField
          label={t('sources.link.nameLabel')}
          placeholder={t('sources.link.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          readOnly={isLoading}
          value={name}
          onChangeText={setName}
        />
      </Card>
      <SectionTitle title={t('sources.link.helpTitle')} />
      <ListCard>
        <ListRow icon="logo-google" title="Google" description={t('sources.link.helpGoogle')} />
        <ListRow icon="logo-microsoft" title="Outlook" description={t('sources.link.helpOutlook')} />
        <ListRow icon="logo-apple" title="iCloud" description={t('sources.link.helpIcloud')} />
      </ListCard>
      <Footnote text={t('sources.link.privacy')} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
