import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/form/SelectRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';

import { addSource } from '../sourceActions';
import { buildHolidaySource } from '../sourceRecords';
import type { Catalog } from '../types';
import { CatalogGate } from './CatalogGate';

/** Used if the phone's region has no holiday table. */
const COUNTRY_BY_LANGUAGE = { de: 'DE', en: 'GB', tr: 'TR' };
const NO_REGION = '';

/** The nationwide British list lacks Easter Monday and the summer bank holiday. */
function getDefaultRegion(countryCode: string): string {
  return countryCode === 'GB' ? 'ENG' : NO_REGION;
}

function toOption({ code, name }: { code: string; name: string }) {
  return { value: code, label: name };
}

function HolidaysForm({ countries }: Pick<Catalog, 'countries'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { regionCode: phoneCountryCode, language } = useFormatter();
  const [countryCode, setCountryCode] = useState(
    countries.find(({ code }) => code === phoneCountryCode)?.code ?? COUNTRY_BY_LANGUAGE[language],
  );
  const [regionCode, setRegionCode] = useState(getDefaultRegion(countryCode));
  const [isPublicOn, setIsPublicOn] = useState(true);
  const [isSchoolOn, setIsSchoolOn] = useState(false);
  const country = countries.find(({ code }) => code === countryCode);
  const regions = country?.regions ?? [];
  const region = regions.find(({ code }) => code === regionCode);
  const area = region ?? country;
  const isSchoolIncluded = isSchoolOn && area?.hasSchoolHolidays === true;
  const isRegionRequired = !region && regions.some(({ hasSchoolHolidays }) => hasSchoolHolidays);
  const schoolRow = {
    leading: <IconTile icon="school" color="reading" />,
    title: t('sources.holidays.school'),
  };

  function addHolidays() {
    const areaCode = region ? `${countryCode}-${region.code}` : countryCode;
    const name = area?.name ?? areaCode;
    if (isPublicOn) dispatch(addSource(buildHolidaySource(areaCode, 'public', name)));
    if (isSchoolIncluded) dispatch(addSource(buildHolidaySource(areaCode, 'school', name)));
    goBack();
  }

  return (
    <Screen
      testID="add-holidays"
      header={<StackHeader title={t('sources.types.holiday')} leadingAction="cancel" />}
      footer={
        <Button
          label={t('sources.holidays.submit')}
          isDisabled={!isPublicOn && !isSchoolIncluded}
          onPress={addHolidays}
        />
      }
    >
      <ListCard>
        <SelectRow
          icon="earth-outline"
          title={t('sources.holidays.country')}
          options={countries.map(toOption)}
          value={countryCode}
          onChange={(code) => {
            setCountryCode(code);
            setRegionCode(getDefaultRegion(code));
          }}
        />
        {regions.length > 0 && (
          <SelectRow
            icon="map-outline"
            title={t('sources.holidays.region')}
            options={[
              { value: NO_REGION, label: t('sources.holidays.nationwide') },
              ...regions.map(toOption),
            ]}
            value={regionCode}
            onChange={setRegionCode}
          />
        )}
      </ListCard>
      <ListCard>
        <SwitchRow
          leading={<IconTile icon="sunny" color="gym" />}
          title={t('sources.holidays.public')}
          isOn={isPublicOn}
          onChange={setIsPublicOn}
        />
        {area?.hasSchoolHolidays ? (
          <SwitchRow {...schoolRow} isOn={isSchoolOn} onChange={setIsSchoolOn} />
        ) : (
          <ListRow
            {...schoolRow}
            description={t(
              isRegionRequired ? 'sources.holidays.needsRegion' : 'sources.holidays.noSchoolDates',
            )}
          />
        )}
      </ListCard>
    </Screen>
  );
}

export function AddHolidaysScreen() {
  const { t } = useTranslation();
  return (
    <CatalogGate title={t('sources.types.holiday')}>
      {({ countries }) => <HolidaysForm countries={countries} />}
    </CatalogGate>
  );
}
