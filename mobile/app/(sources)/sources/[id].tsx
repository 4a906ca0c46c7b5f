export { SourceDetailScreen as default } from '@/features/sources/screens/SourceDetailScreen';
