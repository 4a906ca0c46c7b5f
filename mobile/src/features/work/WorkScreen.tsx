export { StopwatchScreen as WorkScreen } from '@/features/timers/StopwatchScreen';
