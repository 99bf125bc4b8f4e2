import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Spinner } from '../../components/common';
import { ThemeProvider } from '../../context/ThemeContext';
import { LanguagePairPill } from './LanguagePills';
import { ScanFailure } from './ScanFailure';
import { ScanFrame } from './ScanFrame';
import { ScanOutcome } from './ScanOutcome';
import { useCameraAccess } from './useCameraAccess';
import { useScan } from './useScan';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ navigation }) {
  const { t } = useTranslation();
  const session = useScan();
  const access = useCameraAccess();
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { resetScan } = session;
  const hasScan = session.status !== 'idle' || session.error !== null;
  const restartButton = {
    icon: RotateCcw,
    label: t('scan.retake'),
    onPress: resetScan,
  };

  // Android's back button dispatches GO_BACK. The Close button and the swipe on iOS dispatch POP.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (hasScan && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          resetScan();
        }
      }),
    [navigation, hasScan, resetScan],
  );

  return (
    <ThemeProvider appearance="dark">
      <ScanOutcome session={session} restartButton={restartButton}>
        {access.status === 'ready' && !session.error ? (
          <Viewfinder
            session={session}
            device={access.device}
            isFlashOn={isFlashOn}
            onToggleFlash={() => setIsFlashOn(!isFlashOn)}
            onError={access.reportFailure}
          />
        ) : (
          <ScanFrame languageControl={<LanguagePairPill />}>
            {session.error ? (
              <ScanFailure
                session={session}
                restartLabel={t('scan.retake')}
                onRestart={resetScan}
              />
            ) : (
              <CameraUnavailable access={access} session={session} />
            )}
          </ScanFrame>
        )}
      </ScanOutcome>
    </ThemeProvider>
  );
}

function CameraUnavailable({ access, session }) {
  const { t } = useTranslation();
  const { status, openSettings, restartCamera } = access;
  if (status === 'loading') {
    return <Spinner size="large" style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title={t(`scan.${status}.title`)}
      message={t(`scan.${status}.message`)}
    >
      {status === 'cameraDenied' && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
      {status === 'cameraFailed' && (
        <Button label={t('common.retry')} onPress={restartCamera} />
      )}
      <Button
        variant={status === 'noCamera' ? 'primary' : 'secondary'}
        label={t('scan.choosePhoto')}
        isLoading={session.isAcquiring}
        onPress={session.scanFromGallery}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
