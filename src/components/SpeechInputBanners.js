import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useLanguageName } from '../hooks/useLanguageName';
import { Banner, Button } from './common';

/** The failures of `useSpeechInput` that only need the button to be held again. */
export const HINT_CODES = ['permission_prompted', 'too_short'];

export function MicrophoneDeniedBanner() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Banner
      tone="warning"
      icon={MicOff}
      title={t('voice.denied.title')}
      // iOS has a separate permission for speech recognition.
      message={t('voice.denied.message', { context: Platform.OS })}
    >
      <Button
        variant="secondary"
        isCompact
        label={t('common.openSettings')}
        onPress={permissions.openSettings}
      />
    </Banner>
  );
}

/** Explains an `errorCode` of `useSpeechInput`, and offers typing. */
export function SpeechErrorBanner({ errorCode, language, onType }) {
  const { t } = useTranslation();
  const getLanguageName = useLanguageName();
  const values = { language: getLanguageName(language) };
  const title = t(`voice.errors.${errorCode}.title`, values);
  const message = t(`voice.errors.${errorCode}.message`, values);
  if (HINT_CODES.includes(errorCode)) {
    return <Banner tone="primary" icon={Mic} title={title} message={message} />;
  }
  return (
    <Banner
      tone="warning"
      icon={errorCode === 'network' ? WifiOff : MicOff}
      title={title}
      message={message}
    >
      <Button
        variant="secondary"
        isCompact
        icon={Keyboard}
        label={t('voice.typeInstead')}
        onPress={onType}
      />
    </Banner>
  );
}
