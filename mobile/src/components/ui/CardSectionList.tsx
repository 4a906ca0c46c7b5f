import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Divider } from './Card';
import { screenStyles } from './Screen';
import { SectionTitle } from './SectionTitle';

interface CardSectionListProps<Row> {
  /** Cards above the first section. */
  header: ReactElement;
  /** Titles must be unique. Empty sections are hidden. */
  sections: { title: string; data: readonly Row[] }[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
}

/** A virtualized list that draws each section like a ListCard. It needs a Screen that does not scroll. */
export function CardSectionList<Row>({ header, sections, getKey, renderRow }: CardSectionListProps<Row>) {
  const { colors } = useTheme();
  return (
    <SectionList
      sections={sections
        .filter(({ data }) => data.length > 0)
        .map((section) => ({ ...section, key: section.title }))}
      keyExtractor={getKey}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[screenStyles.content, styles.content]}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.title}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface },
            index === 0 && styles.firstRow,
            index === section.data.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.gap },
  title: { paddingVertical: SPACING.gap },
  row: { paddingHorizontal: SPACING.card },
  firstRow: { paddingTop: SPACING.xs, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
});
