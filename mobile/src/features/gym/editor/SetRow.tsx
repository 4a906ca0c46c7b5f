import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addAlpha } from '@/constants/colors';
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTheme } from '@/contexts/ThemeContext';

import { abbreviateSetPosition, describeSet, describeSetPosition } from '../labels';
import { getSetNumber } from '../setOrder';
import { isCompleted, pickSetValues, type SetEntry, type SetValues } from '../workout';
import { MAX_VALUE_BY_FIELD } from './setInput';
import { useSetInputs, type SetUpdater } from './useSetInputs';

/** Five columns do not fit a phone's width at a larger text size. */
const MAX_FONT_SCALE = 1.3;

/** What a workout adds to a template's editor. */
export interface SetTracking {
  nextSetId: string | undefined;
  recordSetIds: ReadonlySet<string>;
  /** The set whose timer is running. */
  timedSetId: string | undefined;
  /** Undefined while no timer can start. */
  onStartTimer: ((setId: string) => void) | undefined;
  onToggle: (set: SetEntry) => void;
}

interface SetRowProps {
  sets: SetEntry[];
  set: SetEntry;
  previousSet: SetValues | undefined;
  tracking: SetTracking | undefined;
  onUpdate: SetUpdater;
  onOpenOptions: () => void;
}

export function SetColumnHeaders({ isTimed, hasCheckColumn }: { isTimed: boolean; hasCheckColumn: boolean }) {
  const { t } = useTranslation();
  const columns = ['set', 'previous', 'weightKg', isTimed ? 'durationSec' : 'reps'] as const;
  return (
    <View aria-hidden style={styles.row}>
      {columns.map((column) => (
        <Text
          key={column}
          variant="overline"
          color="textSecondary"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={[styles.header, columnStyles[column]]}
        >
          {t(`gym.columns.${column}`)}
        </Text>
      ))}
      {hasCheckColumn && <View style={columnStyles.check} />}
    </View>
  );
}

export function SetRow({ sets, set, previousSet, tracking, onUpdate, onOpenOptions }: SetRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const inputs = useSetInputs(sets, set, onUpdate);
  const { errorField } = inputs;
  const setNumber = getSetNumber(sets, set);
  const position = describeSetPosition(set, setNumber);
  const isDone = isCompleted(set);
  const isNext = tracking?.nextSetId === set.id;
  const isRecord = tracking?.recordSetIds.has(set.id);
  const inputColor = isDone ? addAlpha(colors.success, 0.12) : colors.surfaceMuted;

  function copyValues(values: SetValues) {
    inputs.resetInputs();
    onUpdate([set.id], pickSetValues(values));
  }

  function toggleSet() {
    if (!isDone && !inputs.validateInputs(tracking?.timedSetId === set.id)) return;
    inputs.resetInputs();
    Keyboard.dismiss();
    tracking?.onToggle(set);
  }

  return (
    <View testID="set-row" style={styles.container}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('gym.set.options', { set: position })}
          hitSlop={{ left: SPACING.sm }}
          onPress={onOpenOptions}
          style={[styles.cell, columnStyles.set]}
        >
          <Text
            variant={set.side === 'both' ? 'bodyStrong' : 'label'}
            color={set.isWarmup ? 'readingText' : 'text'}
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {abbreviateSetPosition(set, setNumber)}
          </Text>
        </Touchable>
        {previousSet ? (
          <Touchable
            aria-label={t('gym.set.usePrevious', { values: describeSet(previousSet, formatter) })}
            onPress={() => copyValues(previousSet)}
            style={[styles.cell, columnStyles.previous]}
          >
            <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {describeSet(previousSet, formatter, true)}
            </Text>
          </Touchable>
        ) : (
          <Text aria-hidden variant="caption" color="textSecondary" isCentered style={columnStyles.previous}>
            –
          </Text>
        )}
        {inputs.fields.map((field) => (
          <View key={field} style={columnStyles[field]}>
            <TextInput
              aria-label={t(`gym.set.fields.${field}`, { set: position })}
              inputMode={field === 'reps' ? 'numeric' : 'decimal'}
              // The number pads of iOS have no return key; this adds a Done button above them.
              returnKeyType="done"
              selectTextOnFocus
              placeholder={field === 'durationSec' ? '0:00' : '0'}
              placeholderTextColor={colors.textSecondary}
              selectionColor={colors.primary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              value={inputs.getText(field)}
              onChangeText={(text) => inputs.changeText(field, text)}
              onBlur={() => inputs.endEditing(field)}
              style={[
                styles.input,
                { color: colors.text, backgroundColor: inputColor },
                field === errorField && { borderColor: colors.error },
              ]}
            />
          </View>
        ))}
        {tracking && (
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            aria-label={t(isRecord ? 'gym.set.completeWithRecord' : 'gym.set.complete', { set: position })}
            onPress={toggleSet}
            style={[
              styles.cell,
              styles.check,
              columnStyles.check,
              { backgroundColor: isDone ? colors[isRecord ? 'reading' : 'focus'] : colors.surfaceMuted },
              isNext && { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
            ]}
          >
            <Icon
              name={isRecord ? 'trophy' : 'checkmark'}
              color={isDone ? 'onPrimary' : isNext ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        )}
      </View>
      {errorField && (
        <FieldError message={t(`gym.set.errors.${errorField}`, { max: MAX_VALUE_BY_FIELD[errorField] })} />
      )}
    </View>
  );
}

const columnStyles = StyleSheet.create({
  set: { width: 36 },
  previous: { flex: 1.3 },
  weightKg: { flex: 1.1 },
  reps: { flex: 1 },
  durationSec: { flex: 1 },
  check: { width: MIN_TOUCH_SIZE },
});

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  header: { fontFamily: FONT_FAMILY.semibold, letterSpacing: 0 },
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  check: { borderRadius: RADIUS.md, borderWidth: 1.5, borderColor: 'transparent' },
  input: {
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
    fontFamily: FONT_FAMILY.bold,
    fontSize: 16,
    textAlign: 'center',
  },
});
