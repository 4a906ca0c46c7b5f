import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { commitWithUndo } from '@/components/feedback/toast';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';
import { useDayPlan } from '@/features/items/hooks';
import { usePlanningContext } from '@/features/quickText/usePlanningContext';
import { DayPreview } from '@/features/wheel/DayPreview';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { getLocalDate } from '@/lib/time/localDate';

import {
  buildReplan,
  getDelayToNow,
  listReplanCandidates,
  type Replan,
  type ReplanChoices,
  type ReplanRow,
} from './buildReplan';
import { DelayCard } from './DelayCard';

const WHEEL_SIZE = 148;
const DEFAULT_DELAY_MIN = 15;

export function ReplanScreen() {
  const { t } = useTranslation();
  const { formatMinute, formatRelativeDate } = useFormatter();
  const dispatch = useAppDispatch();
  const context = usePlanningContext();
  const today = getLocalDate(context.nowMs);
  const candidates = listReplanCandidates(useDayPlan(today), context.nowMs);
  const hasOverdueEvent = getDelayToNow(candidates.remaining, context.nowMs) > 0;
  const defaultDelayMin = candidates.missed.length > 0 ? 0 : DEFAULT_DELAY_MIN;
  const [delay, setDelay] = useState<ReplanChoices['delay']>(hasOverdueEvent ? 'now' : defaultDelayMin);
  const [fixedKeys, setFixedKeys] = useState<string[]>([]);
  // Frozen while the screen closes, so that a second tap cannot shift the shifted plan.
  const [appliedReplan, setAppliedReplan] = useState<Replan | null>(null);
  const replan = useMemo(
    () => appliedReplan ?? buildReplan(context, { delay, fixedKeys }),
    [appliedReplan, context, delay, fixedKeys],
  );
  const { missed, remaining, changes } = replan;

  function applyReplan() {
    if (appliedReplan) return;
    setAppliedReplan(replan);
    dispatch(commitWithUndo(changes, t('replan.moved', { count: changes.length })));
    goBack();
  }

  function toggleFixed(key: string) {
    setFixedKeys(
      fixedKeys.includes(key) ? fixedKeys.filter((fixedKey) => fixedKey !== key) : [...fixedKeys, key],
    );
  }

  function describeRow({ entry, target }: ReplanRow): string {
    const time = formatMinute(entry.startMinute);
    if (!target) return t('replan.stays', { time });
    const datePrefix = target.date === today ? '' : `${formatRelativeDate(target.date, today)} `;
    return `${time} → ${datePrefix}${formatMinute(target.startMinute)}`;
  }

  function renderRow(row: ReplanRow) {
    const { key, title, kind } = row.entry.occurrence;
    const isMovable = !fixedKeys.includes(key);
    return (
      <Touchable key={key} role="checkbox" aria-checked={isMovable} onPress={() => toggleFixed(key)}>
        <ListRow
          leading={<KindTile kind={kind} />}
          title={title}
          description={describeRow(row)}
          trailing={
            <Icon
              name={isMovable ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isMovable ? 'primary' : 'textSecondary'}
            />
          }
        />
      </Touchable>
    );
  }

  const header = <StackHeader leadingAction="cancel" title={t('replan.title')} />;
  if (missed.length + remaining.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-done"
          title={t('replan.emptyTitle')}
          description={t('replan.emptyHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      testID="replan"
      header={header}
      footer={
        <Button
          label={changes.length > 0 ? t('replan.apply', { count: changes.length }) : t('replan.emptyTitle')}
          isDisabled={changes.length === 0}
          onPress={applyReplan}
        />
      }
    >
      <DayPreview hasSolidArcs size={WHEEL_SIZE} date={today} entries={replan.previewEntries} />
      {remaining.length > 0 && (
        <>
          <DelayCard
            delay={delay}
            delayMin={replan.delayMin}
            hasOverdueEvent={hasOverdueEvent}
            onChange={setDelay}
          />
          <ListCard>{remaining.map(renderRow)}</ListCard>
        </>
      )}
      {missed.length > 0 && (
        <>
          <SectionTitle title={t('replan.missedTitle')} />
          <ListCard>{missed.map(renderRow)}</ListCard>
        </>
      )}
    </Screen>
  );
}
