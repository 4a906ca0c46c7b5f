import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/contexts/FormatterContext';
import { useRecords } from '@/hooks/useStore';

import { describeTemplate, listTemplates } from './templates';

/** Offers the templates to a workout that has no exercise yet. */
export function TemplateChoices({ onSelect }: { onSelect: (templateId: string) => void }) {
  const { t } = useTranslation();
  const records = useRecords();
  const templates = listTemplates(records, useFormatter().localeTag);
  if (templates.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('gym.useTemplate')} />
      <ListCard>
        {templates.map(({ id, data }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="bookmark" color="gym" />}
            title={data.name}
            description={describeTemplate(records, data)}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListCard>
    </>
  );
}
