export { AddLinkScreen as default } from '@/features/sources/screens/AddLinkScreen';
