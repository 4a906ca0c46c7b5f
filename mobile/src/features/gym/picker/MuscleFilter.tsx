import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

import { MUSCLES, type Muscle } from '../catalog/exerciseCatalog';
import { MuscleMap } from '../MuscleMap';

const MAX_MAP_HEIGHT = 240;
/** Leaves room for results on a small phone. */
const MAP_HEIGHT_RATIO = 0.28;

interface MuscleFilterProps {
  muscle: Muscle | null;
  isMapVisible: boolean;
  onChange: (muscle: Muscle | null) => void;
}

/** The chips do what the map does, for screen readers and for muscles too small to tap. */
export function MuscleFilter({ muscle, isMapVisible, onChange }: MuscleFilterProps) {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const toggleMuscle = (pressedMuscle: Muscle) => onChange(pressedMuscle === muscle ? null : pressedMuscle);
  return (
    <View style={styles.filter}>
      {isMapVisible && (
        <Card style={styles.card}>
          <MuscleMap
            height={Math.min(MAX_MAP_HEIGHT, windowHeight * MAP_HEIGHT_RATIO)}
            setCountByMuscle={new Map(muscle ? [[muscle, 1]] : [])}
            onMusclePress={toggleMuscle}
          />
          <Text variant="label" color={muscle ? 'gymText' : 'textSecondary'} isCentered>
            {muscle ? t(`gym.muscles.${muscle}`) : t('gym.picker.mapHint')}
          </Text>
        </Card>
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('gym.picker.allMuscles')}
          isSelected={muscle === null}
          onPress={() => onChange(null)}
        />
        {MUSCLES.map((option) => (
          <Chip
            key={option}
            label={t(`gym.muscles.${option}`)}
            isSelected={option === muscle}
            onPress={() => toggleMuscle(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.gap, paddingBottom: SPACING.sm },
  card: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: SPACING.gap },
  scroller: { marginHorizontal: -SPACING.screen },
  chips: { gap: 6, paddingHorizontal: SPACING.screen },
});
