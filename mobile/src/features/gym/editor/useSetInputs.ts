import { useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';

import { hasValues, isCompleted, type SetEntry } from '../workout';
import { listLinkedSetIds } from '../workoutEdits';
import { formatSetInput, parseSetInput, type SetField } from './setInput';

interface Draft {
  text: string;
  isValid: boolean;
  /** The value and the linked sets before the first keystroke. Null once the field has lost the focus. */
  snapshot: { value: number; setIds: string[] } | null;
}

export type SetUpdater = (setIds: string[], fields: Partial<SetEntry>) => void;

/** The typed text of a set's fields. Each valid keystroke is stored; invalid text restores the earlier value. */
export function useSetInputs(sets: SetEntry[], set: SetEntry, onUpdate: SetUpdater) {
  const formatter = useFormatter();
  const [draftByField, setDraftByField] = useState<Partial<Record<SetField, Draft>>>({});
  const [errorField, setErrorField] = useState<SetField | null>(null);
  const amountField: SetField = set.durationSec === null ? 'reps' : 'durationSec';
  const fields: SetField[] = ['weightKg', amountField];

  function changeText(field: SetField, text: string) {
    const snapshot = draftByField[field]?.snapshot ?? {
      value: set[field] ?? 0,
      setIds: listLinkedSetIds(sets, set, field),
    };
    const value = parseSetInput(field, text);
    const isValid = value !== null && (value > 0 || field === 'weightKg' || !isCompleted(set));
    setDraftByField({ ...draftByField, [field]: { text, isValid, snapshot } });
    setErrorField(null);
    onUpdate(snapshot.setIds, { [field]: isValid ? value : snapshot.value });
  }

  function endEditing(field: SetField) {
    const draft = draftByField[field];
    const invalidDraft = draft?.isValid === false ? { ...draft, snapshot: null } : undefined;
    if (invalidDraft) setErrorField(field);
    setDraftByField((drafts) => ({ ...drafts, [field]: drafts[field] && invalidDraft }));
  }

  return {
    fields,
    errorField,
    changeText,
    endEditing,
    getText: (field: SetField) =>
      draftByField[field]?.text ?? formatSetInput(field, set[field] ?? 0, formatter),
    resetInputs() {
      setDraftByField({});
      setErrorField(null);
    },
    /** Returns whether the set can be completed, and shows the reason if it cannot. */
    validateInputs(isTimerRunning: boolean): boolean {
      const invalidField =
        fields.find((field) => draftByField[field]?.isValid === false) ??
        (hasValues(set) || isTimerRunning ? null : amountField);
      setErrorField(invalidField);
      return invalidField === null;
    },
  };
}
