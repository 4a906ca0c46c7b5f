import type { Item } from '@/lib/records/types';

export interface ItemFieldProps {
  item: Item;
  onChange: (fields: Partial<Item>) => void;
  error?: string;
}
