import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { getLanguageName } from '../utils/languages';
import { showErrorToast } from '../utils/toast';

// The phone reads one text at a time, and every button for that text can stop it.
const readingStore = createStore(() => ({ utterance: null }));

/** Returns the actions of `useSpeechActions`, and the `spokenText` of the current reading or null. */
export function useSpeech() {
  const text = useStore(readingStore, state => state.utterance?.text);
  return { ...useSpeechActions(), spokenText: text ?? null };
}

/** For the items of a list: only the one that holds `text` renders when its reading starts or ends. */
export function useIsSpeaking(text) {
  return useStore(readingStore, state => state.utterance?.text === text);
}

/** Reads text aloud at the configured rate. A reading stops when its screen closes or another one starts. */
export function useSpeechActions() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { speechSynthesizer, settings, deviceStatus } = useServices();

  const utteranceRef = useRef(undefined);

  const speakText = useCallback(
    async (text, language) => {
      const utterance = {
        text,
        language,
        rate: settings.getState().speechRate,
      };
      utteranceRef.current = utterance;
      readingStore.setState({ utterance });
      try {
        await speechSynthesizer.speakText(utterance);
      } catch (error) {
        const key =
          error.code === 'voice_missing'
            ? 'translation.voiceMissing'
            : 'translation.speechFailed';
        showErrorToast(
          t(key, { language: getLanguageName(language, i18n.language) }),
        );
      }
      if (readingStore.getState().utterance === utterance) {
        readingStore.setState({ utterance: null });
      }
    },
    [speechSynthesizer, settings, t, i18n],
  );

  /** Reads a new History `entry` if auto-speak is on and the screen is still visible. */
  const autoSpeakEntry = useCallback(
    entry => {
      if (
        settings.getState().autoSpeak &&
        deviceStatus.getState().isForeground &&
        navigation.isFocused()
      ) {
        speakText(entry.translatedText, entry.targetLang);
      }
    },
    [settings, deviceStatus, navigation, speakText],
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (readingStore.getState().utterance === utteranceRef.current) {
          speechSynthesizer.stopSpeaking();
        }
      },
      [speechSynthesizer],
    ),
  );

  return {
    speakText,
    autoSpeakEntry,
    stopSpeaking: speechSynthesizer.stopSpeaking,
  };
}
