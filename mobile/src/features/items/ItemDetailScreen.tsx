import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { KindTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import {
  finishWithUndo,
  openSession,
  reopenWithUndo,
  skipWithUndo,
  startAndOpenSession,
} from '@/features/timers/sessionActions';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';

import { DeleteSheet } from './DeleteSheet';
import { ItemFacts } from './ItemFacts';
import { isUnfinished } from './occurrence';
import { OccurrenceRoute, type OccurrenceScreenProps } from './OccurrenceRoute';

function StatusButtons({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { key, status } = occurrence;

  function finishOccurrence() {
    dispatch(finishWithUndo(key));
    goBack();
  }

  if (!isUnfinished(occurrence)) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('timers.reopen')}
        onPress={() => dispatch(reopenWithUndo(key))}
      />
    );
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('common.done')} onPress={finishOccurrence} />
      {status === 'running' ? (
        <Button label={t('timers.open')} onPress={() => openSession(key, 'replace')} />
      ) : (
        <Button label={t('timers.startNow')} onPress={() => dispatch(startAndOpenSession(key, 'replace'))} />
      )}
    </ButtonRow>
  );
}

function ItemDetail({ occurrence }: OccurrenceScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const { key, title, kind, status, notes, isEstimated } = occurrence;
  const kindName = t(`common.kinds.${kind}`);
  const hasSummary = status === 'done' && kind !== 'general' && kind !== 'work';
  const openTimes = () => router.push(`/item/${key}/times`);

  return (
    <Screen
      testID="item-detail"
      header={
        <StackHeader
          title={t(`items.types.${occurrence.type}`)}
          trailing={
            <IconButton
              icon="pencil"
              label={t('common.edit')}
              onPress={() => router.push(`/item/${key}/edit`)}
            />
          }
        />
      }
      footer={<StatusButtons occurrence={occurrence} />}
    >
      <View style={styles.hero}>
        <KindTile kind={kind} size={64} isFilled={status === 'running' || status === 'done'} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text variant="overline" color={status === 'skipped' ? 'textSecondary' : `${kind}Text`}>
          {`${kindName} · ${t(`items.statuses.${status}`)}`}
        </Text>
      </View>
      {isEstimated && occurrence.startTime !== null && (
        <Banner
          icon="information-circle"
          message={t('items.estimatedHint')}
          action={{ label: t('items.confirmTimes'), onPress: openTimes }}
        />
      )}
      <ItemFacts occurrence={occurrence} />
      {notes !== '' && (
        <Card>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <ListCard>
        {hasSummary && (
          <ListRow icon="reader-outline" title={t('items.openSummary')} onPress={() => openSession(key)} />
        )}
        {status !== 'skipped' && (
          <ListRow
            icon="timer-outline"
            title={t(occurrence.actualStartMs === null ? 'items.enterTimes' : 'items.correctTimes')}
            onPress={openTimes}
          />
        )}
        <ListRow
          icon="stats-chart-outline"
          title={t('items.openActivity')}
          value={kindName}
          onPress={() => router.push(`/activity/${kind}`)}
        />
        {status === 'planned' && (
          <ListRow
            icon="play-skip-forward-outline"
            title={t('timers.skip')}
            trailing={null}
            onPress={() => dispatch(skipWithUndo(key))}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('common.delete')}
          titleColor="error"
          trailing={null}
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
      {isDeleting && <DeleteSheet occurrence={occurrence} onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}

export function ItemDetailScreen() {
  return <OccurrenceRoute>{(occurrence) => <ItemDetail occurrence={occurrence} />}</OccurrenceRoute>;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
