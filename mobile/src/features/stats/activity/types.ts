import type { DoneEntry } from '../doneEntry';
import type { Period } from '../periods';
import type { BucketTotals } from '../totals';

/** What an activity page passes to the section that is particular to its kind. */
export interface KindSectionProps {
  /** All done entries of the kind, newest first. */
  history: DoneEntry[];
  period: Period;
  buckets: BucketTotals[];
}
