import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppSelector } from '@/hooks/useStore';
import { getRecordKey } from '@/lib/records/queries';
import type { StoredRecord } from '@/lib/records/types';
import { getLocalDate } from '@/lib/time/localDate';

import { selectOutbox } from './pendingRecords';

const MAX_ROW_COUNT = 5;

function getRecordName({ data }: StoredRecord): string | null {
  if (data && 'title' in data) return data.title;
  return data && 'name' in data ? data.name : null;
}

export function RejectedRecords() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { rejected } = useAppSelector(selectOutbox);
  if (rejected.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('account.rejected.title')} />
      <ListCard>
        {rejected.slice(0, MAX_ROW_COUNT).map(({ record, code }) => {
          const date = formatDate(getLocalDate(Date.parse(record.updatedAt)), 'dayMonth');
          const isOneOffItem = record.collection === 'item' && record.data?.repeat === 'none';
          return (
            <ListRow
              key={getRecordKey(record)}
              title={getRecordName(record) || t('account.rejected.unnamed', { date })}
              description={t(`account.rejected.${code}`)}
              onPress={isOneOffItem ? () => router.push(`/item/${record.id}`) : undefined}
            />
          );
        })}
        {rejected.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('account.rejected.more', { number: formatNumber(rejected.length - MAX_ROW_COUNT) })}
            titleColor="textSecondary"
          />
        )}
      </ListCard>
    </>
  );
}
