import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MetricRow } from '@/components/ui/MetricRow';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';

import type { FocusSettings } from './focusSchedule';

/** The lengths and the round count. The whole card is the button that changes them. */
export function FocusSettingsCard({ settings, onPress }: { settings: FocusSettings; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { workMin, breakMin, rounds } = settings;
  return (
    <Touchable
      aria-label={t('focus.changeRounds')}
      accessibilityHint={t('focus.preset', { workMin, breakMin })}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.metrics}>
          <MetricRow
            metrics={[
              { label: t('focus.phases.work'), value: formatDuration(workMin) },
              { label: t('focus.phases.break'), value: formatDuration(breakMin) },
              { label: t('focus.fields.rounds'), value: String(rounds) },
            ]}
          />
        </View>
        <Icon name="options-outline" size={16} color="primaryText" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  metrics: { flex: 1 },
});
