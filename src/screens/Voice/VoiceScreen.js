import Languages from 'lucide-react-native/icons/languages';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Header, Screen, Text } from '../../components/common';
import { LanguagePairBar } from '../../components/LanguagePairBar';
import { QuotaBadge } from '../../components/QuotaBadge';
import {
  MicrophoneDeniedBanner,
  SpeechErrorBanner,
} from '../../components/SpeechInputBanners';
import { TranslationOutcome } from '../../components/TranslationOutcome';
import { LANGUAGES_BY_CODE } from '../../constants/languages';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { spacing } from '../../theme/tokens';
import { TalkControls } from './TalkControls';
import { EditableTranscriptCard, LiveTranscriptCard } from './TranscriptCards';
import { useVoiceTranslation } from './useVoiceTranslation';

// The distance from the caret to the bottom of the Translate button, which the keyboard must not cover.
const KEYBOARD_OFFSET = 130;

export function VoiceScreen() {
  const { t } = useTranslation();
  const { source, isValid } = useLanguagePair();
  const {
    speechInput,
    translation,
    text,
    changeText,
    translateText,
    startListening,
    swapSpeakers,
  } = useVoiceTranslation();
  const scrollRef = useRef(null);
  const inputRef = useRef(null);
  const { supportsSpeech } = LANGUAGES_BY_CODE[source];
  const canListen = supportsSpeech && !speechInput.isDenied;
  const errorCode = supportsSpeech
    ? speechInput.errorCode
    : 'language_unsupported';

  function submitText() {
    Keyboard.dismiss();
    translateText(text);
  }

  function scrollToLayout({ nativeEvent }) {
    scrollRef.current.scrollTo({ y: nativeEvent.layout.y });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      keyboardOffset={KEYBOARD_OFFSET}
      header={
        <Header title={t('destinations.Voice')}>
          <QuotaBadge kind="translations" />
        </Header>
      }
      footer={
        <TalkControls
          speechInput={speechInput}
          language={source}
          isUnavailable={!canListen || !isValid}
          isTranslating={translation.isBusy}
          onStart={startListening}
        />
      }
    >
      <LanguagePairBar isSourceSpoken onSwap={swapSpeakers} />
      {speechInput.isDenied && <MicrophoneDeniedBanner />}
      {errorCode && (
        <View onLayout={scrollToLayout}>
          <SpeechErrorBanner
            errorCode={errorCode}
            language={source}
            onType={() => inputRef.current.focus()}
          />
        </View>
      )}
      {speechInput.isActive ? (
        <LiveTranscriptCard
          language={source}
          transcript={speechInput.transcript}
          onLayout={() => scrollRef.current.scrollToEnd()}
        />
      ) : (
        <>
          <EditableTranscriptCard
            language={source}
            text={text}
            placeholder={t(
              canListen ? 'voice.placeholder' : 'voice.typingPlaceholder',
            )}
            inputRef={inputRef}
            onChangeText={changeText}
          />
          {text.trim() !== '' &&
            (translation.status === 'idle' || translation.isBusy) && (
              <Button
                icon={Languages}
                label={t('translation.translate')}
                disabled={!isValid}
                isLoading={translation.isBusy}
                onPress={submitText}
              />
            )}
          {translation.status !== 'idle' && (
            <View onLayout={speechInput.errorCode ? undefined : scrollToLayout}>
              <TranslationOutcome translation={translation} />
            </View>
          )}
          {text === '' && canListen && !errorCode && (
            <Text
              variant="caption"
              color="textSecondary"
              isCentered
              style={styles.privacy}
            >
              {t('voice.privacy')}
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { paddingHorizontal: spacing.lg },
});
