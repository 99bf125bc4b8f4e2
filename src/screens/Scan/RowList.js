import { FlatList, StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/common';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { isTranslated } from '../../services/scan/rows';
import { spacing } from '../../theme/tokens';
import { PriceBadges, usePriceTexts } from './PriceBadges';
import { RowDetails } from './RowDetails';
import { SHEET_OVERLAP } from './ScanFrame';

/** The rows in reading order. The selected one expands to its details. */
export function RowList({ rows, direction, selectedIndex, onSelect }) {
  return (
    <FlatList
      data={rows}
      keyExtractor={row => String(row.index)}
      renderItem={({ item, index }) =>
        index === selectedIndex ? (
          <RowDetails
            row={item}
            direction={direction}
            onClose={() => onSelect(null)}
          />
        ) : (
          <RowSummary
            row={item}
            direction={direction}
            onPress={() => onSelect(index)}
          />
        )
      }
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function RowSummary({ row, direction, onPress }) {
  const isNarrow = useIsNarrow();
  const priceTexts = usePriceTexts(row);
  return (
    <Card
      label={[row.translatedText, ...priceTexts].join(', ')}
      onPress={onPress}
      style={[styles.summary, !isNarrow && styles.wideSummary]}
    >
      <View style={!isNarrow && styles.texts}>
        <Text variant="bodyStrong" language={direction.target}>
          {row.translatedText}
        </Text>
        {isTranslated(row) && (
          <Text
            variant="caption"
            color="textSecondary"
            language={direction.source}
          >
            {row.text}
          </Text>
        )}
      </View>
      {priceTexts.length > 0 && (
        <PriceBadges
          texts={priceTexts}
          style={!isNarrow && styles.trailingPrices}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: SHEET_OVERLAP + spacing.lg,
  },
  summary: { paddingVertical: spacing.md },
  wideSummary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  trailingPrices: { maxWidth: '55%', justifyContent: 'flex-end' },
});
