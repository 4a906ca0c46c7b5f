import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { commitWithUndo } from '@/components/feedback/toast';
import { useRuntime } from '@/contexts/RuntimeContext';
import { commitChanges } from '@/lib/records/commitChanges';
import { getData } from '@/lib/records/queries';
import type { Item, Records } from '@/lib/records/types';

import { createItem } from './createItem';
import type { SeriesScope } from './editChanges';
import { ItemForm } from './form/ItemForm';
import { buildEditChanges, listEditScopes } from './itemEdit';
import { pickPlanFields, type Occurrence } from './occurrence';
import { OccurrenceRoute, type OccurrenceScreenProps } from './OccurrenceRoute';
import { getRepeatWeekdays } from './recurrence';
import { ScopeSheet } from './ScopeSheet';

const DEFAULT_TIME = '09:00';

function buildInitialItem(records: Records, occurrence: Occurrence): Item {
  const storedItem = getData(records, 'item', occurrence.itemId);
  const item = createItem({ ...storedItem, ...pickPlanFields(occurrence) });
  // Explicit, since a weekly repeat without weekdays would follow the date of a moved occurrence.
  return { ...item, weekdays: storedItem?.repeat === 'weekly' ? getRepeatWeekdays(storedItem) : [] };
}

interface Submission {
  draft: Item;
  scopes: SeriesScope[];
  closeForm: () => void;
}

function EditItemForm({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const { store, services } = useRuntime();
  const [initialItem] = useState(() => buildInitialItem(store.getState().records, occurrence));
  const [newItemId] = useState(services.system.createId);
  const [submission, setSubmission] = useState<Submission | null>(null);

  function buildChanges(draft: Item, scope: SeriesScope) {
    return buildEditChanges(store.getState().records, { occurrence, draft, scope, newItemId });
  }

  function saveSeriesEdit({ draft, closeForm }: Submission, scope: SeriesScope) {
    setSubmission(null);
    closeForm();
    store.dispatch(commitWithUndo(buildChanges(draft, scope), t('items.saved', { title: draft.title })));
  }

  function submitDraft(draft: Item, closeForm: () => void) {
    if (occurrence.occurrenceDate === null) {
      closeForm();
      store.dispatch(commitChanges(buildChanges(draft, 'all')));
      return;
    }
    const scopes = listEditScopes(store.getState().records, occurrence, draft);
    if (scopes.length > 0) setSubmission({ draft, scopes, closeForm });
    else closeForm();
  }

  return (
    <ItemForm mode="edit" initialItem={initialItem} defaultTime={DEFAULT_TIME} onSubmit={submitDraft}>
      {submission && (
        <ScopeSheet
          title={t('items.editScopeTitle')}
          scopes={submission.scopes}
          onSelect={(scope) => saveSeriesEdit(submission, scope)}
          onClose={() => setSubmission(null)}
        />
      )}
    </ItemForm>
  );
}

export function EditItemScreen() {
  return <OccurrenceRoute>{(occurrence) => <EditItemForm occurrence={occurrence} />}</OccurrenceRoute>;
}
