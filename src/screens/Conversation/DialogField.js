import { StyleSheet } from 'react-native';

import { TextInput } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

/** A framed `TextInput`. */
export function DialogField(props) {
  const styles = useStyles(createStyles);
  return (
    <TextInput
      variant="longText"
      style={[styles.field, props.multiline && styles.multiline]}
      {...props}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    field: {
      minHeight: 48,
      marginBottom: spacing.sm,
      padding: spacing.md,
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
    },
    multiline: { minHeight: 78, maxHeight: 130 },
  });
