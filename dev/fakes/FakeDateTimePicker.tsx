import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import type { DateTimePickerProps } from '@/services/dateTimePicker/types';

const FORMAT_BY_MODE = {
  date: { label: 'YYYY-MM-DD', schema: z.iso.date() },
  time: { label: 'HH:MM', schema: z.iso.time({ precision: -1 }) },
};

/** Replaces the system picker with a text field. */
export function FakeDateTimePicker({ mode, title, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const { label, schema } = FORMAT_BY_MODE[mode];
  const isValid = schema.safeParse(text).success;

  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          testID="picker-confirm"
          label={t('common.done')}
          isDisabled={!isValid}
          onPress={() => onConfirm(text)}
        />
      }
    >
      <TextField testID="picker-input" label={label} value={text} onChangeText={setText} />
    </BottomSheet>
  );
}
