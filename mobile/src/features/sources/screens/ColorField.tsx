import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { getColorToken, SOURCE_COLORS, type SourceColor } from '../sourceRecords';

export function ColorField({ value, onChange }: { value: string; onChange: (color: SourceColor) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card>
      <Text variant="bodyStrong">{t('sources.color')}</Text>
      <View role="radiogroup" style={styles.row}>
        {SOURCE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`sources.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colors[getColorToken(color)] }]}>
              {color === value && <Icon name="checkmark" color="onPrimary" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
