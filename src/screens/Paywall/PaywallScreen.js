import { useQuery } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen, Text } from '../../components/common';
import { DAILY_FREE_LIMITS } from '../../config/limits';
import { useServices } from '../../context/ServicesContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useIsShort } from '../../hooks/useIsShort';
import { Benefits } from './Benefits';
import { Hero } from './Hero';
import { PlanList } from './PlanList';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseSuccess } from './PurchaseSuccess';
import { useStoreTransaction } from './useStoreTransaction';

// On a shorter screen the plans come first, so that the prices are visible without scrolling.
const MIN_REGULAR_HEIGHT = 780;

export function PaywallScreen({ navigation, route }) {
  return useIsPremium() ? (
    <PurchaseSuccess />
  ) : (
    <Offer reason={route.params.reason} onClose={() => navigation.goBack()} />
  );
}

function Offer({ reason, onClose }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isShort = useIsShort(MIN_REGULAR_HEIGHT);
  const hasLargeText = useHasLargeText();
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
  });
  const [selectedId, setSelectedId] = useState(null);
  const plans = plansQuery.isSuccess ? plansQuery.data : [];
  const selectedPlan = plans.find(plan => plan.id === selectedId) ?? plans[0];
  const transaction = useStoreTransaction();
  const hasSpaceForIcon = !isShort && transaction.noticeCode === null;

  const actions =
    plansQuery.error?.code === 'store_unavailable' ? (
      <Button
        variant="secondary"
        label={t('paywall.continueFree')}
        onPress={onClose}
      />
    ) : (
      <PurchaseActions plan={selectedPlan} transaction={transaction} />
    );

  return (
    <Screen
      header={<Header dismissal="close" />}
      // At a large text size a fixed footer would cover the plans.
      footer={!hasLargeText && actions}
      hasFooterDivider={isShort}
    >
      <Hero
        icon={hasSpaceForIcon ? Sparkles : null}
        message={t(`paywall.reasons.${reason}`, DAILY_FREE_LIMITS)}
      >
        {t('common.appName')}{' '}
        <Text variant="display" color="primary">
          {t('common.premium')}
        </Text>
      </Hero>
      {!isShort && <Benefits />}
      <PlanList
        query={plansQuery}
        selectedPlan={selectedPlan}
        onSelect={setSelectedId}
      />
      {isShort && <Benefits />}
      {hasLargeText && actions}
    </Screen>
  );
}
