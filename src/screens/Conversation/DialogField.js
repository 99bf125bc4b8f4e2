import { StyleSheet } from 'react-native';

import { TextInput } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

/** A framed `TextInput` that grows with its text. */
export function DialogField(props) {
  const styles = useStyles(createStyles);
  return (
    <TextInput variant="longText" multiline style={styles.field} {...props} />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: {
      minHeight: 52,
      maxHeight: 130,
      marginBottom: spacing.sm,
      padding: spacing.md,
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
    },
  });
