import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/form/FieldError';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { parseDecimal } from '@/lib/text/parseDecimal';
import { getLocalDate } from '@/lib/time/localDate';

import { DEFAULT_DURATION_MIN } from '../createItem';
import { getPlannedSpan } from '../occurrence';
import { isValidDuration } from './itemFormSchema';
import type { ItemFieldProps } from './types';

const PRESETS_MIN = [15, 30, 60, null];

interface LengthTexts {
  hours: string;
  minutes: string;
}

function toLengthTexts(durationMin: number): LengthTexts {
  return { hours: String(Math.floor(durationMin / 60)), minutes: String(durationMin % 60) };
}

/** An empty field counts as 0; text that is not a number gives NaN, which validation rejects. */
function toDurationMin({ hours, minutes }: LengthTexts): number {
  const parsePart = (text: string) => (text.trim() === '' ? 0 : (parseDecimal(text) ?? NaN));
  return Math.round(parsePart(hours) * 60 + parsePart(minutes));
}

export function LengthField({ item, onChange, error }: ItemFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { durationMin } = item;
  const [typedTexts, setTypedTexts] = useState<LengthTexts | null>(null);
  const isTyped = typedTexts !== null && Object.is(toDurationMin(typedTexts), durationMin);
  const isCustom = isTyped || !PRESETS_MIN.includes(durationMin);
  const texts = isTyped ? typedTexts : toLengthTexts(durationMin ?? DEFAULT_DURATION_MIN);

  function changeTexts(changedTexts: LengthTexts) {
    setTypedTexts(changedTexts);
    onChange({ durationMin: toDurationMin(changedTexts) });
  }

  function selectPreset(presetMin: number | null) {
    setTypedTexts(null);
    onChange({ durationMin: presetMin });
  }

  function describeEnd(): string {
    if (durationMin === null) return t('items.openHint');
    const endMs = isValidDuration(durationMin) && getPlannedSpan(item)?.endMs;
    if (!endMs) return '';
    const endDate = getLocalDate(endMs);
    const datePrefix = endDate === item.startDate ? '' : `${formatter.formatDate(endDate)} `;
    return t('items.endsAt', { time: datePrefix + formatter.formatInstantTime(endMs) });
  }

  return (
    <>
      <FieldRow label={t('items.length')}>
        <Text variant="caption" color="textSecondary">
          {describeEnd()}
        </Text>
      </FieldRow>
      <ChipRow>
        {PRESETS_MIN.map((presetMin) => {
          const label = presetMin === null ? t('items.open') : formatter.formatDuration(presetMin);
          return (
            <Chip
              key={label}
              label={presetMin !== null && presetMin < 60 ? String(presetMin) : label}
              accessibilityLabel={label}
              isSelected={!isCustom && presetMin === durationMin}
              onPress={() => selectPreset(presetMin)}
            />
          );
        })}
        <Chip label={t('items.otherLength')} isSelected={isCustom} onPress={() => changeTexts(texts)} />
      </ChipRow>
      {isCustom && (
        <ButtonRow>
          {(['hours', 'minutes'] as const).map((part) => (
            <TextField
              key={part}
              selectTextOnFocus
              inputMode={part === 'hours' ? 'decimal' : 'numeric'}
              label={t(`items.${part}`)}
              value={texts[part]}
              onChangeText={(text) => changeTexts({ ...texts, [part]: text })}
            />
          ))}
        </ButtonRow>
      )}
      <FieldError message={error} />
    </>
  );
}
