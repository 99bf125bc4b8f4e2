import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useSpeechActions } from '../../hooks/useSpeech';
import { useSpeechInput } from '../../hooks/useSpeechInput';
import { createConversationSession } from '../../services/speech/conversationSession';
import { createLiveTranslator } from '../../services/speech/liveTranslator';
import { mapLocaleToLanguage } from '../../utils/languages';

/**
 * A conversation in the app's language pair. Speaker `A` holds the phone. `pairSides` maps each speaker to
 * `source` or `target`.
 *
 * While someone speaks, `turns` ends with a turn whose `status` is `live`.
 */
export function useConversation() {
  const services = useServices();
  const pair = useLanguagePair();
  const { source, target, isValid } = pair;
  // A traveller may have swapped the pair to read Turkish, and still speaks the phone's language.
  const [pairSides] = useState(() =>
    target === mapLocaleToLanguage(services.device.getLanguageTag())
      ? { A: 'target', B: 'source' }
      : { A: 'source', B: 'target' },
  );
  const isPremium = useIsPremium();
  const { autoSpeakEntry } = useSpeechActions();
  const speechInput = useSpeechInput();
  const [session] = useState(() =>
    createConversationSession(services, speakEntry),
  );
  const [liveTranslator] = useState(() => createLiveTranslator(services));
  const { title, turns, savedTurns } = useStoreState(session.store);
  const { previewText } = useStoreState(liveTranslator.store);
  const languages = { A: pair[pairSides.A], B: pair[pairSides.B] };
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

  function createTurnFields(speaker, sourceText) {
    return {
      speaker,
      sourceText,
      sourceLang: languages[speaker],
      targetLang: speaker === 'A' ? languages.B : languages.A,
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
    session.addTurn(createTurnFields(speaker, text));
  }

  function startTurn(speaker) {
    const { sourceLang, targetLang } = createTurnFields(speaker, '');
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

  const inputSpeaker = speechInput.language === languages.A ? 'A' : 'B';
  const liveTurn = {
    ...createTurnFields(inputSpeaker, speechInput.transcript),
    id: 'live',
    status: 'live',
    translatedText: '',
    previewText,
  };

  return {
    title,
    languages,
    pairSides,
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
      session.saveSession({
        title: nextTitle,
        langA: languages.A,
        langB: languages.B,
      }),
  };
}

/** Follows `store` in React state. zustand's `useStore` renders synchronously, which would delay a turn's request. */
function useStoreState(store) {
  const [state, setState] = useState(store.getState);
  useEffect(() => store.subscribe(nextState => setState(nextState)), [store]);
  return state;
}
