import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useStore';

import { updateSource } from '../sourceActions';
import { cleanName, MAX_NAME_LENGTH } from '../sourceRecords';
import type { Source } from '../types';

export function RenameSheet({ source, onClose }: { source: Source; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(source.name);
  const name = cleanName(text);

  function saveName() {
    if (name === '') return;
    dispatch(updateSource(source, { name }));
    onClose();
  }

  return (
    <BottomSheet
      title={t('sources.rename')}
      onClose={onClose}
      footer={<Button label={t('common.save')} isDisabled={name === ''} onPress={saveName} />}
    >
      <TextField
        autoFocus
        label={t('sources.name')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}
