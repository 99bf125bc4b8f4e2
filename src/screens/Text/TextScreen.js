import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { createStore, useStore } from 'zustand';

import { Header, Screen } from '../../components/common';
import { LanguagePairBar } from '../../components/LanguagePairBar';
import { QuotaBadge } from '../../components/QuotaBadge';
import { TranslationOutcome } from '../../components/TranslationOutcome';
import { durations, spacing } from '../../theme/tokens';
import { InputCard } from './InputCard';
import { SamplePhrases } from './SamplePhrases';
import { TranslateButton } from './TranslateButton';
import { useTextTranslation } from './useTextTranslation';

// The distance from the caret to the bottom of the Translate button, which the keyboard must not cover.
const KEYBOARD_OFFSET = 190;

/** The route parameter `text` is translated at once, and `shouldFocus` opens the keyboard. */
export function TextScreen({ route }) {
  const { t } = useTranslation();
  // A store instead of state, so that a keystroke renders the input card only.
  const [draft] = useState(() => createStore(() => ({ text: '' })));
  const isEmpty = useStore(draft, state => state.text === '');
  const { translation, translateDraft, swapLanguages } =
    useTextTranslation(draft);
  const inputRef = useRef(null);
  const scrollRef = useRef(null);
  const hasOutcome = !['idle', 'pending'].includes(translation.status);

  const submitRouteText = useEffectEvent(submitText);
  useEffect(() => {
    if (route.params?.text) {
      submitRouteText(route.params.text);
    }
    if (route.params?.shouldFocus) {
      // The native input ignores `focus` until its tab has been attached to the window.
      const timer = setTimeout(() => inputRef.current.focus(), durations.short);
      return () => clearTimeout(timer);
    }
  }, [route.params]);

  function submitDraft() {
    Keyboard.dismiss();
    translateDraft();
  }

  function submitText(text) {
    draft.setState({ text });
    submitDraft();
  }

  async function scrollToOutcome({ nativeEvent: { layout } }) {
    // A closing keyboard restores the earlier scroll offset, so it must have closed first.
    await KeyboardController.dismiss();
    scrollRef.current?.scrollTo({ y: layout.y - spacing.md });
  }

  return (
    <Screen
      scrollRef={scrollRef}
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
      {hasOutcome && (
        <View onLayout={scrollToOutcome}>
          <TranslationOutcome translation={translation} />
        </View>
      )}
      {isEmpty && <SamplePhrases onSelect={submitText} />}
    </Screen>
  );
}
