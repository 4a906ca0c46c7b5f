import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';

import { SettingsSection } from '../SettingsSection';
import { CREDITS } from './credits';
import licenses from './generated/licenses.json';

type PackageLicense = (typeof licenses.packages)[number];

function CreditsHeader() {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <>
      <SettingsSection caption={t('settings.licenses.credits')}>
        {CREDITS.map(({ name, use, terms, url }) => (
          <ListRow
            key={name}
            title={name}
            description={`${t(`settings.licenses.uses.${use}`)} · ${terms}`}
            onPress={() => system.openUrl(url)}
          />
        ))}
      </SettingsSection>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.caption}>
        {t('settings.licenses.software')}
      </Text>
    </>
  );
}

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense | null>(null);
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('settings.licenses.title')} />}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[screenStyles.content, styles.list]}
        ListHeaderComponent={CreditsHeader}
        renderItem={({ item }) => (
          <Card style={styles.row}>
            <ListRow title={item.name} value={item.license} onPress={() => setSelectedPackage(item)} />
          </Card>
        )}
      />
      {selectedPackage && (
        <BottomSheet title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <Text selectable variant="caption" color="textSecondary">
            {selectedPackage.paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
          </Text>
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { paddingVertical: 0 },
  caption: { marginTop: SPACING.xl, paddingHorizontal: SPACING.card },
});
