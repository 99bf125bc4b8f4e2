import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/common';
import { LanguageBadge } from '../../components/LanguageBadge';
import { OfflineBadge } from '../../components/OfflineBadge';
import { OptionRow } from '../../components/OptionRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLanguageName } from '../../hooks/useLanguageName';

/** `status` is `offline`, `unavailable`, `noSpeech` or null. */
export function LanguageRow({ language, status, isSelected, onPress }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const name = useLanguageName()(language.code);
  const statusText = status && t(`languages.status.${status}`);
  const badge =
    status === 'offline' ? (
      <OfflineBadge />
    ) : (
      status && (
        <Badge icon={status === 'noSpeech' && MicOff} label={statusText} />
      )
    );
  return (
    <OptionRow
      isSelected={isSelected}
      label={status ? `${name}, ${statusText}` : name}
      title={name}

      subtitle={language.nativeName}
      leading={<LanguageBadge code={language.code} />}
      trailing={!hasLargeText && badge}
      onPress={onPress}
    >
      {hasLargeText && <View style={styles.badgeLine}>{badge}</View>}
    </OptionRow>
  );
}

const styles = StyleSheet.create({ badgeLine: { alignItems: 'flex-start' } });
