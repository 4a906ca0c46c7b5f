import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { commitWithUndo } from '@/components/feedback/toast';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, ListCard } from '@/components/ui/Card';
import { IconTile, KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { FONT_FAMILY, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/RuntimeContext';
import { putItem } from '@/features/items/editChanges';
import { getTitleError } from '@/features/items/form/itemFormSchema';
import { StartActivityCard } from '@/features/timers/StartActivityCard';
import { revealDate } from '@/features/wheel/wheelSlice';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { getLocalDate } from '@/lib/time/localDate';

import { buildProposal, buildProposedItem, completeTitle, type Proposal } from './buildProposal';
import { ProposalCard } from './ProposalCard';
import { SuggestionRow } from './SuggestionRow';
import { listTitleSuggestions } from './titleHistory';
import { usePlanningContext } from './usePlanningContext';

const EXAMPLES = [
  { name: 'length', icon: 'hourglass-outline' },
  { name: 'time', icon: 'time-outline' },
  { name: 'repeat', icon: 'repeat' },
] as const;

function Examples({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('quickText.examplesTitle')} />
      <ListCard>
        {EXAMPLES.map(({ name, icon }) => {
          const text = t(`quickText.examples.${name}`);
          return (
            <ListRow key={name} icon={icon} title={text} trailing={null} onPress={() => onSelect(text)} />
          );
        })}
      </ListCard>
    </>
  );
}

export function QuickTextScreen() {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const context = usePlanningContext();
  const selectedDate = useAppSelector((state) => state.wheel.selectedDate);
  const [text, setText] = useState('');
  const [completedTitle, setCompletedTitle] = useState('');
  /** Null selects the to-do. */
  const [slotIndex, setSlotIndex] = useState<number | null>(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // The saved item fills its slot, so the proposal is frozen while the screen closes.
  const [savedProposal, setSavedProposal] = useState<Proposal | null>(null);
  const isEmpty = text.trim() === '';
  const guard = useDiscardGuard(!isEmpty);

  const proposal = useMemo(
    () => savedProposal ?? buildProposal(text, context, { language, selectedDate, completedTitle }),
    [savedProposal, text, context, language, selectedDate, completedTitle],
  );
  const slot = slotIndex === null ? null : (proposal.slots[slotIndex] ?? proposal.slots[0]);
  const item = buildProposedItem(proposal, slot);
  const titleError = getTitleError(item.title);
  const suggestions = listTitleSuggestions(context.records, item.title, getLocalDate(context.nowMs)).filter(
    ({ title }) => title !== item.title && text.includes(item.title),
  );

  function applySuggestion(title: string) {
    setText(completeTitle(text, item.title, title));
    setCompletedTitle(title);
  }

  function saveItem() {
    setIsSubmitted(true);
    if (titleError || savedProposal) return;
    setSavedProposal(proposal);
    dispatch(commitWithUndo([putItem(system.createId(), item)], t('quickText.added', { title: item.title })));
    dispatch(revealDate(item.startDate));
    guard.allowLeaving();
    goBack();
  }

  function openForm() {
    const { title, type, kind, repeat, durationMin, projectId, templateId, startDate, startTime, weekdays } =
      item;
    const params = {
      title,
      type,
      kind,
      repeat,
      durationMin,
      projectId,
      templateId,
      date: startDate,
      time: startTime,
      weekdays: weekdays.join(''),
    };
    guard.allowLeaving();
    router.replace({
      pathname: '/item/new',
      params: Object.fromEntries(Object.entries(params).filter(([, value]) => value)),
    });
  }

  return (
    <Screen
      testID="quick-text"
      header={<StackHeader leadingAction="cancel" title={t('quickText.title')} />}
      footer={
        !isEmpty && (
          <ButtonRow>
            <Button variant="secondary" label={t('common.edit')} onPress={openForm} />
            <Button label={t('quickText.add')} onPress={saveItem} />
          </ButtonRow>
        )
      }
    >
      <Card style={styles.inputCard}>
        <View style={styles.inputRow}>
          {item.kind === 'general' ? (
            <IconTile icon="flash" color="primary" />
          ) : (
            <KindTile kind={item.kind} />
          )}
          <View style={styles.field}>
            <TextField
              isPlain
              isLabelHidden
              autoFocus
              label={t('quickText.fieldLabel')}
              placeholder={t('quickText.placeholder')}
              returnKeyType="done"
              submitBehavior={isEmpty ? 'blurAndSubmit' : 'submit'}
              value={text}
              onChangeText={setText}
              onSubmitEditing={isEmpty ? undefined : saveItem}
              style={styles.input}
            />
          </View>
        </View>
        {!isEmpty && (isSubmitted || item.title !== '') && <FieldError message={titleError} />}
        <SuggestionRow suggestions={suggestions} onSelect={({ title }) => applySuggestion(title)} />
      </Card>
      {isEmpty ? (
        <>
          <StartActivityCard />
          <Examples onSelect={setText} />
        </>
      ) : (
        <ProposalCard
          proposal={proposal}
          slot={slot}
          onSelectSlot={(selectedSlot) => setSlotIndex(selectedSlot && proposal.slots.indexOf(selectedSlot))}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inputCard: { paddingVertical: SPACING.gap, gap: SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  field: { flex: 1 },
  input: { fontFamily: FONT_FAMILY.semibold, fontSize: 17 },
});
