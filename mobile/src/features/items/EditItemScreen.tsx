import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { Item, Records } from '@/lib/records/types';

import { createItem } from './createItem';
import { buildEditChanges, type SeriesScope } from './editChanges';
import { ItemForm } from './form/ItemForm';
import { pickPlanFields, type Occurrence } from './occurrence';
import { OccurrenceRoute, type OccurrenceScreenProps } from './OccurrenceRoute';
import { getRepeatWeekdays } from './recurrence';
import { ScopeSheet, SERIES_SCOPES } from './ScopeSheet';

const DEFAULT_TIME = '09:00';

function buildInitialItem(records: Records, occurrence: Occurrence): Item {
  const storedItem = getData(records, 'item', occurrence.itemId);
  const item = createItem({ ...storedItem, ...pickPlanFields(occurrence) });
  // An occurrence can lie after the end of its series if it was moved or has a status; the form must accept that.
  const hasEnded = item.repeatUntil !== null && item.repeatUntil < item.startDate;
  const weekdays = storedItem?.repeat === 'weekly' ? getRepeatWeekdays(storedItem) : [];
  return { ...item, weekdays, repeatUntil: hasEnded ? item.startDate : item.repeatUntil };
}

/** The type and the repeat rule belong to the series, so changing them rules out "this one". */
function listScopes(initialItem: Item, draft: Item): SeriesScope[] {
  const isMoved = draft.startDate !== initialItem.startDate;
  const isRuleChanged =
    draft.type !== initialItem.type ||
    draft.repeat !== initialItem.repeat ||
    draft.repeatUntil !== initialItem.repeatUntil ||
    (!isMoved && String(draft.weekdays) !== String(initialItem.weekdays));
  return SERIES_SCOPES.filter((scope) => scope !== 'this' || !isRuleChanged);
}

function EditItemForm({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const [initialItem] = useState(() => buildInitialItem(store.getState().records, occurrence));
  const [newItemId] = useState(services.system.createId);
  const [submission, setSubmission] = useState<{ draft: Item; closeForm: () => void } | null>(null);

  function saveEdit(draft: Item, scope: SeriesScope, closeForm: () => void) {
    setSubmission(null);
    closeForm();
    store.dispatch(
      commitChanges(buildEditChanges(store.getState().records, { occurrence, draft, scope, newItemId })),
    );
  }

  function submitDraft(draft: Item, closeForm: () => void) {
    if (occurrence.occurrenceDate) setSubmission({ draft, closeForm });
    else saveEdit(draft, 'all', closeForm);
  }

  return (
    <ItemForm mode="edit" initialItem={initialItem} defaultTime={DEFAULT_TIME} onSubmit={submitDraft}>
      {submission && (
        <ScopeSheet
          title={t('items.editScopeTitle')}
          scopes={listScopes(initialItem, submission.draft)}
          onSelect={(scope) => saveEdit(submission.draft, scope, submission.closeForm)}
          onClose={() => setSubmission(null)}
        />
      )}
    </ItemForm>
  );
}

export function EditItemScreen() {
  return <OccurrenceRoute>{(occurrence) => <EditItemForm occurrence={occurrence} />}</OccurrenceRoute>;
}
