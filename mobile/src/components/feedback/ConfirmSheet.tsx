import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = true,
    isLoading,
    onConfirm,
    onCancel,
  } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="ghost" onPress={onCancel} />
        </>
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </BottomSheet>
  );
}
