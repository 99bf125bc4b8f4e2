import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Group, Text } from './common';

/** A titled card of `rows`, each a `{ label, value }`. */
export function ValueTable({ title, rows }) {
  return (
    <Group title={title}>
      {rows.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
});
