export { ActualTimesScreen as default } from '@/features/timers/ActualTimesScreen';
