import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Text } from '../../components/common';
import { NOTIFICATION_HOUR } from '../../services/notifications/schedule';
import { spacing } from '../../theme/tokens';

const SAMPLE_KEY = 'notifications.messages.2';

export function NotificationPreview() {
  return (
    <View style={styles.container}>
      <NotificationBell size={88} />
      <NotificationStack />
    </View>
  );
}

export function NotificationBell({ size }) {
  return <IconBadge icon={Bell} size={size} isRound style={styles.bell} />;
}

/** One of the daily notifications, on top of two more. */
export function NotificationStack() {
  const { t } = useTranslation();

  return (
    <View>
      <Card style={styles.notification}>
        <IconBadge icon={Languages} tone="filled" />
        <View style={styles.texts}>
          <View style={styles.header}>
            <Text variant="heading">{t(`${SAMPLE_KEY}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {NOTIFICATION_HOUR}:00
            </Text>
          </View>
          <Text color="textSecondary">{t(`${SAMPLE_KEY}.body`)}</Text>
        </View>
      </Card>
      <Card style={styles.stackedCard} />
      <Card style={[styles.stackedCard, styles.lastCard]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xl, padding: spacing.md },
  bell: { alignSelf: 'center' },
  notification: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stackedCard: {
    height: spacing.md,
    marginHorizontal: spacing.lg,
    padding: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    opacity: 0.8,
  },
  lastCard: { marginHorizontal: spacing.xxl, opacity: 0.5 },
});
