import Toast from 'react-native-toast-message';

import { i18n } from '@/lib/i18n/i18n';
import { commitChanges } from '@/lib/records/commitChanges';
import type { RecordChange } from '@/lib/records/types';
import type { AppThunk } from '@/shell/store';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'message', text1: message, props: { action }, visibilityTime: action ? 6000 : 3500 });
}

/** Commits `changes` and shows `message` with an Undo button that reverts all of them. */
export function commitWithUndo(changes: RecordChange[], message: string): AppThunk {
  return (dispatch) => {
    const undoChanges = dispatch(commitChanges(changes));
    showToast(message, { label: i18n.t('common.undo'), onPress: () => dispatch(commitChanges(undoChanges)) });
  };
}
