import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  IconButton,
  Spinner,
  Text,
  Touchable,
} from '../../components/common';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/tokens';

/** Shows and edits the app's language pair, in the space of a top bar. */
export function LanguagePairPill() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { source, target, swapLanguages } = useLanguagePair();
  return (
    <View style={styles.pill}>
      <PickerButton side="source" code={source} />
      <IconButton
        icon={ArrowLeftRight}
        color="primary"
        size={16}
        label={t('languages.swap')}
        onPress={swapLanguages}
      />
      <PickerButton side="target" code={target} />
    </View>
  );
}

/** Shows the direction of one scan. A press reverses it. */
export function DirectionPill({ source, target, isBusy = false, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getLanguageName = useLanguageName();
  const names = {
    source: getLanguageName(source),
    target: getLanguageName(target),
  };
  return (
    <Touchable
      label={t('scan.reverse', names)}
      aria-busy={isBusy}
      style={styles.pill}
      {...props}
    >
      <LanguageName name={names.source} />
      <View style={styles.icon}>
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon icon={ArrowLeftRight} color="primary" size={16} />
        )}
      </View>
      <LanguageName name={names.target} />
    </Touchable>
  );
}

function PickerButton({ side, code }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const name = useLanguageName()(code);
  return (
    <Touchable
      label={`${t(`languages.title.${side}`)}: ${name}`}
      onPress={() =>
        navigation.navigate('LanguagePicker', { side, requiresSpeech: false })
      }
      style={styles.name}
    >
      <LanguageName name={name} />
    </Touchable>
  );
}

function LanguageName({ name }) {
  const styles = useStyles(createStyles);
  return (
    <Text
      variant="label"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={1.3}
      style={styles.name}
    >
      {name}
    </Text>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
    },
    icon: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
    },
    name: { flexShrink: 1 },
  });
