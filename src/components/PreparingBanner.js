import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { ENGLISH, TURKISH } from '../constants/languages';
import { useLanguageName } from '../hooks/useLanguageName';
import { Banner } from './common';

/** Says that the server is installing a model for the pair of `source` and `target`. */
export function PreparingBanner({ source, target }) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  // English has no model of its own, and a server installs Turkish first.
  const names = [source, target]
    .filter(code => code !== ENGLISH && code !== TURKISH)
    .map(getLanguageName);
  const language = names.join(' – ') || getLanguageName(TURKISH);
  return (
    <Banner
      tone="primary"
      icon={Hourglass}
      title={t('translation.preparing', { language })}
      message={t('translation.preparingHint')}
    />
  );
}
