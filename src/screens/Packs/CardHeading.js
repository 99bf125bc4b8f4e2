import { StyleSheet, View } from 'react-native';

import { IconBadge, Text } from '../../components/common';
import { spacing } from '../../theme/tokens';

export function CardHeading({ icon, tone, title, message }) {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  text: { flex: 1 },
});
