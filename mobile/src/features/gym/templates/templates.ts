import { i18n } from '@/lib/i18n/i18n';
import { getStoredRecord, listRecords } from '@/lib/records/queries';
import type { LiveRecord, RecordChange, RecordData, Records } from '@/lib/records/types';
import { foldText } from '@/lib/text/foldText';

import { findPreviousSet, listLastSets, type ExerciseHistory } from '../exerciseHistory';
import { getExercise } from '../exercises';
import { createNameSchema } from '../textRules';
import {
  flattenWorkout,
  groupSets,
  hasValues,
  MAX_SET_COUNT,
  pickSetValues,
  type TemplateSet,
  type Workout,
} from '../workout';

export function listTemplates(records: Records, localeTag: string): LiveRecord<'template'>[] {
  return [...listRecords(records, 'template')].sort((first, second) =>
    first.data.name.localeCompare(second.data.name, localeTag),
  );
}

export function putTemplate(templateId: string, name: string, workout: Workout): RecordChange {
  const sets = flattenWorkout(workout)
    .slice(0, MAX_SET_COUNT)
    .map(({ id, completedAt, ...set }) => set);
  return { collection: 'template', id: templateId, data: { name, sets } };
}

/** Set ids derive from `idPrefix`, so two phones that start the same occurrence write the same records. */
function toWorkout(sets: readonly TemplateSet[], idPrefix: string): Workout {
  return groupSets(sets.map((set, index) => ({ ...set, id: `${idPrefix}-${index}`, completedAt: null })));
}

/**
 * The template's sets with the values of its latest workout, unless the template was saved after that workout.
 * Sets that are still blank take the exercise's last values.
 */
export function buildTemplateWorkout(
  records: Records,
  history: ExerciseHistory,
  templateId: string,
  idPrefix: string,
): Workout {
  const template = getStoredRecord(records, 'template', templateId);
  if (template?.collection !== 'template' || !template.data) return [];
  const savedAtMs = Date.parse(template.updatedAt);
  return toWorkout(template.data.sets, idPrefix).map((group) =>
    group.map((entry) => {
      const templateLog = history
        .get(entry.exerciseId)
        ?.find((log) => log.templateId === templateId && log.startMs >= savedAtMs);
      const lastSets = listLastSets(history, entry.exerciseId);
      const sets = entry.sets.map((set) => {
        const sourceSet =
          findPreviousSet(templateLog?.sets ?? [], entry.sets, set) ??
          (hasValues(set) ? set : findPreviousSet(lastSets, entry.sets, set));
        return { ...set, ...pickSetValues(sourceSet ?? set) };
      });
      return { ...entry, sets };
    }),
  );
}

/** The names of the template's exercises, in order. */
export function describeTemplate(records: Records, { sets }: RecordData<'template'>): string {
  return [...new Set(sets.map(({ exerciseId }) => exerciseId))]
    .map((id) => getExercise(records, id).name)
    .join(', ');
}

/** A template's name must differ from those of all others. */
export function createTemplateNameSchema(records: Records, templateId: string) {
  const takenNames = listRecords(records, 'template').flatMap(({ id, data }) =>
    id === templateId ? [] : data.name,
  );
  return createNameSchema(takenNames, i18n.t('gym.templates.duplicate'));
}

/** `name`, with the lowest number that makes it unique if a template already has it. */
export function suggestTemplateName(records: Records, name: string): string {
  const takenNames = new Set(listRecords(records, 'template').map(({ data }) => foldText(data.name)));
  let suggestedName = name;
  for (let suffix = 2; takenNames.has(foldText(suggestedName)); suffix += 1)
    suggestedName = `${name} ${suffix}`;
  return suggestedName;
}
