import type { ExerciseHistory } from '../exerciseHistory';
import type { ExerciseEntry, Workout } from '../workout';

export interface EditorProps {
  workout: Workout;
  /** The source of "last time" values. */
  history: ExerciseHistory;
  onChange: (workout: Workout) => void;
  /** `message` names what was deleted. */
  onDeleteSets: (setIds: string[], message: string) => void;
}

export interface EntryEditorProps extends EditorProps {
  entry: ExerciseEntry;
}
