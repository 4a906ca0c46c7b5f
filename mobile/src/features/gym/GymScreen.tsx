export { StopwatchScreen as GymScreen } from '@/features/timers/StopwatchScreen';
