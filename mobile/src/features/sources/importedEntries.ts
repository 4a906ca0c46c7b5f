import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';
import type { LocalDate } from '@/lib/time/localDate';
import type { MinuteRange } from '@/lib/time/timeSpan';
import type { RootState } from '@/shell/store';

/** An event from a visible source, on one date. */
export interface ImportedEntry {
  key: string;
  title: string;
  icon: IconName;
  color: ColorName;
  /** Null for an all-day event or an unconfirmed kick-off. */
  range: MinuteRange | null;
  isPublicHoliday: boolean;
  /** The route of its read-only detail screen. */
  href: string;
}

const NO_ENTRIES: ImportedEntry[] = [];

/** The array is reused until the sources change. */
export function selectImportedEntries(_state: RootState, _date: LocalDate): ImportedEntry[] {
  return NO_ENTRIES;
}
