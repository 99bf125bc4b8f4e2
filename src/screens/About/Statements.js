import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group, IconBadge, Text } from '../../components/common';
import { DAILY_FREE_LIMITS } from '../../config/limits';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme/tokens';

const STATEMENT_ICONS = {
  identity: UserRoundX,
  server: ShieldCheck,
  history: Smartphone,
  speech: Mic,
  freeTier: Sparkles,
  payment: CreditCard,
  cancellation: CalendarX,
  verification: WifiOff,
  accuracy: TriangleAlert,
};

/** Lists the strings of `section`: `privacy`, `terms` or `credits`. */
export function Statements({ section, title }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const statements = t(`about.${section}.items`, {
    returnObjects: true,
    ...DAILY_FREE_LIMITS,
  });

  return (
    <Group title={title}>
      {Object.entries(statements).map(([key, statement]) => (
        <View key={key} accessible style={styles.statement}>
          {!hasLargeText && STATEMENT_ICONS[key] && (
            <IconBadge icon={STATEMENT_ICONS[key]} />
          )}
          <View style={styles.texts}>
            <Text variant="bodyStrong">{statement.title}</Text>
            <Text variant="caption" color="textSecondary">
              {statement.message}
            </Text>
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  statement: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
