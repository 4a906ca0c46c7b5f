import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';

import { startOrExplain } from './sessionActions';
import { pauseTimer } from './timerActions';
import { getActiveTimer } from './timerState';

interface TimerButtonsProps extends OccurrenceScreenProps {
  onDone: () => void;
  doneLabel?: string;
}

/** Pause or Resume beside Done; only Start if the occurrence has no active timer. */
export function TimerButtons({ occurrence, onDone, doneLabel }: TimerButtonsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector((state) => getActiveTimer(state.records, occurrence)?.isPaused);
  const startOrResume = () => dispatch(startOrExplain(occurrence.key));

  if (isPaused === undefined) {
    return (
      <Button
        label={t(occurrence.status === 'done' ? 'timers.resume' : 'timers.startNow')}
        onPress={startOrResume}
      />
    );
  }
  return (
    <ButtonRow>
      {isPaused ? (
        <Button variant="secondary" label={t('timers.resume')} onPress={startOrResume} />
      ) : (
        <Button
          variant="secondary"
          label={t('timers.pause')}
          onPress={() => dispatch(pauseTimer(occurrence.key))}
        />
      )}
      <Button label={doneLabel ?? t('common.done')} onPress={onDone} />
    </ButtonRow>
  );
}
