import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { OptionSheet, type Option } from './OptionSheet';

interface SelectRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A button under the options, such as "New project". */
  action?: { label: string; onPress: () => void };
}

/** A list row that shows the selected option and opens a sheet with all of them. */
export function SelectRow<Value>({ icon, title, options, value, onChange, action }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];

  function runAction() {
    setIsOpen(false);
    action?.onPress();
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            action && <Button variant="secondary" icon="add" label={action.label} onPress={runAction} />
          }
        />
      )}
    </>
  );
}
