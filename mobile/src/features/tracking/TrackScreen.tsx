export { StopwatchScreen as TrackScreen } from '@/features/timers/StopwatchScreen';
