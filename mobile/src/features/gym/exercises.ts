import { i18n, LANGUAGES, type Language } from '@/lib/i18n/i18n';
import { getData, listRecords } from '@/lib/records/queries';
import type { RecordData, Records } from '@/lib/records/types';

import {
  BUILT_IN_EXERCISES,
  findBuiltInExercise,
  MUSCLES,
  type BuiltInExercise,
  type Equipment,
  type Muscle,
} from './catalog/exerciseCatalog';
import { DEFAULT_MET } from './catalog/metCategories';

/** A built-in or custom exercise, named in the app's language. */
export interface Exercise extends Omit<BuiltInExercise, 'names' | 'equipment' | 'metCategory'> {
  name: string;
  /** The name in every language. */
  searchNames: string[];
  /** Null for a custom exercise. */
  equipment: Equipment | null;
}

function translateExercise({ names, ...fields }: BuiltInExercise): Exercise {
  return {
    ...fields,
    name: names[i18n.language as Language],
    searchNames: LANGUAGES.map((language) => names[language]),
  };
}

function toCustomExercise(id: string, data: Omit<RecordData<'exercise'>, 'isArchived'>): Exercise {
  const { muscles, ...fields } = data;
  return {
    ...fields,
    id,
    searchNames: [data.name],
    primaryMuscles: muscles.filter(isMuscle),
    secondaryMuscles: [],
    equipment: null,
  };
}

export function isMuscle(name: string | undefined): name is Muscle {
  return MUSCLES.some((muscle) => muscle === name);
}

/** An id that is not synced yet, or is from a newer catalog, gives an exercise with a generic name. */
export function getExercise(records: Records, id: string): Exercise {
  const builtInExercise = findBuiltInExercise(id);
  if (builtInExercise) return translateExercise(builtInExercise);
  return toCustomExercise(
    id,
    getData(records, 'exercise', id) ?? {
      name: i18n.t('gym.unknownExercise'),
      muscles: [],
      isSided: false,
      isTimed: false,
      met: DEFAULT_MET,
    },
  );
}

/** The built-in exercises and the custom ones that are not archived. */
export function listExercises(records: Records): Exercise[] {
  const customExercises = listRecords(records, 'exercise')
    .filter(({ data }) => !data.isArchived)
    .map(({ id, data }) => toCustomExercise(id, data));
  return [...customExercises, ...BUILT_IN_EXERCISES.map(translateExercise)];
}
