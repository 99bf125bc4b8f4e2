import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** Fills its parent with a centred explanation. `children` are buttons that offer the next step. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconBadge
        icon={icon}
        tone={tone}
        size={80}
        isRound
        style={styles.icon}
      />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  icon: { marginBottom: spacing.md },
  message: { maxWidth: 326 },
  actions: {
    gap: spacing.sm,
    minWidth: 220,
    maxWidth: '100%',
    marginTop: spacing.lg,
  },
});
