export { LeagueScreen as default } from '@/features/sources/screens/LeagueScreen';
