import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Half } from './Half';

/** For two people with the phone between them. The top half is rotated towards speaker B. */
export function SplitLayout({ conversation, toolbar, onType }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <View testID="half-B" style={[styles.half, styles.rotatedHalf]}>
        <Half conversation={conversation} speaker="B" onType={onType} />
      </View>
      <View style={styles.divider}>{toolbar}</View>
      <View testID="half-A" style={styles.half}>
        <Half conversation={conversation} speaker="A" onType={onType} />
      </View>
    </>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    half: { flex: 1, paddingBottom: spacing.xs },
    rotatedHalf: {
      backgroundColor: colors.primarySurface,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      transform: [{ rotate: '180deg' }],
    },
    divider: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderTopWidth: 1,
      borderBottomWidth: 1,
    },
  });
