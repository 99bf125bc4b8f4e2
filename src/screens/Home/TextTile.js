import { useNavigation } from '@react-navigation/native';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconBadge,
  Overline,
  ProgressBar,
  Text,
} from '../../components/common';
import { DAILY_FREE_LIMITS } from '../../config/limits';
import { useRemainingQuota } from '../../hooks/useRemainingQuota';
import { spacing } from '../../theme/tokens';

export function TextTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quota = useRemainingQuota();
  const quotaText =
    quota &&
    t('home.quota', {
      translations: t('home.translationCount', { count: quota.translations }),
      scans: t('home.scanCount', { count: quota.scans }),
    });
  return (
    <Card
      label={t('destinations.Text')}
      accessibilityHint={quotaText}
      onPress={() => navigation.navigate('Text', { shouldFocus: true })}
    >
      <View style={styles.row}>
        <View style={styles.prompt}>
          <Overline color="primary">{t('destinations.Text')}</Overline>
          <Text variant="longText" color="textSecondary">
            {t('text.placeholder')}
          </Text>
        </View>
        <IconBadge icon={Type} tone="filled" size={48} isRound />
      </View>
      {quota && (
        <>
          <ProgressBar
            label={quotaText}
            progress={quota.translations / DAILY_FREE_LIMITS.translations}
          />
          <Text variant="caption" color="textSecondary">
            {quotaText}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prompt: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
});
