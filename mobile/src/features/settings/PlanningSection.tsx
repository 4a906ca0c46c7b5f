import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/components/feedback/toast';
import { DateTimeButton } from '@/components/form/DateTimeButton';
import { SelectRow } from '@/components/form/SelectRow';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { listReminderOptions } from '@/features/items/labels';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { selectProfile, updateProfile } from './profile';
import { SettingsSection } from './SettingsSection';

const ICON_BY_FIELD = { wakeTime: 'sunny-outline', sleepTime: 'moon-outline' } as const;

function DayBoundaryRow({ field }: { field: keyof typeof ICON_BY_FIELD }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const label = t(`settings.${field}`);

  function changeTime(time: string) {
    const otherTime = field === 'wakeTime' ? profile.sleepTime : profile.wakeTime;
    if (time === otherTime) showToast(t('settings.equalTimes'));
    else dispatch(updateProfile({ [field]: time }));
  }

  return (
    <View style={styles.timeRow}>
      <ListRow
        icon={ICON_BY_FIELD[field]}
        title={label}
        trailing={<DateTimeButton mode="time" label={label} value={profile[field]} onChange={changeTime} />}
      />
    </View>
  );
}

export function PlanningSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const profile = useAppSelector(selectProfile);

  return (
    <SettingsSection caption={t('settings.sections.planning')}>
      <DayBoundaryRow field="wakeTime" />
      <DayBoundaryRow field="sleepTime" />
      <SelectRow
        icon="notifications-outline"
        title={t('settings.defaultReminder')}
        options={listReminderOptions(profile.defaultReminderMin, formatter)}
        value={profile.defaultReminderMin}
        onChange={(defaultReminderMin) => dispatch(updateProfile({ defaultReminderMin }))}
      />
      <ListRow
        icon="calendar-outline"
        title={t('settings.sources')}
        description={t('settings.sourcesHint')}
        onPress={() => router.push('/sources')}
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ timeRow: { paddingVertical: SPACING.xs } });
