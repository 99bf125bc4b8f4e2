import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Header, Screen } from '../../components/common';
import { LanguagePairBar } from '../../components/LanguagePairBar';
import { QuotaBadge } from '../../components/QuotaBadge';
import { TranslationOutcome } from '../../components/TranslationOutcome';
import { InputCard } from './InputCard';
import { SamplePhrases } from './SamplePhrases';
import { TranslateButton } from './TranslateButton';
import { useTextTranslation } from './useTextTranslation';

// The distance from the caret to the bottom of the Translate button, which the keyboard must not cover.
const KEYBOARD_OFFSET = 190;

export function TextScreen({ route }) {
  const { t } = useTranslation();
  // A store instead of state, so that a keystroke renders the input card only.
  const [draft] = useState(() => createStore(() => ({ text: '' })));
  const isEmpty = useStore(draft, state => state.text === '');
  const { translation, translateDraft, swapLanguages } =
    useTextTranslation(draft);
  const inputRef = useRef(null);

  useEffect(() => {
    if (route.params?.text) {
      draft.setState({ text: route.params.text });
    }
    if (route.params?.shouldFocus) {
      inputRef.current.focus();
    }
  }, [route.params, draft]);

  function submitDraft() {
    Keyboard.dismiss();
    translateDraft();
  }

  function submitSample(text) {
    draft.setState({ text });
    submitDraft();
  }

  return (
    <Screen
      keyboardOffset={KEYBOARD_OFFSET}
      header={
        <Header title={t('destinations.Text')}>
          <QuotaBadge kind="translations" />
        </Header>
      }
    >
      <LanguagePairBar onSwap={swapLanguages} />
      <InputCard
        draft={draft}
        inputRef={inputRef}
        detectedLang={translation.result?.detectedLang}
      />
      <TranslateButton
        draft={draft}
        isLoading={translation.isBusy}
        onPress={submitDraft}
      />
      <TranslationOutcome translation={translation} />
      {isEmpty && <SamplePhrases onSelect={submitSample} />}
    </Screen>
  );
}
