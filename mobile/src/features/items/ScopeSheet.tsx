import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import type { SeriesScope } from './editChanges';

interface ScopeSheetProps {
  title: string;
  scopes: SeriesScope[];
  isDestructive?: boolean;
  describeScope?: (scope: SeriesScope) => string | undefined;
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

export function ScopeSheet({
  title,
  scopes,
  isDestructive,
  describeScope,
  onSelect,
  onClose,
}: ScopeSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListCard>
        {scopes.map((scope) => (
          <ListRow
            key={scope}
            title={t(`items.scopes.${scope}`)}
            titleColor={isDestructive ? 'error' : 'text'}
            description={describeScope?.(scope)}
            onPress={() => onSelect(scope)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
