import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { useFormatter } from '@/contexts/FormatterContext';
import { formatDay } from '@/features/stats/labels';
import { useToday } from '@/hooks/useNow';

import type { ProjectProgress, ProjectState } from './projectProgress';

const COLOR_BY_STATE: Record<ProjectState, ColorName> = {
  upcoming: 'textSecondary',
  ahead: 'success',
  onTrack: 'success',
  behind: 'runText',
  reached: 'success',
  ended: 'textSecondary',
};

/** "2 ahead of plan · 77 days left". */
export function ProjectStateText({ progress }: { progress: ProjectProgress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { state, leadCount, startDate, endDate, remainingDayCount } = progress;
  const isActive = state === 'ahead' || state === 'onTrack' || state === 'behind';
  return (
    <Text variant="caption" color="textSecondary">
      <Text variant="label" color={COLOR_BY_STATE[state]}>
        {t(`projects.states.${state}`, {
          value: formatter.formatNumber(Math.abs(leadCount)),
          date: formatDay(state === 'upcoming' ? startDate : endDate, today, formatter),
        })}
      </Text>
      {isActive && ` · ${t('projects.daysLeft', { count: remainingDayCount })}`}
    </Text>
  );
}
