export { DayScreen as default } from '@/features/wheel/DayScreen';
