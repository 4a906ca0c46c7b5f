import type { ItemFieldProps } from '@/features/items/form/types';

export function TitleSuggestions(_props: ItemFieldProps) {
  return null;
}
