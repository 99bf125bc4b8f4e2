import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Overline } from './Overline';

/** A card of rows with dividers, under an optional `title`. */
export function Group({ title, children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Boolean(title) && <GroupTitle>{title}</GroupTitle>}
      {rows.map((row, index) => (
        <GroupItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

export function GroupTitle({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Overline role="heading" style={styles.title}>
      {children}
    </Overline>
  );
}

/** One row's share of the card. A virtualized list renders these directly. */
export function GroupItem({ index, itemCount, children }) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
    item: {
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastItem: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    divider: {
      height: 1,
      marginHorizontal: spacing.lg,
      backgroundColor: colors.border,
    },
  });
