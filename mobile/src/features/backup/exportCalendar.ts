import { i18n } from '@/lib/i18n/i18n';
import { getLocalDate } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import { formatCalendar, listCalendarComponents } from './planCalendar';
import { shareExport } from './shareExport';

/** Shares the plan as an iCalendar file. */
export function exportCalendar(): AppThunk<Promise<void>> {
  return shareExport(async (_dispatch, getState, { services }) => {
    const nowMs = services.clock.getNow();
    const components = listCalendarComponents(getState().records, nowMs);
    if (components.length === 0) return i18n.t('backup.calendarEmpty');
    const fileName = `kadran-plan-${getLocalDate(nowMs)}.ics`;
    return { fileName, mimeType: 'text/calendar', content: formatCalendar(components) };
  });
}
