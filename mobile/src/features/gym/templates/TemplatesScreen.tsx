import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { startUnplannedSession } from '@/features/timers/sessionActions';
import { useAppDispatch, useRecords } from '@/hooks/useStore';
import type { LiveRecord } from '@/lib/records/types';

import { describeTemplate, listTemplates } from './templates';

function TemplateCard({ id, data }: LiveRecord<'template'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useRecords();
  const itemFields = { title: data.name, templateId: id };
  return (
    <Card testID="template-card" style={styles.card}>
      <ListRow
        leading={<IconTile icon="bookmark" color="gym" />}
        title={data.name}
        description={t('gym.setCount', { count: data.sets.length })}
        onPress={() => router.push(`/templates/${id}`)}
      />
      <Text variant="caption" color="textSecondary" numberOfLines={3}>
        {describeTemplate(records, data)}
      </Text>
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          icon="calendar-outline"
          label={t('gym.templates.plan')}
          onPress={() =>
            router.push({ pathname: '/item/new', params: { ...itemFields, kind: 'gym', durationMin: 60 } })
          }
        />
        <Button
          size="small"
          icon="play"
          label={t('gym.templates.start')}
          onPress={() => dispatch(startUnplannedSession('gym', 'replace', itemFields))}
        />
      </ButtonRow>
    </Card>
  );
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const templates = listTemplates(useRecords(), useFormatter().localeTag);
  const createAction = { label: t('gym.templates.create'), onPress: () => router.push('/templates/new') };
  return (
    <Screen
      testID="templates"
      header={
        <StackHeader
          title={t('gym.templates.title')}
          trailing={<IconButton icon="add" {...createAction} />}
        />
      }
    >
      {templates.map((template) => (
        <TemplateCard key={template.id} {...template} />
      ))}
      {templates.length === 0 && (
        <EmptyState
          icon="bookmark"
          color="gym"
          title={t('gym.templates.emptyTitle')}
          description={t('gym.templates.empty')}
          action={createAction}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.sm } });
