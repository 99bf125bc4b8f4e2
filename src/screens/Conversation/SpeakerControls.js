import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconButton, Text } from '../../components/common';
import { LanguageBadge } from '../../components/LanguageBadge';
import { MicrophoneButton } from '../../components/MicrophoneButton';
import { LANGUAGES_BY_CODE } from '../../constants/languages';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsShort } from '../../hooks/useIsShort';
import { useLanguageName } from '../../hooks/useLanguageName';
import { radii, spacing } from '../../theme/tokens';
import { getPrompts } from './getPrompts';

const MAX_NAME_LENGTH_WITH_BADGE = 8;

export function canSpeak({ languages, speechInput }, speaker) {
  return (
    LANGUAGES_BY_CODE[languages[speaker]].supportsSpeech &&
    !speechInput.isDenied
  );
}

/** The microphone of `speaker`, or a keyboard button where speaking is impossible. */
export function InputButton({ conversation, speaker, onType }) {
  const size = useIsShort() ? 56 : 64;
  const language = conversation.languages[speaker];
  if (!canSpeak(conversation, speaker)) {
    return (
      <IconButton
        variant="filled"
        icon={Keyboard}
        size={26}
        label={getPrompts(language).type}
        disabled={
          !conversation.isPairValid || conversation.speechInput.isActive
        }
        onPress={() => onType(speaker)}
        style={{ width: size, height: size }}
      />
    );
  }
  return (
    <MicrophoneButton
      speechInput={conversation.speechInput}
      language={language}
      size={size}
      isUnavailable={!conversation.isPairValid}
      onStart={() => conversation.startTurn(speaker)}
    />
  );
}

/** Says what the button of `speaker` does, in that speaker's language. */
export function InputCaption({ conversation, speaker, style }) {
  const { languages, speechInput, inputSpeaker } = conversation;
  const prompts = getPrompts(languages[speaker]);
  const isListening = speechInput.isActive && inputSpeaker === speaker;
  const idlePrompt = canSpeak(conversation, speaker)
    ? prompts.holdToSpeak
    : prompts.type;
  return (
    <Text
      variant={isListening ? 'label' : 'caption'}
      color={isListening ? 'primary' : 'textSecondary'}
      language={languages[speaker]}
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {isListening ? prompts.listening : idlePrompt}
    </Text>
  );
}

/** Shows the language of `speaker` by its native name, and opens the picker. */
export function LanguageButton({ conversation, speaker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLanguageName = useLanguageName();
  const isNarrow = useIsNarrow();
  const { code, nativeName } =
    LANGUAGES_BY_CODE[conversation.languages[speaker]];
  return (
    <Card
      label={t('conversation.changeLanguage', {
        language: getLanguageName(code),
      })}
      onPress={() =>
        navigation.navigate('LanguagePicker', {
          side: conversation.pairSides[speaker],
          requiresSpeech: true,
        })
      }
      style={styles.language}
    >
      {!isNarrow && nativeName.length <= MAX_NAME_LENGTH_WITH_BADGE && (
        <LanguageBadge
          code={code}
          tone={speaker === 'A' ? 'primary' : 'success'}
        />
      )}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {nativeName}
      </Text>
      <Icon icon={ChevronDown} size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 0,
    borderRadius: radii.field,
  },
  name: { flexShrink: 1, paddingLeft: 2 },
});
