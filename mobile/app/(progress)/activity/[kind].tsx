export { ActivityScreen as default } from '@/features/stats/activity/ActivityScreen';
