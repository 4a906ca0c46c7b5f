import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/RuntimeContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { setPhoneCalendarsEnabled } from '../phoneCalendars';
import { SourceRow } from './SourceRow';

export function PhoneCalendarsSection() {
  const { t } = useTranslation();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const { access, sources } = useAppSelector((state) => state.sources.phoneCalendars);
  return (
    <>
      <SectionTitle title={t('sources.phone.title')} />
      {/* Above the switch, which is often the last visible row. */}
      {access === 'denied' && (
        <Banner
          icon="lock-closed"
          tone="error"
          message={t('sources.phone.denied')}
          action={{ label: t('common.openSettings'), onPress: system.openAppSettings }}
        />
      )}
      <ListCard>
        <SwitchRow
          leading={<IconTile icon="phone-portrait" color="primary" />}
          title={t('sources.phone.toggle')}
          description={t('sources.phone.hint')}
          isOn={access !== 'off'}
          onChange={(isOn) => void dispatch(setPhoneCalendarsEnabled(isOn))}
        />
        {access === 'granted' && sources.map((source) => <SourceRow key={source.id} source={source} />)}
        {access === 'granted' && sources.length === 0 && (
          <ListRow title={t('sources.phone.empty')} titleColor="textSecondary" />
        )}
      </ListCard>
    </>
  );
}
