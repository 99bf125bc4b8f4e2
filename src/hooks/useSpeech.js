import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { getLanguageName } from '../utils/languages';
import { showErrorToast } from '../utils/toast';

/** Reads text aloud at the configured rate. A reading stops when its screen closes or another one starts. */
export function useSpeech() {
  const { t, i18n } = useTranslation();
  const { speechSynthesizer, settings } = useServices();
  const [spokenText, setSpokenText] = useState(null);
  const utteranceRef = useRef(null);

  const speakText = useCallback(
    async (text, language) => {
      const utterance = {
        text,
        language,
        rate: settings.getState().speechRate,
      };
      utteranceRef.current = utterance;
      setSpokenText(text);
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
      if (utteranceRef.current === utterance) {
        utteranceRef.current = null;
        setSpokenText(null);
      }
    },
    [speechSynthesizer, settings, t, i18n],
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (utteranceRef.current) {
          speechSynthesizer.stopSpeaking();
        }
      },
      [speechSynthesizer],
    ),
  );

  return {
    spokenText,
    speakText,
    stopSpeaking: speechSynthesizer.stopSpeaking,
  };
}
