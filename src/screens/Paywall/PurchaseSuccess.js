import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FadeInView, Screen } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { Benefits } from './Benefits';
import { Hero } from './Hero';

export function PurchaseSuccess() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('paywall.success.title'));

  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <FadeInView style={styles.content}>
        <Hero icon={Check} message={t('paywall.success.message')}>
          {t('paywall.success.title')}
        </Hero>
        <Benefits isUnlocked />
      </FadeInView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
