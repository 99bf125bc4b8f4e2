import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useSpeechActions } from '../../hooks/useSpeech';
import { useSpeechInput } from '../../hooks/useSpeechInput';
import { useTranslationRequest } from '../../hooks/useTranslationRequest';

/** Translates and reads aloud what the user says. `text` is the final transcript, which the user can edit. */
export function useVoiceTranslation() {
  const { translator } = useServices();
  const { source, target, swapLanguages } = useLanguagePair();
  const { autoSpeakEntry, stopSpeaking } = useSpeechActions();
  const speechInput = useSpeechInput();
  const [text, setText] = useState('');

  const translateAndSpeak = useCallback(
    async (request, options) => {
      const entry = await translator.translateText(request, options);
      if (!options.signal.aborted) {
        autoSpeakEntry(entry);
      }
      return entry;
    },
    [translator, autoSpeakEntry],
  );
  const translation = useTranslationRequest(translateAndSpeak);
  const { submitRequest, resetRequest } = translation;
  const { clearFailure, interruptListening } = speechInput;

  useEffect(() => {
    interruptListening();
    clearFailure();
    resetRequest();
  }, [source, target, interruptListening, clearFailure, resetRequest]);

  function changeText(nextText) {
    setText(nextText);
    resetRequest();
    stopSpeaking();
  }

  function translateText(sourceText) {
    clearFailure();
    submitRequest({ mode: 'voice', text: sourceText.trim(), source, target });
  }

  function startListening() {
    speechInput.startListening(source, {
      onStart() {
        // A pending translation would be read into the open microphone. A finished one survives a stray tap.
        if (translation.isBusy) {
          resetRequest();
        }
      },
      onFinish({ transcript, errorCode }) {
        if (transcript) {
          changeText(transcript);
        }
        if (!errorCode) {
          translateText(transcript);
        }
      },
    });
  }

  return {
    speechInput,
    translation,
    text,
    changeText,
    translateText,
    startListening,
    swapSpeakers() {
      if (translation.result) {
        changeText('');
      }
      swapLanguages();
    },
  };
}
