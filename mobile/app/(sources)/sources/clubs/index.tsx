export { LeaguesScreen as default } from '@/features/sources/screens/LeaguesScreen';
