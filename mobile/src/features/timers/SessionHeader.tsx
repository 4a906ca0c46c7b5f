import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import type { OccurrenceScreenProps } from '@/features/items/OccurrenceRoute';

interface SessionHeaderProps extends OccurrenceScreenProps {
  subtitle?: ReactNode;
  /** Replaces the button that opens Item Detail. */
  trailing?: ReactNode;
}

export function SessionHeader({ occurrence, subtitle, trailing }: SessionHeaderProps) {
  const { t } = useTranslation();
  const openDetail = () => router.replace(`/item/${occurrence.key}`);
  return (
    <StackHeader
      leadingAction={occurrence.status === 'running' ? 'minimize' : 'back'}
      title={occurrence.title}
      subtitle={subtitle ?? t(`common.kinds.${occurrence.kind}`)}
      trailing={
        trailing ?? (
          <IconButton icon="ellipsis-horizontal" label={t('items.detailTitle')} onPress={openDetail} />
        )
      }
    />
  );
}
