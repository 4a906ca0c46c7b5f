export { SourcesScreen as default } from '@/features/sources/screens/SourcesScreen';
