import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { AccountRow } from '@/features/account/AccountRow';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';

import { ActivitySection } from './ActivitySection';
import { DisplaySection } from './DisplaySection';
import { PlanningSection } from './PlanningSection';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab testID="settings" header={<TabHeader caption="Kadran" title={t('common.settings')} />}>
      <ListCard>
        <AccountRow />
      </ListCard>
      <ReminderBanner />
      <PlanningSection />
      <DisplaySection />
      <ActivitySection />
      <SettingsSection caption={t('settings.sections.data')}>
        <ListRow icon="archive-outline" title={t('backup.title')} onPress={() => router.push('/backup')} />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('settings.licenses.title')}
          onPress={() => router.push('/licenses')}
        />
      </SettingsSection>
    </Screen>
  );
}
