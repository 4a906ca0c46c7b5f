export { SessionScreen as default } from '@/features/timers/SessionScreen';
