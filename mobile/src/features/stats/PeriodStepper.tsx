import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

interface PeriodStepperProps {
  caption?: string;
  title: string;
  canStepBack: boolean;
  canStepForward: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** A chart card's heading, with arrows to the adjacent periods. */
export function PeriodStepper({ caption, title, canStepBack, canStepForward, onStep }: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.texts}>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text variant="headline">{title}</Text>
      </View>
      {(canStepBack || canStepForward) && (
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('stats.previousPeriod')}
            isDisabled={!canStepBack}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('stats.nextPeriod')}
            isDisabled={!canStepForward}
            onPress={() => onStep(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
  arrows: { flexDirection: 'row', marginRight: -SPACING.gap },
});
