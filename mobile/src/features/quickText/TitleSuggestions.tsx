import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useFormatter } from '@/contexts/FormatterContext';
import type { ItemFieldProps } from '@/features/items/form/types';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';

import { SuggestionRow } from './SuggestionRow';
import { getLearnedDurationMin, listTitleSuggestions, type TitleDefaults } from './titleHistory';

/** Completes the item form's title from recent items and offers the length learned for it. */
export function TitleSuggestions({ item, onChange }: ItemFieldProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const records = useRecords();
  const today = useToday();
  const { title, durationMin } = item;
  const [initialDurationMin] = useState(durationMin);
  const [completedTitle, setCompletedTitle] = useState(title);
  const suggestions = useMemo(
    () => (title === completedTitle ? [] : listTitleSuggestions(records, title, today)),
    [records, title, completedTitle, today],
  );
  const learnedMin = useMemo(() => getLearnedDurationMin(records, title), [records, title]);

  function applySuggestion(suggestion: TitleDefaults) {
    const suggestedMin = getLearnedDurationMin(records, suggestion.title) ?? suggestion.durationMin;
    setCompletedTitle(suggestion.title);
    onChange({ ...suggestion, durationMin: durationMin === initialDurationMin ? suggestedMin : durationMin });
  }

  return (
    <>
      <SuggestionRow suggestions={suggestions} onSelect={applySuggestion} />
      {learnedMin !== null && learnedMin !== durationMin && (
        <ChipRow>
          <Chip
            icon="sparkles"
            label={t('quickText.learnedLength', { duration: formatDuration(learnedMin) })}
            onPress={() => onChange({ durationMin: learnedMin })}
          />
        </ChipRow>
      )}
    </>
  );
}
