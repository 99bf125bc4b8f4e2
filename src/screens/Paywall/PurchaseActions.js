import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, Touchable } from '../../components/common';
import { spacing } from '../../theme/tokens';
import { StoreNotice } from './StoreNotice';

/** The Paywall's footer. `plan` is the selected plan, once the plans have loaded. */
export function PurchaseActions({ plan, transaction }) {
  const { t } = useTranslation();
  const { pendingAction, noticeCode, purchasePlan, restorePurchases } =
    transaction;
  const isPurchasing = pendingAction === 'purchase';
  const isRestoring = pendingAction === 'restore';
  const purchaseLabel = plan
    ? t(`paywall.periods.${plan.period}.action`, { price: plan.priceText })
    : t('paywall.subscribe');

  return (
    <>
      {noticeCode !== null && <StoreNotice code={noticeCode} />}
      <View>
        <Button
          label={isPurchasing ? t('paywall.purchasing') : purchaseLabel}
          isLoading={isPurchasing}
          disabled={!plan || isRestoring}
          onPress={() => purchasePlan(plan.id)}
        />
        <Button
          variant="text"
          isCompact
          label={t('paywall.restore')}
          isLoading={isRestoring}
          disabled={isPurchasing}
          onPress={restorePurchases}
          style={styles.restoreButton}
        />
        <View style={styles.legal}>
          <Text variant="caption" color="textSecondary">
            {t('paywall.renewal')}
          </Text>
          <LegalLink section="terms" />
          <LegalLink section="privacy" />
        </View>
      </View>
    </>
  );
}

function LegalLink({ section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`paywall.links.${section}`);

  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => navigation.navigate('About', { section })}
    >
      <Text
        variant="caption"
        color="textSecondary"
        isCentered
        style={styles.link}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginTop: spacing.xs },
  legal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    marginBottom: -spacing.md,
  },
  link: { textDecorationLine: 'underline' },
});
