import { createContext, use } from 'react';

import { createFormatter, type Formatter } from '@/lib/i18n/formatter';

export const FormatterContext = createContext(
  createFormatter({ language: 'en', regionCode: null, uses24HourClock: true, firstWeekday: 1 }),
);

export function useFormatter(): Formatter {
  return use(FormatterContext);
}
