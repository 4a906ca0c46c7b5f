export { QuickTextScreen as default } from '@/features/quickText/QuickTextScreen';
