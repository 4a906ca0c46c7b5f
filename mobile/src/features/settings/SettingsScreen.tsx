import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader caption="Kadran" title={t('common.settings')} />}>
      {null}
    </Screen>
  );
}
