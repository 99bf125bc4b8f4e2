import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconBadge, Text } from '../../components/common';
import { DESTINATION_ICONS } from '../../constants/destinationIcons';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsPremium } from '../../hooks/useIsPremium';
import { radii, spacing } from '../../theme/tokens';

/** For a free user, a tile with a `premiumFeature` opens the Paywall with that reason. */
export function ModeTile({ route, premiumFeature }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const paywallReason = useIsPremium() ? undefined : premiumFeature;
  return (
    <Tile
      route={route}
      paywallReason={paywallReason}
      hasPremiumMark={Boolean(paywallReason)}
      style={[
        hasLargeText ? styles.fullWidth : styles.halfWidth,
        styles.mode,
        (!isNarrow || hasLargeText) && styles.row,
      ]}
    >
      <IconBadge icon={DESTINATION_ICONS[route]} />
      <View style={styles.shrink}>
        <Text variant="bodyStrong">{t(`destinations.${route}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`home.hints.${route}`)}
        </Text>
      </View>
    </Tile>
  );
}

export function ToolTile({ route }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Tile route={route} style={[styles.tool, isNarrow && styles.halfWidth]}>
      <IconBadge icon={DESTINATION_ICONS[route]} />
      <Text variant="label">{t(`destinations.${route}`)}</Text>
    </Tile>
  );
}

export function LinkTile({ route, hasPremiumMark }) {
  const { t } = useTranslation();
  return (
    <Tile
      route={route}
      hasPremiumMark={hasPremiumMark}
      style={[styles.row, styles.link]}
    >
      <Icon icon={DESTINATION_ICONS[route]} color="primary" size={16} />
      <Text variant="label">{t(`destinations.${route}`)}</Text>
    </Tile>
  );
}

function Tile({
  route,
  paywallReason,
  hasPremiumMark = false,
  style,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDestination() {
    if (paywallReason) {
      navigation.navigate('Paywall', { reason: paywallReason });
    } else {
      navigation.navigate(route);
    }
  }

  return (
    <Card
      label={t(`destinations.${route}`)}
      accessibilityHint={hasPremiumMark ? t('common.premium') : undefined}
      onPress={openDestination}
      style={[styles.tile, style]}
    >
      {children}
      {hasPremiumMark && (
        <IconBadge
          icon={Sparkles}
          tone="filled"
          size={22}
          isRound
          style={styles.premiumMark}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'center' },
  shrink: { flexShrink: 1 },
  mode: { justifyContent: 'flex-start', padding: spacing.md, paddingRight: 0 },
  tool: {
    flexBasis: '20%',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  link: { gap: 6, minHeight: 48, padding: spacing.sm },
  halfWidth: { flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  premiumMark: { position: 'absolute', top: -6, right: -2 },
});
