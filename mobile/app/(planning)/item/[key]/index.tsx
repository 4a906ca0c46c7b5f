export { ItemDetailScreen as default } from '@/features/items/ItemDetailScreen';
