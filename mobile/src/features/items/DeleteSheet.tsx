import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/feedback/ConfirmSheet';
import { showToast } from '@/components/feedback/toast';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { commitChanges } from '@/lib/records/commitChanges';

import { buildDeletion } from './deleteChanges';
import { SERIES_SCOPES, type SeriesScope } from './editChanges';
import type { OccurrenceScreenProps } from './OccurrenceRoute';
import { ScopeSheet } from './ScopeSheet';

/** Confirms a deletion, then leaves the screen. */
export function DeleteSheet({ occurrence, onClose }: OccurrenceScreenProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const title = t('items.deleteTitle', { title: occurrence.title });

  function describeScope(scope: SeriesScope): string | undefined {
    const { finishedCount } = buildDeletion(records, occurrence, scope);
    return finishedCount > 0 ? t('items.deleteFinished', { count: finishedCount }) : undefined;
  }

  function deleteScope(scope: SeriesScope) {
    onClose();
    goBack();
    dispatch(commitChanges(buildDeletion(records, occurrence, scope).changes));
    showToast(t('items.deleted', { title: occurrence.title }));
  }

  return occurrence.occurrenceDate ? (
    <ScopeSheet
      isDestructive
      title={title}
      scopes={SERIES_SCOPES}
      describeScope={describeScope}
      onSelect={deleteScope}
      onClose={onClose}
    />
  ) : (
    <ConfirmSheet
      title={title}
      message={describeScope('all')}
      confirmLabel={t('common.delete')}
      onConfirm={() => deleteScope('all')}
      onCancel={onClose}
    />
  );
}
