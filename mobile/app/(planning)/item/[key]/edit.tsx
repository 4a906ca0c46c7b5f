export { EditItemScreen as default } from '@/features/items/EditItemScreen';
