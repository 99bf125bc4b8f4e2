import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/common';
import { MAX_TEXT_LENGTH } from '../../config/limits';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { countCharacters } from '../../utils/text';

export function TranslateButton({ draft, ...props }) {
  const { t } = useTranslation();
  const pair = useLanguagePair();
  const isTextValid = useStore(
    draft,
    ({ text }) =>
      text.trim() !== '' && countCharacters(text) <= MAX_TEXT_LENGTH,
  );
  return (
    <Button
      icon={Languages}
      label={t('translation.translate')}
      disabled={!isTextValid || !pair.isValid}
      {...props}
    />
  );
}
