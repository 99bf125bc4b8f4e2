import { useServices } from '../context/ServicesContext';
import { useSetting } from './useSetting';

const MAX_RECENT_LANGUAGE_COUNT = 4;
const SETTING_NAMES = { source: 'sourceLang', target: 'targetLang' };

export function useLanguagePair() {
  const { settings } = useServices();
  const [source] = useSetting('sourceLang');
  const [target] = useSetting('targetLang');

  function setLanguages(sourceLang, targetLang) {
    settings.setState({ sourceLang, targetLang });
  }

  /** Sets the language of one `side`, `source` or `target`, and keeps the replaced one among the recent. */
  function selectLanguage(side, code) {
    const { recentLangs, [SETTING_NAMES[side]]: replacedCode } =
      settings.getState();
    settings.setState({
      [SETTING_NAMES[side]]: code,
      recentLangs: [...new Set([code, replacedCode, ...recentLangs])].slice(
        0,
        MAX_RECENT_LANGUAGE_COUNT,
      ),
    });
  }

  return {
    source,
    target,
    isValid: source !== target,
    selectLanguage,
    setLanguages,
    swapLanguages: () => setLanguages(target, source),
  };
}
