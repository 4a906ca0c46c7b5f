import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { Card } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVITY_KINDS } from '@/constants/activityKinds';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

import type { ItemFieldProps } from './types';

export function KindField({ item, onChange }: ItemFieldProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <FieldRow label={t('items.activity')}>
        <Text variant="caption" color="textSecondary">
          {t(`common.kinds.${item.kind}`)}
        </Text>
      </FieldRow>
      <View role="radiogroup" style={styles.kinds}>
        {ACTIVITY_KINDS.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`common.kinds.${kind}`)}
            aria-checked={kind === item.kind}
            onPress={() => onChange({ kind })}
            style={styles.kind}
          >
            <KindTile kind={kind} isFilled={kind === item.kind} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, rowGap: 2 },
  kind: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
