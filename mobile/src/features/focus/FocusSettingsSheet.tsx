import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { FormSheet } from '@/components/form/FormSheet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch } from '@/hooks/useStore';
import { i18n } from '@/lib/i18n/i18n';
import { definitions } from '@/lib/records/schemas';
import { createWholeNumberSchema } from '@/lib/text/wholeNumberSchema';

import { changeFocusSettings } from './focusActions';
import type { FocusSettings } from './focusSchedule';

const FIELD_NAMES = ['workMin', 'breakMin', 'rounds'] as const;
const PRESETS = [
  { workMin: '15', breakMin: '3' },
  { workMin: '25', breakMin: '5' },
  { workMin: '50', breakMin: '10' },
  { workMin: '90', breakMin: '20' },
];

function createFormSchema(minRoundCount: number) {
  const { workMin, breakMin, rounds } = definitions.FocusRun.properties;
  const getMessage = (range: Record<string, number>) => i18n.t('focus.errors.range', range);
  return z.object({
    workMin: createWholeNumberSchema(workMin, getMessage),
    breakMin: createWholeNumberSchema(breakMin, getMessage),
    rounds: createWholeNumberSchema({ ...rounds, minimum: minRoundCount }, getMessage),
  });
}

interface FocusSettingsSheetProps extends OccurrenceScreenProps {
  settings: FocusSettings;
  /** The rounds that have begun, which cannot be removed. */
  minRoundCount?: number;
  onClose: () => void;
}

export function FocusSettingsSheet({
  occurrence,
  settings,
  minRoundCount = 1,
  onClose,
}: FocusSettingsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createFormSchema(minRoundCount)),
    defaultValues: {
      workMin: String(settings.workMin),
      breakMin: String(settings.breakMin),
      rounds: String(settings.rounds),
    },
  });
  const texts = useWatch({ control });
  const { isDirty } = formState;

  const saveSettings = handleSubmit((values) => {
    if (isDirty) dispatch(changeFocusSettings(occurrence, values));
    onClose();
  });

  function applyPreset({ workMin, breakMin }: (typeof PRESETS)[number]) {
    setValue('workMin', workMin, { shouldDirty: true, shouldValidate: true });
    setValue('breakMin', breakMin, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet title={t('focus.settingsTitle')} isDirty={isDirty} onSave={saveSettings} onClose={onClose}>
      <ChipRow>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.workMin}
            label={`${preset.workMin} / ${preset.breakMin}`}
            accessibilityLabel={t('focus.preset', preset)}
            isSelected={preset.workMin === texts.workMin && preset.breakMin === texts.breakMin}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipRow>
      {FIELD_NAMES.map((name) => (
        <ControlledTextField
          key={name}
          control={control}
          name={name}
          label={t(`focus.fields.${name}`)}
          keyboardType="number-pad"
          selectTextOnFocus
        />
      ))}
    </FormSheet>
  );
}
