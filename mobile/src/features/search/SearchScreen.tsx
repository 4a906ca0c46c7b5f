import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { HistoryGate } from '@/components/feedback/HistoryGate';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/FormatterContext';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';

import { searchItems } from './searchItems';
import { SearchResultRow } from './SearchResultRow';

const MAX_QUERY_LENGTH = 200;

function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const records = useRecords();
  const today = useToday();
  const sections = useMemo(() => searchItems(records, query, today), [records, query, today]);
  const state = query === '' ? 'idle' : 'empty';

  return (
    <SectionList
      // A new query starts at the top with a short render window.
      key={query}
      sections={sections}
      keyExtractor={(key) => key}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[screenStyles.content, styles.list]}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle
            title={t(`search.sections.${section.name}`)}
            trailing={
              <Text variant="caption" color="textSecondary">
                {formatNumber(section.data.length)}
              </Text>
            }
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <SearchResultRow
          occurrenceKey={item}
          query={query}
          isSeries={section.name === 'repeating'}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t(`search.${state}Title`, { query })}
          description={t(`search.${state}Hint`)}
        />
      }
    />
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  return (
    <Screen
      testID="search"
      isScrollable={false}
      header={
        <View style={styles.header}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
          <Card style={styles.searchBar}>
            <Icon name="search" size={18} color="textSecondary" />
            <View style={styles.field}>
              <TextField
                isPlain
                isLabelHidden
                autoFocus
                autoCorrect={false}
                autoCapitalize="none"
                returnKeyType="search"
                maxLength={MAX_QUERY_LENGTH}
                label={t('search.fieldLabel')}
                placeholder={t('search.fieldLabel')}
                value={text}
                onChangeText={setText}
              />
            </View>
            {text !== '' && (
              <IconButton
                icon="close-circle"
                variant="plain"
                label={t('search.clear')}
                onPress={() => setText('')}
              />
            )}
          </Card>
        </View>
      }
    >
      <HistoryGate>
        <SearchResults query={query} />
      </HistoryGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 0,
    paddingLeft: SPACING.card,
    borderRadius: RADIUS.full,
  },
  field: { flex: 1 },
  list: { gap: 0, paddingTop: 0 },
  sectionHeader: { paddingVertical: SPACING.gap },
});
