import { useSyncExternalStore } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useServices } from '@/contexts/RuntimeContext';
import { formatStopwatch } from '@/lib/i18n/formatter';

import { getElapsedMs, type Interval } from './timerState';

/** Stopwatch digits. This is the only component that re-renders each second, and not while paused. */
export function ElapsedTime({ intervals, ...textProps }: TextProps & { intervals: Interval[] }) {
  const { clock } = useServices();
  const digits = useSyncExternalStore(clock.subscribe, () =>
    formatStopwatch(getElapsedMs(intervals, clock.getNow())),
  );
  return (
    <Text isTabular numberOfLines={1} {...textProps}>
      {digits}
    </Text>
  );
}
