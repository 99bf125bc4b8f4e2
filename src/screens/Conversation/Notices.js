import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components/common';
import { PreparingBanner } from '../../components/PreparingBanner';
import {
  HINT_CODES,
  MicrophoneDeniedBanner,
  SpeechErrorBanner,
} from '../../components/SpeechInputBanners';
import { TranslationErrorBanner } from '../../components/TranslationErrorBanner';
import { getPrompts } from './getPrompts';

// Speaker A owns the phone and reads the interface language, so A gets the causes and B gets short prompts.

const SPEAKER_ONLY_CODES = [...HINT_CODES, 'no_speech'];

/** Tells A why nobody can speak, or why the last attempt to speak failed. */
export function OwnerNotice({ conversation, onType }) {
  const { t } = useTranslation();
  const { speechInput, inputSpeaker, isPairValid } = conversation;
  const { errorCode, language, isDenied } = speechInput;
  if (!isPairValid) {
    return <Banner title={t('errors.identical_languages.title')} />;
  }
  if (isDenied) {
    return <MicrophoneDeniedBanner />;
  }
  if (
    !errorCode ||
    (inputSpeaker === 'B' && SPEAKER_ONLY_CODES.includes(errorCode))
  ) {
    return null;
  }
  return (
    <SpeechErrorBanner
      errorCode={errorCode}
      language={language}
      onType={() => onType(inputSpeaker)}
    />
  );
}

/** Tells B, in B's language, that the last attempt to speak failed. */
export function GuestNotice({ conversation, onType }) {
  const { speechInput, inputSpeaker, languages } = conversation;
  const prompts = getPrompts(languages.B);
  if (!speechInput.errorCode || inputSpeaker !== 'B') {
    return null;
  }
  if (HINT_CODES.includes(speechInput.errorCode)) {
    return <Banner tone="filled" icon={Mic} title={prompts.holdToSpeak} />;
  }
  return (
    <Banner tone="warning" icon={MicOff} title={prompts.notHeard}>
      <Button
        variant="secondary"
        isCompact
        icon={Keyboard}
        label={prompts.type}
        onPress={() => onType('B')}
      />
    </Banner>
  );
}

/** Tells A why a `turn` has no translation yet. */
export function OwnerTurnNotice({ turn, onRetry }) {
  if (turn.status === 'preparing') {
    return (
      <PreparingBanner source={turn.sourceLang} target={turn.targetLang} />
    );
  }
  return (
    turn.status === 'failed' && (
      <TranslationErrorBanner
        error={turn.error}
        request={turn.request}
        onRetry={request => onRetry(turn, request)}
      />
    )
  );
}

/** Tells B, in B's language, that `turn` was not translated. */
export function GuestTurnNotice({ turn, onRetry }) {
  if (turn.status !== 'failed') {
    return null;
  }
  const prompts = getPrompts(
    turn.speaker === 'B' ? turn.sourceLang : turn.targetLang,
  );
  return (
    <Banner title={prompts.notTranslated}>
      <Button
        variant="secondary"
        isCompact
        icon={RotateCcw}
        label={prompts.retry}
        onPress={() => onRetry(turn)}
      />
    </Banner>
  );
}
