import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  Screen,
  useBottomPadding,
} from '../../components/common';
import { LanguagePairBar } from '../../components/LanguagePairBar';
import { QuotaBadge } from '../../components/QuotaBadge';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { ScanFailure } from './ScanFailure';
import { ScanNotice } from './ScanNotice';
import { ScanOutcome } from './ScanOutcome';
import { useScan } from './useScan';

export function PhotoScreen() {
  const { t } = useTranslation();
  const session = useScan();
  const paddingBottom = useBottomPadding();
  const pickerButton = {
    icon: ImageIcon,
    isLoading: session.isAcquiring,
    onPress: session.scanFromGallery,
  };

  return (
    <ScanOutcome
      session={session}
      restartButton={{ ...pickerButton, label: t('scan.newPhoto') }}
    >
      <Screen
        isScrollable={false}
        header={
          <Header title={t('destinations.Photo')} dismissal="back">
            <QuotaBadge kind="scans" />
          </Header>
        }
        contentStyle={{ paddingBottom }}
      >
        <LanguagePairBar />
        {session.error ? (
          <ScanFailure
            session={session}
            restartLabel={t(
              session.error.code === 'photos_denied'
                ? 'scan.choosePhoto'
                : 'scan.chooseAnother',
            )}
            onRestart={session.scanFromGallery}
          />
        ) : (
          <Introduction session={session} pickerButton={pickerButton} />
        )}
      </Screen>
    </ScanOutcome>
  );
}

function Introduction({ session, pickerButton }) {
  const { t } = useTranslation();
  const { isValid } = useLanguagePair();
  if (session.isQuotaReached) {
    return (
      <EmptyState
        icon={Images}
        tone="warning"
        title={t('scan.quotaReached.title')}
        message={t('scan.quotaReached.message')}
      >
        <Button
          icon={Sparkles}
          label={t('common.upgrade')}
          onPress={session.openPaywall}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ScanNotice session={session} />
      <EmptyState
        icon={Images}
        title={t('scan.intro.title')}
        message={t('scan.intro.message')}
      >
        <Button
          label={t('scan.choosePhoto')}
          disabled={!isValid}
          {...pickerButton}
        />
      </EmptyState>
    </>
  );
}
