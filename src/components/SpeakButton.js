import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { useSpeech } from '../hooks/useSpeech';
import { IconButton } from './common';

export function SpeakButton({ text, language, ...props }) {
  const { t } = useTranslation();
  const { spokenText, speakText, stopSpeaking } = useSpeech();
  return spokenText === text ? (
    <IconButton
      icon={Square}
      size={16}
      isFilled
      label={t('translation.stopSpeaking')}
      onPress={stopSpeaking}
      {...props}
    />
  ) : (
    <IconButton
      icon={Volume2}
      label={t('translation.speak')}
      onPress={() => speakText(text, language)}
      {...props}
    />
  );
}
