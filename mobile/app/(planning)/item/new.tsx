export { NewItemScreen as default } from '@/features/items/NewItemScreen';
