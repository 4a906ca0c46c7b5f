import type { DayEntry } from '@/features/items/dayPlan';

export function ReplanCard(_props: { entries: DayEntry[] }) {
  return null;
}
