import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  return (
    <ListCard>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onSelect(option.value)}
          style={styles.option}
        >
          <Text variant="bodyStrong" style={styles.label}>
            {option.label}
          </Text>
          {option.value === value && <Icon name="checkmark" color="primary" />}
        </Touchable>
      ))}
    </ListCard>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** Closes itself after a selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <OptionList
        options={options}
        value={value}
        onSelect={(selectedValue) => {
          onClose();
          onSelect(selectedValue);
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 50,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
