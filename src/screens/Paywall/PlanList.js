import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  Card,
  Spinner,
  Text,
} from '../../components/common';
import { RadioMark } from '../../components/RadioMark';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme/tokens';
import { getMonthlyPrice, getSavingPercent } from './prices';
import { StoreNotice } from './StoreNotice';

/** The store's plans, or the state of the `query` that loads them. */
export function PlanList({ query, selectedPlan, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (query.isPending) {
    return (
      <Card style={styles.placeholder}>
        <Spinner />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('paywall.loadingPlans')}
        </Text>
      </Card>
    );
  }
  if (query.error?.code === 'store_unavailable') {
    return <StoreNotice code="store_unavailable" />;
  }
  if (query.isError) {
    return (
      <Banner
        title={t('paywall.plansFailed.title')}
        message={t('paywall.plansFailed.message')}
      >
        <Button
          variant="secondary"
          isCompact
          icon={RotateCcw}
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      </Banner>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.list}>
      {query.data.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, query.data)}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

function PlanCard({ plan, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const title = t(`paywall.periods.${plan.period}.title`);
  const hint = t(`paywall.periods.${plan.period}.hint`, {
    monthlyPrice: getMonthlyPrice(plan),
    currency: plan.currencyCode,
  });

  const price = <Text variant="heading">{plan.priceText}</Text>;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={`${title}, ${plan.priceText}`}
      accessibilityHint={hint}
      isTinted={isSelected}
      onPress={onPress}
      style={[styles.plan, isSelected && styles.selectedPlan]}
    >
      <RadioMark isSelected={isSelected} />
      <View style={styles.description}>
        <View style={styles.title}>
          <Text variant="bodyStrong">{title}</Text>
          {savingPercent > 0 && (
            <Badge
              tone="filled"
              label={t('paywall.saving', { percent: savingPercent })}
            />
          )}
        </View>
        {hasLargeText && price}
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      {!hasLargeText && price}
    </Card>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: 144,
    },
    list: { gap: spacing.sm },
    plan: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      borderWidth: 2,
    },
    selectedPlan: { borderColor: colors.primary },
    description: { flex: 1 },
    title: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });
