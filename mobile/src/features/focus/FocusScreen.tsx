export { StopwatchScreen as FocusScreen } from '@/features/timers/StopwatchScreen';
