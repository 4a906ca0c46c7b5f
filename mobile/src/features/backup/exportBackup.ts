import { i18n } from '@/lib/i18n/i18n';
import { getLocalDate } from '@/lib/time/localDate';
import type { AppThunk } from '@/shell/store';

import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from './backupFormat';
import { createBackup } from './createBackup';
import type { ProgressListener } from './progress';
import { shareExport } from './shareExport';

/** Shares a backup file, unless it is too large to be restored. */
export function exportBackup(onProgress: ProgressListener): AppThunk<Promise<void>> {
  return shareExport(async (dispatch, _getState, { services }) => {
    const content = await dispatch(createBackup(onProgress));
    if (new TextEncoder().encode(content).length > MAX_BACKUP_BYTES) {
      return i18n.t('backup.backupTooLarge', { limit: MAX_BACKUP_MEGABYTES });
    }
    const fileName = `kadran-backup-${getLocalDate(services.clock.getNow())}.json`;
    return { fileName, mimeType: 'application/json', content };
  });
}
