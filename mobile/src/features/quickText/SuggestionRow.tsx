import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ICON_BY_KIND } from '@/constants/activityKinds';
import { SPACING } from '@/constants/theme';

import type { TitleDefaults } from './titleHistory';

interface SuggestionRowProps {
  suggestions: TitleDefaults[];
  onSelect: (suggestion: TitleDefaults) => void;
}

/** One scrolling line of recent titles that spans the width of its card. */
export function SuggestionRow({ suggestions, onSelect }: SuggestionRowProps) {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.title}
          icon={ICON_BY_KIND[suggestion.kind]}
          label={suggestion.title}
          accessibilityLabel={t('quickText.useTitle', { title: suggestion.title })}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.card },
  content: { gap: 6, paddingHorizontal: SPACING.card },
});
