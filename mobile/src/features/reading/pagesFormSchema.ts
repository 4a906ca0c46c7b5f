import { z } from 'zod';

import { i18n } from '@/lib/i18n/i18n';
import { definitions } from '@/lib/records/schemas';
import { cleanLine } from '@/lib/text/cleanText';
import { createWholeNumberSchema } from '@/lib/text/wholeNumberSchema';

export const MAX_BOOK_TITLE_LENGTH = definitions.ReadingLog.properties.bookTitle.maxLength;

const pageSchema = createWholeNumberSchema(definitions.ReadingLog.properties.endPage, (range) =>
  i18n.t('reading.errors.page', range),
);

export const pagesFormSchema = z
  .object({
    bookTitle: z
      .string()
      .transform(cleanLine)
      .refine((title) => title.length <= MAX_BOOK_TITLE_LENGTH, {
        error: () => i18n.t('reading.errors.titleTooLong', { maximum: MAX_BOOK_TITLE_LENGTH }),
      }),
    startPage: pageSchema,
    // An empty end page means that nothing is read yet.
    endPage: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(pageSchema.nullable()),
  })
  .transform((pages) => ({ ...pages, endPage: pages.endPage ?? pages.startPage }))
  .refine(({ startPage, endPage }) => endPage >= startPage, {
    path: ['endPage'],
    error: () => i18n.t('reading.errors.endBeforeStart'),
  });
