import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorText } from '../../hooks/useErrorText';

// Codes that share the explanation of another.
const CODE_ALIASES = {
  unsupported_image: 'image_unreadable',
  image_truncated: 'image_unreadable',
  image_too_many_pixels: 'image_too_large',
  request_too_large: 'image_too_large',
  text_too_long: 'too_much_text',
  too_many_texts: 'too_much_text',
};
const FAILURES = {
  no_text: { icon: ScanText, tone: 'primary' },
  too_much_text: { icon: ScanText, tone: 'warning' },
  photos_denied: { icon: ImageOff, tone: 'warning' },
  image_unreadable: { icon: ImageOff, tone: 'error' },
  image_too_large: { icon: ImageOff, tone: 'error' },
  offline: { icon: WifiOff, tone: 'warning', isRetryable: true },
};
const DEFAULT_FAILURE = { icon: CircleAlert, tone: 'error', isRetryable: true };

/** Explains the error of `session`, the value of `useScan`. `onRestart` leads to another photo. */
export function ScanFailure({ session, restartLabel, onRestart }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { error, retryScan, isAcquiring } = session;
  const code = CODE_ALIASES[error.code] ?? error.code;
  const { icon, tone, isRetryable } = FAILURES[code] ?? DEFAULT_FAILURE;
  const generalText = useErrorText(error);
  const title = t(`scan.errors.${code}.title`, generalText.title);
  const message = t(`scan.errors.${code}.message`, generalText.message);
  const canRetry = Boolean(isRetryable && retryScan);
  const isDenied = code === 'photos_denied';
  useAnnouncement(title);

  return (
    <EmptyState icon={icon} tone={tone} title={title} message={message}>
      {canRetry && <Button label={t('common.retry')} onPress={retryScan} />}
      {isDenied && (
        <Button
          label={t('common.openSettings')}
          onPress={permissions.openSettings}
        />
      )}
      <Button
        variant={canRetry || isDenied ? 'secondary' : 'primary'}
        label={restartLabel}
        isLoading={isAcquiring}
        onPress={onRestart}
      />
    </EmptyState>
  );
}
