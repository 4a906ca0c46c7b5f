import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function StatsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader caption="Kadran" title={t('common.stats')} />}>
      {null}
    </Screen>
  );
}
