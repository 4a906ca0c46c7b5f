import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import type { TimedEntry } from '@/features/items/dayPlan';
import { describeEntry } from '@/features/items/labels';
import type { LocalDate } from '@/lib/time/localDate';

interface OverflowSheetProps {
  date: LocalDate;
  entries: TimedEntry[];
  onClose: () => void;
}

export function OverflowSheet({ date, entries, onClose }: OverflowSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function openEntry(key: string) {
    onClose();
    router.push(`/item/${key}`);
  }

  return (
    <BottomSheet title={t('wheel.overlapping')} onClose={onClose}>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.occurrence.key}
            leading={<KindTile kind={entry.occurrence.kind} />}
            title={entry.occurrence.title}
            description={describeEntry(entry, date, formatter)}
            onPress={() => openEntry(entry.occurrence.key)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
