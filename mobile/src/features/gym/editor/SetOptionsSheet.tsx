import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { describeSetPosition } from '../labels';
import { getSetNumber } from '../setOrder';
import type { SetEntry } from '../workout';
import { moveSet, updateEntry, updateSets, type Direction } from '../workoutEdits';
import { ActionRow } from './ActionRow';
import type { EntryEditorProps } from './types';

const SIDES = ['L', 'both', 'R'] as const;

interface SetOptionsSheetProps extends EntryEditorProps {
  set: SetEntry;
  onClose: () => void;
}

export function SetOptionsSheet({
  workout,
  entry,
  set,
  onChange,
  onDeleteSets,
  onClose,
}: SetOptionsSheetProps) {
  const { t } = useTranslation();
  const { sets } = entry;

  function moveAndClose(direction: Direction) {
    onClose();
    onChange(updateEntry(workout, entry, { sets: moveSet(sets, set, direction) }));
  }

  function deleteSet() {
    onClose();
    onDeleteSets([set.id], t('gym.set.deleted'));
  }

  return (
    <BottomSheet title={describeSetPosition(set, getSetNumber(sets, set))} onClose={onClose}>
      <SegmentedControl
        options={SIDES.map((value) => ({ value, label: t(`gym.set.sides.${value}`) }))}
        value={set.side}
        onChange={(side) => onChange(updateSets(workout, [set.id], { side }))}
      />
      <ListCard>
        <SwitchRow
          icon="flame-outline"
          title={t('gym.set.warmup')}
          description={t('gym.set.warmupHint')}
          isOn={set.isWarmup}
          onChange={(isWarmup) => onChange(updateSets(workout, [set.id], { isWarmup }))}
        />
        {set !== sets[0] && (
          <ActionRow icon="arrow-up" title={t('gym.moveUp')} onPress={() => moveAndClose(-1)} />
        )}
        {set !== sets.at(-1) && (
          <ActionRow icon="arrow-down" title={t('gym.moveDown')} onPress={() => moveAndClose(1)} />
        )}
        <ActionRow icon="trash-outline" title={t('gym.set.delete')} titleColor="error" onPress={deleteSet} />
      </ListCard>
    </BottomSheet>
  );
}
