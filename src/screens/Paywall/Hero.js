import { StyleSheet, View } from 'react-native';

import { IconBadge, Text } from '../../components/common';
import { spacing } from '../../theme/tokens';

/** `children` are the title. */
export function Hero({ icon, message, children }) {
  return (
    <View style={styles.hero}>
      {icon && <IconBadge icon={icon} tone="filled" size={64} isRound />}
      <Text role="heading" variant="display" isCentered>
        {children}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  message: { maxWidth: 310 },
});
