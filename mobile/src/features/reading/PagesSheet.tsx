import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { FormSheet } from '@/components/form/FormSheet';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { commitChanges } from '@/lib/records/commitChanges';

import { MAX_BOOK_TITLE_LENGTH, pagesFormSchema } from './pagesFormSchema';
import { listBookmarks, putReadingLog, type Bookmark, type ReadingPages } from './readingLogs';

const RECENT_BOOK_COUNT = 4;

interface PagesSheetProps extends OccurrenceScreenProps {
  pages: ReadingPages;
  onClose: () => void;
}

export function PagesSheet({ occurrence, pages, onClose }: PagesSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const recentBooks = useMemo(
    () =>
      listBookmarks(records, occurrence)
        .filter(({ bookTitle }) => bookTitle !== '')
        .slice(0, RECENT_BOOK_COUNT),
    [records, occurrence],
  );
  const isOnlyEndPageMissing =
    occurrence.status === 'done' && pages.bookTitle !== '' && pages.endPage === pages.startPage;
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(pagesFormSchema),
    defaultValues: {
      bookTitle: pages.bookTitle,
      startPage: String(pages.startPage),
      endPage: pages.endPage > pages.startPage ? String(pages.endPage) : '',
    },
  });

  const savePages = handleSubmit((values) => {
    dispatch(commitChanges([putReadingLog(occurrence, values)]));
    onClose();
  });

  const continueBook = ({ bookTitle, page }: Bookmark) =>
    reset({ bookTitle, startPage: String(page), endPage: '' }, { keepDefaultValues: true });

  return (
    <FormSheet
      title={t('reading.sheetTitle')}
      isDirty={formState.isDirty}
      onSave={savePages}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="bookTitle"
        label={t('reading.book')}
        placeholder={t('reading.bookPlaceholder')}
        maxLength={MAX_BOOK_TITLE_LENGTH}
      />
      {recentBooks.length > 0 && (
        <ChipRow>
          {recentBooks.map((bookmark) => (
            <Chip
              key={bookmark.bookTitle}
              icon="bookmark-outline"
              label={bookmark.bookTitle}
              onPress={() => continueBook(bookmark)}
            />
          ))}
        </ChipRow>
      )}
      <ButtonRow>
        {(['startPage', 'endPage'] as const).map((name) => (
          <ControlledTextField
            key={name}
            control={control}
            name={name}
            label={t(`reading.${name}`)}
            keyboardType="number-pad"
            autoFocus={name === 'endPage' && isOnlyEndPageMissing}
            selectTextOnFocus
            onSubmitEditing={savePages}
          />
        ))}
      </ButtonRow>
    </FormSheet>
  );
}
