import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  return (
    <>
      <Card style={styles.bar}>
        <LanguageButton
          side="source"
          code={source}
          requiresSpeech={isSourceSpoken}
        />
        <SwapButton
          label={t('languages.swap')}
          onPress={onSwap ?? swapLanguages}
        />
        <LanguageButton side="target" code={target} requiresSpeech={false} />
      </Card>
      {!isValid && <Banner title={t('errors.identical_languages.title')} />}
    </>
  );
}

function LanguageButton({ side, code, requiresSpeech }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const name = useLanguageName()(code);
  const isNameLong = name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <Touchable
      label={`${t(`languages.title.${side}`)}: ${name}`}
      onPress={() =>
        navigation.navigate('LanguagePicker', { side, requiresSpeech })
      }
      style={[styles.language, styles[side]]}
    >
      {!isNarrow && !isNameLong && (
        <LanguageBadge
          code={code}
          tone={side === 'source' ? 'primary' : 'success'}
        />
      )}
      <Text
        variant={isNarrow && isNameLong ? 'label' : 'bodyStrong'}
        numberOfLines={name.split(' ').length}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        style={styles.name}
      >
        {name}
      </Text>
      {!(isNarrow && isNameLong) && <Icon icon={ChevronDown} size={16} />}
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
  language: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  source: { justifyContent: 'flex-start' },
  target: { justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
});
