export { StopwatchScreen as ReadingScreen } from '@/features/timers/StopwatchScreen';
