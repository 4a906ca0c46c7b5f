import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { BodyWeightSheet } from './BodyWeightSheet';
import { preferencesChanged } from './preferencesSlice';
import { selectProfile } from './profile';
import { SettingsSection } from './SettingsSection';

export function ActivitySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatNumber } = useFormatter();
  const { weightKg } = useAppSelector(selectProfile);
  const isMapOn = useAppSelector((state) => state.preferences.isMapBackgroundEnabled);
  const [isEditingWeight, setIsEditingWeight] = useState(false);

  return (
    <>
      <SettingsSection caption={t('settings.sections.activities')} footnote={t('settings.mapHint')}>
        <ListRow
          icon="scale-outline"
          title={t('settings.weight.title')}
          value={weightKg === null ? t('settings.weight.unset') : `${formatNumber(weightKg, 2)} kg`}
          onPress={() => setIsEditingWeight(true)}
        />
        <ListRow
          icon="barbell-outline"
          title={t('settings.templates')}
          onPress={() => router.push('/templates')}
        />
        <SwitchRow
          icon="map-outline"
          title={t('settings.map')}
          isOn={isMapOn}
          onChange={(isMapBackgroundEnabled) => dispatch(preferencesChanged({ isMapBackgroundEnabled }))}
        />
      </SettingsSection>
      {isEditingWeight && <BodyWeightSheet onClose={() => setIsEditingWeight(false)} />}
    </>
  );
}
