import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { useSetting } from '../../hooks/useSetting';
import { useTranslationRequest } from '../../hooks/useTranslationRequest';

/** Translates the `draft` store's text. The result is cleared as soon as it no longer matches the input. */
export function useTextTranslation(draft) {
  const { translator } = useServices();
  const { source, target, setLanguages } = useLanguagePair();
  const [detect] = useSetting('autoDetect');
  const translation = useTranslationRequest(translator.translateText);
  const { result, submitRequest, resetRequest } = translation;

  useEffect(() => draft.subscribe(resetRequest), [draft, resetRequest]);
  useEffect(resetRequest, [source, target, detect, resetRequest]);

  function translateDraft() {
    submitRequest({
      mode: 'text',
      text: draft.getState().text.trim(),
      source,
      target,
      detect,
    });
  }

  function swapLanguages() {
    if (result) {
      draft.setState({ text: result.translatedText });
      setLanguages(result.targetLang, result.sourceLang);
    } else {
      setLanguages(target, source);
    }
  }

  return { translation, translateDraft, swapLanguages };
}
