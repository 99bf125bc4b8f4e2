import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { GroupTitle, Spinner, useBottomPadding } from '../../components/common';
import { useLocalDate } from '../../hooks/useLocalDate';
import { spacing } from '../../theme/tokens';
import { formatDay, groupByDay } from './days';
import { HistoryRow } from './HistoryRow';

const renderItem = ({ item }) => <HistoryRow item={item} />;

export function HistoryList({ query }) {
  const { i18n } = useTranslation();
  const today = useLocalDate();
  const paddingBottom = useBottomPadding();
  const { items } = query.data;
  const sections = useMemo(() => groupByDay(items), [items]);

  return (
    <SectionList
      sections={sections}
      renderItem={renderItem}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <GroupTitle>{formatDay(section.key, today, i18n)}</GroupTitle>
        </View>
      )}
      ListFooterComponent={query.hasNextPage ? <Spinner /> : null}
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  // A swiped row slides past the screen margin.
  list: { marginHorizontal: -spacing.lg },
  sectionHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
