import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { KindTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVITY_KINDS } from '@/constants/activityKinds';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';

import { startUnplannedSession } from './sessionActions';

/** Starts an unplanned activity of any kind. Its session replaces the current screen. */
export function StartActivityCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Card>
      <Text variant="bodyStrong">{t('timers.startNow')}</Text>
      <View style={styles.grid}>
        {ACTIVITY_KINDS.map((kind) => (
          <Touchable
            key={kind}
            testID={`start-${kind}`}
            onPress={() => dispatch(startUnplannedSession(kind, 'replace'))}
            style={styles.kind}
          >
            <KindTile kind={kind} size={48} />
            <Text variant="small" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {kind === 'general' ? t('timers.stopwatch') : t(`common.kinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap },
  kind: { width: '25%', alignItems: 'center', gap: SPACING.xs },
});
