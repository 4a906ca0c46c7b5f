import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface PendingSetsSheetProps {
  pendingCount: number;
  onCompleteAll: () => void;
  onOmit: () => void;
  onClose: () => void;
}

export function PendingSetsSheet({ pendingCount, onCompleteAll, onOmit, onClose }: PendingSetsSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('gym.pending.title', { count: pendingCount })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('gym.pending.complete')} onPress={onCompleteAll} />
          <Button variant="secondary" label={t('gym.pending.omit')} onPress={onOmit} />
        </>
      }
    >
      <Text color="textSecondary">{t('gym.pending.message')}</Text>
    </BottomSheet>
  );
}
