import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { ICON_BY_KIND } from '@/constants/activityKinds';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';
import { buildDialShapes } from '@/features/wheel/dialShapes';
import {
  buildSectorPath,
  CENTER_RADIUS,
  DEGREES_PER_MINUTE,
  DISC_RADIUS,
  getMiddleRadius,
  TRACK_BAND,
} from '@/features/wheel/geometry';

export const WHEEL_SIZE = 250;
const ICON_SIZE = 16;
const VIEW_BOX = `${-DISC_RADIUS} ${-DISC_RADIUS} ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}`;
const ICON_RADIUS = (getMiddleRadius(TRACK_BAND) * WHEEL_SIZE) / (2 * DISC_RADIUS);
const EXAMPLE_SLOT = { startMinute: 12 * 60, endMinute: 12 * 60 + 45 };

/** Minutes after the needle, which is at the top. */
const EXAMPLE_ARCS = [
  { kind: 'focus', startMinute: 75, endMinute: 180 },
  { kind: 'gym', startMinute: 270, endMinute: 365 },
  { kind: 'reading', startMinute: 440, endMinute: 530 },
  { kind: 'run', startMinute: 1110, endMinute: 1195 },
  { kind: 'work', startMinute: 1225, endMinute: 1410 },
] as const;
const EXAMPLE_SLEEP = { startMinute: 600, endMinute: 1080 };

export function WheelArtwork() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMinute } = useFormatter();
  return (
    <View aria-hidden style={styles.wheel}>
      <Svg width={WHEEL_SIZE} height={WHEEL_SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        {buildDialShapes({ arcs: [], sleepRanges: [EXAMPLE_SLEEP] }, colors).map(({ id, ...attributes }) => (
          <Path key={id} {...attributes} />
        ))}
        {EXAMPLE_ARCS.map((arc) => (
          <Path key={arc.kind} d={buildSectorPath(arc, TRACK_BAND)} fill={colors[arc.kind]} />
        ))}
        <Line y1={-DISC_RADIUS} y2={-CENTER_RADIUS} stroke={colors.currentTime} strokeWidth={4} />
      </Svg>
      {EXAMPLE_ARCS.map(({ kind, startMinute, endMinute }) => {
        const angle = ((startMinute + endMinute) / 2) * DEGREES_PER_MINUTE;
        const transform = [
          { rotate: `${angle}deg` },
          { translateY: -ICON_RADIUS },
          { rotate: `${-angle}deg` },
        ];
        return (
          <View key={kind} style={[styles.arcIcon, { transform }]}>
            <Icon name={ICON_BY_KIND[kind]} size={ICON_SIZE} color="onPrimary" />
          </View>
        );
      })}
      <Text variant="overline" color="success" maxFontSizeMultiplier={1}>
        {t('wheel.freeUntil')}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1}>
        {formatMinute(14 * 60)}
      </Text>
    </View>
  );
}

export function QuickTextArtwork() {
  const { t } = useTranslation();
  const { formatMinute } = useFormatter();
  return (
    <View aria-hidden style={styles.cards}>
      <Card style={styles.row}>
        <IconTile icon="flash" color="primary" />
        <Text variant="headline" style={styles.texts}>
          {t('quickText.examples.length')}
        </Text>
      </Card>
      <Icon name="arrow-down" size={24} color="primary" />
      <Card style={styles.row}>
        <IconTile icon="checkmark" color="focus" isFilled />
        <View style={styles.texts}>
          <Text variant="overline" color="primaryText">
            {t('quickText.firstFreeSlot')}
          </Text>
          <Text variant="headline">
            {formatMinute(EXAMPLE_SLOT.startMinute)} – {formatMinute(EXAMPLE_SLOT.endMinute)}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: WHEEL_SIZE,
    height: WHEEL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcIcon: { position: 'absolute' },
  cards: { alignItems: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.card },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
