import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { FONT_FAMILY, SPACING } from '@/constants/theme';
import { TitleSuggestions } from '@/features/quickText/TitleSuggestions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { goBack } from '@/lib/navigation';
import type { Item } from '@/lib/records/types';

import { createItemFormSchema } from './itemFormSchema';
import { KindField } from './KindField';
import { OptionFields } from './OptionFields';
import { ScheduleFields } from './ScheduleFields';

interface ItemFormProps {
  mode: 'new' | 'edit';
  initialItem: Item;
  /** The time that an item without one gets when it needs one. */
  defaultTime: string;
  /** Call `closeForm` once the item is saved. */
  onSubmit: (item: Item, closeForm: () => void) => void;
  children?: ReactNode;
}

export function ItemForm({ mode, initialItem, defaultTime, onSubmit, children }: ItemFormProps) {
  const { t } = useTranslation();
  const { control, setValue, handleSubmit, formState } = useForm<Item>({
    defaultValues: initialItem,
    resolver: zodResolver(createItemFormSchema(initialItem.repeatUntil)),
  });
  const { errors, isDirty, isSubmitted, submitCount } = formState;
  const item = useWatch({ control }) as Item;
  const guard = useDiscardGuard(isDirty);
  const titleInput = useRef<TextInput>(null);
  const hasTitleError = errors.title !== undefined;

  // Focusing scrolls the title and its message into view.
  useEffect(() => {
    if (hasTitleError) titleInput.current?.focus();
  }, [hasTitleError, submitCount]);

  function changeFields(fields: Partial<Item>) {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name as keyof Item, value, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  function changeType(type: Item['type']) {
    const isTimeUntouched = mode === 'new' && item.startTime === defaultTime;
    changeFields({
      type,
      startTime: type === 'todo' && isTimeUntouched ? null : (item.startTime ?? defaultTime),
    });
  }

  function closeForm() {
    guard.allowLeaving();
    // An edit can give the occurrence a new key, so the detail screen under the form closes too.
    if (mode === 'edit' && router.canDismiss()) router.dismissAll();
    else goBack();
  }

  const fieldProps = { item, onChange: changeFields };
  const hasOtherError = !hasTitleError && Object.keys(errors).length > 0;

  return (
    <Screen
      testID="item-form"
      header={<StackHeader leadingAction="cancel" title={t(`items.${mode}Title`)} />}
      footer={
        <>
          {hasOtherError && <FieldError message={t('items.errors.summary')} />}
          <Button
            label={t('common.save')}
            onPress={() => void handleSubmit((validItem) => onSubmit(validItem, closeForm))()}
          />
        </>
      }
    >
      <SegmentedControl
        options={(['event', 'todo'] as const).map((value) => ({ value, label: t(`items.types.${value}`) }))}
        value={item.type}
        onChange={changeType}
      />
      <Card>
        <View style={styles.titleRow}>
          <KindTile kind={item.kind} />
          <View style={styles.titleField}>
            <TextField
              ref={titleInput}
              isPlain
              isLabelHidden
              autoFocus={initialItem.title === ''}
              label={t('items.title')}
              placeholder={t('items.title')}
              returnKeyType="done"
              value={item.title}
              onChangeText={(title) => changeFields({ title })}
              style={styles.titleInput}
            />
          </View>
        </View>
        <FieldError message={errors.title?.message} />
        {mode === 'new' && <TitleSuggestions {...fieldProps} />}
      </Card>
      <ScheduleFields {...fieldProps} defaultTime={defaultTime} error={errors.durationMin?.message} />
      <KindField {...fieldProps} />
      <OptionFields {...fieldProps} error={errors.repeatUntil?.message} />
      <Card>
        <TextField
          multiline
          label={t('items.notes')}
          value={item.notes}
          onChangeText={(notes) => changeFields({ notes })}
          error={errors.notes?.message}
        />
      </Card>
      <DiscardSheet guard={guard} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titleField: { flex: 1 },
  titleInput: { fontFamily: FONT_FAMILY.bold, fontSize: 19 },
});
