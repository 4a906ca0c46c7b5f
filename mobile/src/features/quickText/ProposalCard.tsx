import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useDayPlan } from '@/features/items/hooks';
import { describeRepeat, describeSpan } from '@/features/items/labels';
import { getPlannedSpan } from '@/features/items/occurrence';
import { selectImportedEntries } from '@/features/sources/importedEntries';
import { DayPreview } from '@/features/wheel/DayPreview';
import { useToday } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { getData } from '@/lib/records/queries';
import { MINUTES_PER_DAY } from '@/lib/time/localDate';
import type { DaySegment, MinuteRange } from '@/lib/time/timeSpan';

import { buildProposedItem, type Proposal } from './buildProposal';
import { listBusyEntries, SEARCH_DAY_COUNT } from './freeSlots';

const WHEEL_SIZE = 112;

interface ProposalCardProps {
  proposal: Proposal;
  /** Null while the to-do is selected. */
  slot: DaySegment | null;
  onSelectSlot: (slot: DaySegment | null) => void;
}

function Note({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color="primaryText" />
      <Text variant="caption" style={styles.texts}>
        {text}
      </Text>
    </View>
  );
}

/** Explains a slot on a later date than requested, and names the events that it overlaps. */
function SlotNotes({
  proposal: { todo, slots, slotSource },
  slot,
}: {
  proposal: Proposal;
  slot: DaySegment;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const entries = useDayPlan(slot.date);
  const importedEntries = useAppSelector((state) => selectImportedEntries(state, slot.date));
  const overlapsSlot = (range: MinuteRange | null) =>
    range !== null && range.startMinute < slot.endMinute && slot.startMinute < range.endMinute;
  const ownTitles = listBusyEntries(entries)
    .filter(overlapsSlot)
    .map(({ occurrence }) => occurrence.title);
  const importedTitles = importedEntries.filter(({ range }) => overlapsSlot(range)).map(({ title }) => title);

  return (
    <>
      {slotSource === 'fallback' && (
        <Note icon="alert-circle-outline" text={t('quickText.noSlot', { dayCount: SEARCH_DAY_COUNT })} />
      )}
      {slots[0].date !== todo.startDate && (
        <Note icon="arrow-redo-outline" text={t('quickText.dayFull', { date: formatDate(todo.startDate) })} />
      )}
      {ownTitles.length > 0 && (
        <Note icon="layers-outline" text={t('quickText.overlapsOwn', { titles: ownTitles.join(', ') })} />
      )}
      {importedTitles.length > 0 && (
        <Note
          icon="calendar-outline"
          text={t('quickText.overlapsImported', { titles: importedTitles.join(', ') })}
        />
      )}
    </>
  );
}

/** The item that Add would save, with the other starts to choose from. */
export function ProposalCard({ proposal, slot, onSelectSlot }: ProposalCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const item = buildProposedItem(proposal, slot);
  const entries = useDayPlan(item.startDate);
  const project = useAppSelector(({ records }) =>
    item.projectId ? getData(records, 'project', item.projectId) : null,
  );
  const span = getPlannedSpan(item);
  const duration = formatter.formatDuration(item.durationMin ?? 0);
  const isFirstFreeSlot = proposal.slotSource === 'free' && slot === proposal.slots[0];
  const details = [
    formatter.formatRelativeDate(item.startDate, today),
    span && duration,
    item.kind !== 'general' && t(`common.kinds.${item.kind}`),
    project?.name,
  ];

  function describeSlot({ date, startMinute }: DaySegment): string {
    const time = formatter.formatMinute(startMinute);
    return date === proposal.slots[0].date ? time : `${formatter.formatDate(date, 'weekdayShort')} ${time}`;
  }

  return (
    <Card testID="proposal">
      <View style={styles.summary}>
        <View aria-live="polite" style={styles.texts}>
          <Text variant="overline" color="primaryText">
            {isFirstFreeSlot ? t('quickText.firstFreeSlot') : t(`items.types.${item.type}`)}
          </Text>
          <Text variant="title" color={item.title ? 'text' : 'textSecondary'} numberOfLines={2}>
            {item.title || t('items.title')}
          </Text>
          {span && <Text variant="headline">{describeSpan(span, formatter)}</Text>}
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <DayPreview
          size={WHEEL_SIZE}
          date={item.startDate}
          entries={entries}
          highlight={slot ? { ...slot, endMinute: Math.min(slot.endMinute, MINUTES_PER_DAY) } : undefined}
        />
      </View>
      {item.repeat !== 'none' && (
        <Note icon="repeat" text={t('quickText.repeats', { pattern: describeRepeat(item, formatter) })} />
      )}
      {slot && <SlotNotes proposal={proposal} slot={slot} />}
      {slot && proposal.isDurationLearned && (
        <Note icon="sparkles" text={t('quickText.learnedLength', { duration })} />
      )}
      <Divider />
      <ChipRow>
        {proposal.slots.map((option) => (
          <Chip
            key={`${option.date}/${option.startMinute}`}
            label={describeSlot(option)}
            isSelected={option === slot}
            onPress={() => onSelectSlot(option)}
          />
        ))}
        <Chip label={t('items.types.todo')} isSelected={slot === null} onPress={() => onSelectSlot(null)} />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  note: { flexDirection: 'row', gap: SPACING.sm },
});
