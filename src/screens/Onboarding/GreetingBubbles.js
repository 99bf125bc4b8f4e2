import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/common';
import { useIsShort } from '../../hooks/useIsShort';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { MIN_HEIGHT_FOR_ILLUSTRATION } from './OnboardingStep';

const GREETINGS = [
  'Hallo',
  'مرحبا',
  'こんにちは',
  'Привет',
  'Hola',
  '你好',
  'Bonjour',
];

/** An illustration. Its words are the same in every interface language. */
export function GreetingBubbles() {
  const styles = useStyles(createStyles);
  const isShort = useIsShort(MIN_HEIGHT_FOR_ILLUSTRATION);
  return (
    <View style={styles.container}>
      <Card style={styles.incomingBubble}>
        <Text variant="translation">Hello!</Text>
      </Card>
      <View style={styles.outgoingBubble}>
        <Text variant="amount" color="onPrimary">
          Merhaba!
        </Text>
      </View>
      {!isShort && (
        <View style={styles.greetings}>
          {GREETINGS.map(greeting => (
            <Card key={greeting} style={styles.greeting}>
              <Text variant="label">{greeting}</Text>
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    container: {
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    incomingBubble: {
      alignSelf: 'flex-start',
      paddingHorizontal: 20,
      paddingVertical: spacing.md,
    },
    outgoingBubble: {
      alignSelf: 'flex-end',
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.lg,
      backgroundColor: colors.primary,
      borderRadius: 26,
      borderBottomRightRadius: 6,
    },
    greetings: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    greeting: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.field,
    },
  });
