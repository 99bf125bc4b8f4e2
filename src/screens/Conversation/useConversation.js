import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useSpeechActions } from '../../hooks/useSpeech';
import { useSpeechInput } from '../../hooks/useSpeechInput';
import { createConversationSession } from '../../services/speech/conversationSession';
import { createLiveTranslator } from '../../services/speech/liveTranslator';

/**
 * A conversation in the app's language pair. Speaker `A` holds the phone and speaks the source language.
 *
 * While someone speaks, `turns` ends with a turn whose `status` is `live`.
 */
export function useConversation() {
  const services = useServices();
  const { source, target, isValid } = useLanguagePair();
  const isPremium = useIsPremium();
  const { autoSpeakEntry } = useSpeechActions();
  const speechInput = useSpeechInput();
  const [session] = useState(() =>
    createConversationSession(services, speakEntry),
  );
  const [liveTranslator] = useState(() => createLiveTranslator(services));
  const { title, turns, savedTurns } = useStoreState(session.store);
  const { previewText } = useStoreState(liveTranslator.store);
  const languages = { A: source, B: target };
  const { interruptListening, clearFailure } = speechInput;

  useAnnouncement(turns.at(-1)?.translatedText);

  useEffect(
    () => () => {
      session.cancelTranslations();
      liveTranslator.closeConnection();
    },
    [session, liveTranslator],
  );
  useEffect(() => {
    interruptListening();
    clearFailure();
  }, [source, target, isPremium, interruptListening, clearFailure]);

  function describeTurn(speaker, sourceText) {
    return {
      speaker,
      sourceText,
      sourceLang: languages[speaker],
      targetLang: speaker === 'A' ? target : source,
      previewText: liveTranslator.store.getState().previewText,
    };
  }

  function speakEntry(entry) {
    // The microphone would hear the reading if the next turn has begun.
    if (!speechInput.isMicrophoneOpen()) {
      autoSpeakEntry(entry);
    }
  }

  function addTurn(speaker, text) {
    clearFailure();
    session.addTurn(describeTurn(speaker, text));
  }

  function startTurn(speaker) {
    const { sourceLang, targetLang } = describeTurn(speaker, '');
    speechInput.startListening(sourceLang, {
      onStart: () =>
        liveTranslator.startTurn({ source: sourceLang, target: targetLang }),
      onTranscript: liveTranslator.translatePartial,
      onFinish({ transcript, errorCode }) {
        if (!errorCode) {
          addTurn(speaker, transcript);
        }
        liveTranslator.endTurn();
      },
    });
  }

  const inputSpeaker = speechInput.language === source ? 'A' : 'B';
  const liveTurn = {
    ...describeTurn(inputSpeaker, speechInput.transcript),
    id: 'live',
    status: 'live',
    translatedText: '',
    previewText,
  };

  return {
    title,
    languages,
    speechInput,
    inputSpeaker,
    isPairValid: isValid,
    isLocked: !isPremium,
    turns: speechInput.isActive ? [...turns, liveTurn] : turns,
    hasUnsavedTurns: turns !== savedTurns,
    startTurn,
    addTurn,
    retryTurn: session.translateTurn,
    saveSession: nextTitle =>
      session.saveSession({ title: nextTitle, langA: source, langB: target }),
  };
}

/** Follows `store` in React state. zustand's `useStore` renders synchronously, which would delay a turn's request. */
function useStoreState(store) {
  const [state, setState] = useState(store.getState);
  useEffect(() => store.subscribe(nextState => setState(nextState)), [store]);
  return state;
}
