import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONT_FAMILY, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { isTimedEntry, type DayEntry } from '@/features/items/dayPlan';
import { fromEpochDay, getMinuteOfDay, MINUTES_PER_DAY } from '@/lib/time/localDate';

import type { ArcEdit } from './arcEdit';
import { getCursorFocus, snapCursorForward } from './cursorFocus';
import { describeCenter, describeEdit } from './describeCenter';
import { CENTER_RADIUS, DIAL_SIZE, LABEL_RADIUS, wrapMinute } from './geometry';
import { useCursorMinute } from './useCursorMinute';
import { dateScrubbed, returnedToNow } from './wheelSlice';

const PILL_HEIGHT = 22;
/** The centre is a fixed circle, so its text grows only a little with the system's text size. */
const MAX_FONT_SCALE = 1.15;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CursorReadoutProps {
  size: number;
  cursor: SharedValue<number>;
  initialCursor: number;
  entries: DayEntry[];
  /** Null while the wheel is scrubbed. */
  nowMs: number | null;
  edit: ArcEdit | null;
  onSeek: (minuteOfDay: number) => void;
}

/** The fixed cursor and the centre text: the only parts that re-render while the dial turns. */
export function CursorReadout({
  size,
  cursor,
  initialCursor,
  entries,
  nowMs,
  edit,
  onSeek,
}: CursorReadoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { store, services } = useRuntime();
  const timedEntries = entries.filter(isTimedEntry);

  function handleStep(cursorMinute: number, previousCursorMinute: number) {
    const { selectedDate } = store.getState().wheel;
    if (selectedDate === null) return;
    const cursorDate = fromEpochDay(Math.floor(cursorMinute / MINUTES_PER_DAY));
    if (cursorDate !== selectedDate) store.dispatch(dateScrubbed(cursorDate));
    const [from, to] = [wrapMinute(previousCursorMinute), wrapMinute(cursorMinute)];
    const isCrossed = (edgeMinute: number) => from < edgeMinute !== to < edgeMinute;
    const hasPassedEdge = timedEntries.some(
      ({ startMinute, endMinute }) => isCrossed(startMinute) || isCrossed(endMinute),
    );
    if (hasPassedEdge || Math.floor(from / 60) !== Math.floor(to / 60)) services.haptics.playTick();
  }

  const scrubbedMinute = wrapMinute(useCursorMinute(cursor, initialCursor, handleStep));
  const isNow = nowMs !== null;
  const minute = isNow ? getMinuteOfDay(nowMs) : scrubbedMinute;
  const text = edit
    ? describeEdit(edit, formatter)
    : describeCenter(getCursorFocus(entries, minute, isNow), minute, nowMs, formatter);
  const { entry } = text;

  function stepThroughEntries({ nativeEvent }: AccessibilityActionEvent) {
    const startMinutes = timedEntries.map(({ startMinute }) => snapCursorForward(startMinute));
    const targetMinute =
      nativeEvent.actionName === 'increment'
        ? startMinutes.find((start) => start > minute)
        : startMinutes.findLast((start) => start < minute);
    if (targetMinute !== undefined) onSeek(targetMinute);
  }

  const scale = size / DIAL_SIZE;
  const cursorColor = isNow ? colors.currentTime : colors.text;
  const spokenValue = [formatter.formatMinute(minute), text.overline, text.title, text.detail]
    .filter(Boolean)
    .join(', ');
  const centerSize = 2 * CENTER_RADIUS * scale;

  return (
    <View style={styles.overlay}>
      <View
        accessible
        // `role="slider"` would not give the view the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('wheel.label')}
        aria-valuemin={0}
        aria-valuemax={MINUTES_PER_DAY}
        aria-valuenow={Math.round(minute)}
        aria-valuetext={spokenValue}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={stepThroughEntries}
        style={[styles.cursor, { top: size / 2 - LABEL_RADIUS * scale - PILL_HEIGHT / 2 }]}
      >
        <View style={[styles.pill, { backgroundColor: cursorColor }]}>
          <Text
            testID="cursor-time"
            variant="small"
            color="surface"
            isTabular
            allowFontScaling={false}
            style={styles.pillText}
          >
            {formatter.formatMinute(minute)}
          </Text>
        </View>
        <View
          style={[
            styles.needle,
            {
              height: (LABEL_RADIUS - CENTER_RADIUS) * scale - PILL_HEIGHT / 2,
              backgroundColor: cursorColor,
            },
          ]}
        />
      </View>
      <View testID="wheel-center" style={[styles.center, { width: centerSize, height: centerSize }]}>
        <Pressable
          role={entry ? 'button' : undefined}
          onPress={entry && (() => router.push(`/item/${entry.occurrence.key}`))}
          style={styles.texts}
        >
          <Text
            variant="overline"
            color={text.color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {text.overline}
          </Text>
          <Text
            variant={text.title.length > 10 ? 'headline' : 'title'}
            numberOfLines={2}
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {text.title}
          </Text>
          {text.detail !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {text.detail}
            </Text>
          )}
        </Pressable>
        {isNow || edit ? (
          <Text
            variant="small"
            numberOfLines={2}
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.footnote}
          >
            {text.footnote}
          </Text>
        ) : (
          <Touchable
            hitSlop={SPACING.sm}
            onPress={() => store.dispatch(returnedToNow())}
            style={[styles.backButton, { backgroundColor: colors.primaryContainer }]}
          >
            <Text
              variant="label"
              color="primaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t('wheel.backToNow')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  cursor: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  pill: {
    height: PILL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  pillText: { fontFamily: FONT_FAMILY.extrabold },
  needle: { width: 2.5, borderBottomLeftRadius: 2, borderBottomRightRadius: 2 },
  center: { alignItems: 'center', justifyContent: 'center', gap: 6, pointerEvents: 'box-none' },
  texts: { alignItems: 'center', maxWidth: '92%' },
  footnote: { maxWidth: '84%' },
  backButton: { paddingHorizontal: SPACING.gap, paddingVertical: 6, borderRadius: RADIUS.full },
});
