import { showToast } from '@/components/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import type { SharedFile } from '@/services/files';
import type { AppThunk } from '@/shell/store';

/**
 * Loads the history, then shares the file that `buildFile` returns. A string result is a message for the user
 * that says why there is no file. A failure is shown as a toast, so the promise never rejects.
 */
export function shareExport(buildFile: AppThunk<Promise<SharedFile | string>>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    try {
      await database.loadHistory();
      const result = await dispatch(buildFile);
      if (typeof result === 'string') showToast(result);
      else await services.files.shareFile(result);
    } catch {
      showToast(i18n.t('backup.exportFailed'));
    }
  };
}
