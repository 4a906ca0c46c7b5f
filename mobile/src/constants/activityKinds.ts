import type { IconName } from '@/components/ui/Icon';
import type { ActivityKind } from '@/lib/records/types';

export const ICON_BY_KIND = {
  general: 'ellipse',
  work: 'briefcase',
  run: 'walk',
  cycle: 'bicycle',
  gym: 'barbell',
  reading: 'book',
  focus: 'locate',
} as const satisfies Record<ActivityKind, IconName>;

export const ACTIVITY_KINDS = Object.keys(ICON_BY_KIND) as ActivityKind[];
