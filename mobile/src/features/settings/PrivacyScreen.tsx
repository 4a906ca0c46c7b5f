import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

const TOPICS = [
  { name: 'tracking', icon: 'eye-off', color: 'primary' },
  { name: 'device', icon: 'phone-portrait', color: 'focus' },
  { name: 'sources', icon: 'calendar', color: 'cycle' },
  { name: 'location', icon: 'navigate', color: 'run' },
  { name: 'account', icon: 'cloud', color: 'work' },
  { name: 'control', icon: 'key', color: 'reading' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      {TOPICS.map(({ name, icon, color }) => (
        <Card key={name}>
          <View style={styles.header}>
            <IconTile icon={icon} color={color} />
            <Text role="heading" variant="headline" style={styles.title}>
              {t(`settings.privacy.${name}Title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`settings.privacy.${name}`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
