import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';

import type { ReplanChoices } from './buildReplan';

const PRESETS_MIN = [15, 30, 60];
const STEP_MIN = 5;
const MAX_DELAY_MIN = 12 * 60;

interface DelayCardProps {
  delay: ReplanChoices['delay'];
  /** `delay` resolved to minutes. */
  delayMin: number;
  hasOverdueEvent: boolean;
  onChange: (delay: ReplanChoices['delay']) => void;
}

export function DelayCard({ delay, delayMin, hasOverdueEvent, onChange }: DelayCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  return (
    <Card>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('replan.decrease')}
          isDisabled={delayMin === 0}
          onPress={() => onChange(Math.max(0, delayMin - STEP_MIN))}
        />
        <View aria-live="polite" style={styles.value}>
          <Text variant="caption" color="textSecondary" isCentered>
            {t('replan.delay')}
          </Text>
          <Text testID="delay" variant="title" isCentered>
            {formatDuration(delayMin)}
          </Text>
        </View>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('replan.increase')}
          isDisabled={delayMin >= MAX_DELAY_MIN}
          onPress={() => onChange(delayMin + STEP_MIN)}
        />
      </View>
      <View style={styles.presets}>
        <ChipRow>
          {hasOverdueEvent && (
            <Chip label={t('replan.toNow')} isSelected={delay === 'now'} onPress={() => onChange('now')} />
          )}
          {PRESETS_MIN.map((presetMin) => (
            <Chip
              key={presetMin}
              label={formatDuration(presetMin)}
              isSelected={delay === presetMin}
              onPress={() => onChange(presetMin)}
            />
          ))}
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
  presets: { alignSelf: 'center', maxWidth: '100%' },
});
