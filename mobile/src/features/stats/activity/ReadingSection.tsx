import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRecords } from '@/hooks/useStore';

import { formatMeasure } from '../labels';
import { listBookTotals } from './activityRecords';
import { CollapsibleList } from './CollapsibleList';
import type { KindSectionProps } from './types';

export function ReadingSection({ history }: KindSectionProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const records = useRecords();
  const books = useMemo(() => listBookTotals(records, history), [records, history]);
  return (
    <CollapsibleList
      testID="books"
      title={t('stats.activity.books')}
      rows={books}
      renderRow={({ title, pageCount, sessionCount }) => (
        <ListRow
          key={title}
          icon="bookmark-outline"
          title={title || t('stats.activity.untitledBook')}
          description={formatMeasure('sessions', sessionCount, formatter)}
          value={formatMeasure('pages', pageCount, formatter)}
        />
      )}
    />
  );
}
