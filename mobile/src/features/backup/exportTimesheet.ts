import { selectFormatter } from '@/features/settings/profile';
import { i18n } from '@/lib/i18n/i18n';
import type { AppThunk } from '@/shell/store';

import { shareExport } from './shareExport';
import { formatTimesheet, listTimesheetRows, type TimesheetFilter } from './timesheet';

/** Shares the tracked time as a CSV file. Shows a toast if there is none or the export fails. */
export function exportTimesheet(filter: TimesheetFilter = {}): AppThunk<Promise<void>> {
  return shareExport(async (_dispatch, getState, { services }) => {
    const { records } = getState();
    const rows = listTimesheetRows(records, filter, services.clock.getNow());
    if (rows.length === 0) return i18n.t('backup.timesheetEmpty');
    return {
      fileName: `kadran-timesheet-${rows[0]?.date}-${rows.at(-1)?.date}.csv`,
      mimeType: 'text/csv',
      content: formatTimesheet(records, rows, selectFormatter(getState())),
    };
  });
}
