import { i18n } from '@/lib/i18n/i18n';
import { foldText } from '@/lib/text/foldText';

import type { Muscle } from '../catalog/exerciseCatalog';
import type { ExerciseHistory } from '../exerciseHistory';
import type { Exercise } from '../exercises';

export interface SearchEntry {
  exercise: Exercise;
  foldedName: string;
  /** The names in all languages, the primary muscles and the equipment. */
  foldedKeywords: string;
}

/** Ignores spaces and hyphens, and lets "ue" match "ü": "pullup" finds "Pull-Up". */
function foldKeyword(text: string): string {
  return foldText(text)
    .replace(/[\s\-'’().,/]/g, '')
    .replace(/([aou])e/g, '$1');
}

/** Exercises done before come first, latest first; the others follow by name. */
export function buildSearchIndex(exercises: Exercise[], history: ExerciseHistory): SearchEntry[] {
  const collator = new Intl.Collator(i18n.language);
  const getLastUseMs = ({ id }: Exercise) => history.get(id)?.[0]?.startMs ?? 0;
  return [...exercises]
    .sort(
      (first, second) =>
        getLastUseMs(second) - getLastUseMs(first) || collator.compare(first.name, second.name),
    )
    .map((exercise) => {
      const keywords = [
        ...exercise.searchNames,
        ...exercise.primaryMuscles.map((muscle) => i18n.t(`gym.muscles.${muscle}`)),
        exercise.equipment ? i18n.t(`gym.equipment.${exercise.equipment}`) : '',
      ];
      return {
        exercise,
        foldedName: foldKeyword(exercise.name),
        foldedKeywords: keywords.map(foldKeyword).join('\n'),
      };
    });
}

/** Matches every word of `query`, in any order. Names that start with the query come first. */
export function searchExercises(index: SearchEntry[], query: string, muscle: Muscle | null): Exercise[] {
  const words = query.split(/\s+/).map(foldKeyword);
  const foldedQuery = words.join('');
  const getRank = ({ foldedName }: SearchEntry) =>
    [
      foldedName === foldedQuery,
      foldedName.startsWith(foldedQuery),
      foldedName.includes(foldedQuery),
      true,
    ].indexOf(true);
  return index
    .filter(({ exercise }) => muscle === null || exercise.primaryMuscles.includes(muscle))
    .filter(({ foldedKeywords }) => words.every((word) => foldedKeywords.includes(word)))
    .sort((first, second) => getRank(first) - getRank(second))
    .map(({ exercise }) => exercise);
}
