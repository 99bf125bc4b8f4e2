import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, Text } from '../../components/common';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

const STEP_NUMBERS = [1, 2];
// A shorter screen has space for only a part of the illustration.
export const MIN_HEIGHT_FOR_ILLUSTRATION = 660;

/** The layout of an onboarding step. `titleAccent` ends the title in the primary colour. */
export function OnboardingStep({
  stepNumber,
  illustration,
  title,
  titleAccent,
  message,
  actions,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  return (
    <Screen
      footer={
        <>
          <View
            accessible
            aria-label={t('onboarding.step', {
              stepNumber,
              stepCount: STEP_NUMBERS.length,
            })}
            style={styles.dots}
          >
            {STEP_NUMBERS.map(number => (
              <View
                key={number}
                style={[styles.dot, number === stepNumber && styles.currentDot]}
              />
            ))}
          </View>
          {actions}
        </>
      }
    >
      <View aria-hidden style={styles.illustration}>
        {!hasLargeText && illustration}
      </View>
      <Text role="heading" variant="display">
        {title}{' '}
        <Text variant="display" color="primary">
          {titleAccent}
        </Text>
      </Text>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Screen>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    illustration: { flexGrow: 1, justifyContent: 'center' },
    dots: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: 6,
      paddingVertical: spacing.sm,
    },
    dot: {
      width: 6,
      height: 6,
      backgroundColor: colors.track,
      borderRadius: radii.round,
    },
    currentDot: { width: 22, backgroundColor: colors.primary },
  });
