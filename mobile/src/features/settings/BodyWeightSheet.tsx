import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { bodyWeightFormSchema, MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './bodyWeight';
import { selectProfile, updateProfile } from './profile';

export function BodyWeightSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatNumber } = useFormatter();
  const { weightKg } = useAppSelector(selectProfile);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bodyWeightFormSchema),
    defaultValues: { weightKg: weightKg === null ? '' : formatNumber(weightKg, 2) },
  });
  const { field, fieldState } = useController({ control, name: 'weightKg' });
  const saveWeight = handleSubmit((fields) => {
    if (fields.weightKg !== weightKg) dispatch(updateProfile(fields));
    onClose();
  });

  return (
    <BottomSheet
      title={t('settings.weight.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveWeight} />}
    >
      <Text color="textSecondary">{t('settings.weight.hint')}</Text>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="decimal"
        label={t('settings.weight.label')}
        value={field.value}
        error={fieldState.error && t('settings.weight.error', { min: MIN_WEIGHT_KG, max: MAX_WEIGHT_KG })}
        onChangeText={field.onChange}
        onSubmitEditing={saveWeight}
      />
    </BottomSheet>
  );
}
