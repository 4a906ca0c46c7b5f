export { AddHolidaysScreen as default } from '@/features/sources/screens/AddHolidaysScreen';
