import { finishOccurrence, startTimer } from '@/features/timers/timerActions';
import { toInstantMs } from '@/lib/time/localDate';

import { buildItemChange, createTestRuntime } from './createTestRuntime';

export function toSampleMs(time: string, date = '2027-01-11'): number {
  return toInstantMs(date, time);
}

/** 14:40 on a day with a finished run, a running timer, an overlapping call, a workout and a to-do. */
export async function createSampleRuntime(language = 'en') {
  const runtime = await createTestRuntime({ now: '2027-01-11T14:40', language });
  runtime.commit([
    buildItemChange('run', { title: 'Morning run', kind: 'run', startTime: '07:30', durationMin: 60 }),
    buildItemChange('office', { title: 'Office', kind: 'work', startTime: '13:00', durationMin: 240 }),
    buildItemChange('call', { title: 'Call', startTime: '15:00', durationMin: 60 }),
    buildItemChange('gym', { title: 'Push day', kind: 'gym', startTime: '18:00', durationMin: 75 }),
    buildItemChange('invoice', { title: 'Send the invoice', type: 'todo', startTime: null }),
  ]);
  runtime.dispatch(finishOccurrence('run'));
  runtime.dispatch(startTimer('office', toSampleMs('13:00')));
  return runtime;
}
