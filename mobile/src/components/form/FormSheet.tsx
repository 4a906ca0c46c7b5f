import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/feedback/DiscardSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form with a Save button. Closing it with unsaved changes asks first. */
export function FormSheet({ title, isDirty, onSave, onClose, children }: FormSheetProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const guard = {
    isAsking,
    confirmDiscard: onClose,
    cancelDiscard: () => setIsAsking(false),
    allowLeaving: () => {},
  };
  return (
    <BottomSheet
      title={title}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={onSave} />
          <DiscardSheet guard={guard} />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
