import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/common';
import { LanguageBadge } from '../../components/LanguageBadge';
import { OfflineBadge } from '../../components/OfflineBadge';
import { OptionRow } from '../../components/OptionRow';
import { useLanguageName } from '../../hooks/useLanguageName';

/** `status` is `offline`, `unavailable`, `noSpeech` or null. */
export function LanguageRow({ language, status, isSelected, onPress }) {
  const { t } = useTranslation();
  const name = useLanguageName()(language.code);
  const statusText = status && t(`languages.status.${status}`);
  return (
    <OptionRow
      isSelected={isSelected}
      label={status ? `${name}, ${statusText}` : name}
      title={name}

      subtitle={language.nativeName}
      leading={<LanguageBadge code={language.code} />}
      trailing={
        <>
          {status === 'offline' && <OfflineBadge />}
          {status === 'unavailable' && <Badge label={statusText} />}
          {status === 'noSpeech' && <Badge icon={MicOff} label={statusText} />}
        </>
      }
      onPress={onPress}
    />
  );
}
