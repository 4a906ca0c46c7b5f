import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';

import type { ReadingPages } from './readingLogs';

interface BookCardProps {
  pages: ReadingPages;
  onEdit: () => void;
  children: ReactNode;
}

/** The book and its page range, above the session's figures. */
export function BookCard({ pages: { bookTitle, startPage, endPage }, onEdit, children }: BookCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        testID="book"
        leading={<KindTile kind="reading" />}
        title={bookTitle || t('reading.addBook')}
        description={
          endPage > startPage
            ? t('reading.pageRange', { startPage, endPage })
            : t('reading.fromPage', { startPage })
        }
        onPress={onEdit}
      />
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs, gap: SPACING.sm } });
