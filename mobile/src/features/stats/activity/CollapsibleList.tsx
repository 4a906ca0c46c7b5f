import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';

const COLLAPSED_ROW_COUNT = 5;

interface CollapsibleListProps<Row> {
  title: string;
  rows: Row[];
  /** Returns an element with a key. */
  renderRow: (row: Row) => ReactElement;
  testID?: string;
}

/** A titled card that shows its first rows until it is expanded. Renders nothing without rows. */
export function CollapsibleList<Row>({ title, rows, renderRow, testID }: CollapsibleListProps<Row>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListCard testID={testID}>
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map(renderRow)}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="ghost"
            size="small"
            label={
              isExpanded ? t('stats.activity.showFewer') : t('stats.activity.showAll', { count: rows.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListCard>
    </>
  );
}
