import { useTranslation } from 'react-i18next';

import { getLanguageName } from '../utils/languages';

/** Returns a function from a language code to its name in the interface language. */
export function useLanguageName() {
  const { i18n } = useTranslation();
  return code => getLanguageName(code, i18n.language);
}
