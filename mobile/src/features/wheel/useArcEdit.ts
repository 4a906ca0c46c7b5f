import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitWithUndo } from '@/components/feedback/toast';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { buildOccurrenceChanges } from '@/features/items/editChanges';
import { toLocalTime, type LocalDate } from '@/lib/time/localDate';

import { beginArcEdit, dragArcEdit, type ArcEdit } from './arcEdit';
import type { WheelArc } from './wheelLayout';

/** Follows a press and hold on the wheel, and applies its result on release. */
export function useArcEdit(date: LocalDate) {
  const { t } = useTranslation();
  const { formatMinute } = useFormatter();
  const { store, services } = useRuntime();
  const initialEdit = useRef<ArcEdit | null>(null);
  const [edit, setEdit] = useState<ArcEdit | null>(null);

  function applyEdit(initial: ArcEdit, result: ArcEdit) {
    const { startMinute, endMinute } = result;
    if (result.mode === 'add')
      return router.push({ pathname: '/item/new', params: { date, time: toLocalTime(startMinute) } });
    if (startMinute === initial.startMinute && endMinute === initial.endMinute) return;
    const { occurrence } = result.arc.entry;
    const fields =
      result.mode === 'move'
        ? { startTime: toLocalTime(startMinute) }
        : { durationMin: endMinute - startMinute };
    const message = t('wheel.moved', {
      title: occurrence.title,
      times: `${formatMinute(startMinute)} – ${formatMinute(endMinute)}`,
    });
    store.dispatch(
      commitWithUndo(buildOccurrenceChanges(store.getState().records, occurrence, fields), message),
    );
  }

  return {
    edit,
    beginEdit(arc: WheelArc | undefined, minute: number) {
      services.haptics.playPress();
      initialEdit.current = beginArcEdit(arc, minute, date);
      setEdit(initialEdit.current);
    },
    dragEdit(deltaMinutes: number) {
      if (!initialEdit.current) return;
      services.haptics.playTick();
      setEdit(dragArcEdit(initialEdit.current, deltaMinutes));
    },
    endEdit(deltaMinutes: number, isCancelled: boolean) {
      const initial = initialEdit.current;
      initialEdit.current = null;
      setEdit(null);
      if (initial && !isCancelled) applyEdit(initial, dragArcEdit(initial, deltaMinutes));
    },
  };
}
