export { DayReviewScreen as default } from '@/features/stats/review/DayReviewScreen';
