import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { MAX_PEOPLE_COUNT, MIN_PEOPLE_COUNT } from '../../services/tools/tip';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

export function PeopleStepper({ count, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        color="primary"
        label={t('tools.tip.removePerson')}
        disabled={count <= MIN_PEOPLE_COUNT}
        onPress={() => onChange(count - 1)}
        style={styles.button}
      />
      <Text
        variant="title"
        aria-label={t('tools.tip.peopleCount', { count })}
        aria-live="polite"
        isCentered
        style={styles.count}
      >
        {count}
      </Text>
      <IconButton
        icon={Plus}
        color="primary"
        label={t('tools.tip.addPerson')}
        disabled={count >= MAX_PEOPLE_COUNT}
        onPress={() => onChange(count + 1)}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
    },
    button: {
      backgroundColor: colors.primarySurface,
      borderRadius: radii.field,
    },
    count: { minWidth: MIN_TOUCH_SIZE, fontVariant: ['tabular-nums'] },
  });
