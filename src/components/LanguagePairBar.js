import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useLanguageName } from '../hooks/useLanguageName';
import { useLanguagePair } from '../hooks/useLanguagePair';
import { spacing } from '../theme/tokens';
import { Banner, Card, Icon, SwapButton, Text, Touchable } from './common';
import { LanguageBadge } from './LanguageBadge';

// A longer name takes the space of the code badge.
const MAX_SHORT_NAME_LENGTH = 9;

/** Shows and edits the app's language pair. `onSwap` replaces the plain swap. */
export function LanguagePairBar({ isSourceSpoken = false, onSwap }) {
  const { t } = useTranslation();
  const { source, target, isValid, swapLanguages } = useLanguagePair();
  const hasLargeText = useHasLargeText();
  const sourceButton = (
    <LanguageButton
      side="source"
      code={source}
      requiresSpeech={isSourceSpoken}
    />
  );
  const targetButton = (
    <LanguageButton side="target" code={target} requiresSpeech={false} />
  );
  const swapProps = {
    label: t('languages.swap'),
    onPress: onSwap ?? swapLanguages,
  };
  return (
    <>
      {hasLargeText ? (
        <Card style={styles.bar}>
          <View style={styles.column}>
            {sourceButton}
            {targetButton}
          </View>
          <SwapButton icon={ArrowUpDown} {...swapProps} />
        </Card>
      ) : (
        <Card style={styles.bar}>
          {sourceButton}
          <SwapButton {...swapProps} />
          {targetButton}
        </Card>
      )}
      {!isValid && <Banner title={t('errors.identical_languages.title')} />}
    </>
  );
}

function LanguageButton({ side, code, requiresSpeech }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const name = useLanguageName()(code);
  const isNameLong = name.length > MAX_SHORT_NAME_LENGTH;
  const isCondensed = isNarrow && isNameLong && !hasLargeText;
  return (
    <Touchable
      label={`${t(`languages.title.${side}`)}: ${name}`}
      onPress={() =>
        navigation.navigate('LanguagePicker', { side, requiresSpeech })
      }
      style={[styles.language, !hasLargeText && styles[side]]}
    >
      {!isNarrow && !isNameLong && (
        <LanguageBadge
          code={code}
          tone={side === 'source' ? 'primary' : 'success'}
        />
      )}
      <Text
        variant={isCondensed ? 'label' : 'bodyStrong'}
        numberOfLines={name.split(' ').length}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        style={styles.name}
      >
        {name}
      </Text>
      {!isCondensed && <Icon icon={ChevronDown} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  column: { flex: 1 },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
  },
  source: { flex: 1 },
  target: { flex: 1, justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
});
