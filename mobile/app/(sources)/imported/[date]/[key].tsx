export { ImportedEventScreen as default } from '@/features/sources/screens/ImportedEventScreen';
