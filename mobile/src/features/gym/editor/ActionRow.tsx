import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ui/ListRow';

/** A row in an options sheet that acts at once, so it has no chevron. */
export function ActionRow(props: ComponentProps<typeof ListRow>) {
  return <ListRow trailing={null} {...props} />;
}
