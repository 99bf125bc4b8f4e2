import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { DESTINATION_ICONS } from '../constants/destinationIcons';
import { useErrorText } from '../hooks/useErrorText';
import { useIsPremium } from '../hooks/useIsPremium';
import { useOfflineLanguages } from '../hooks/useOfflineLanguages';
import { Banner, Button } from './common';

// A retry rarely resolves these errors, and the phrasebook needs neither a connection nor a model.
const PHRASEBOOK_ERROR_CODES = [
  'pack_required',
  'pack_locked',
  'language_unavailable',
];

/** Explains why a text `request` failed, and offers each next step. `onRetry` receives the request to submit. */
export function TranslationErrorBanner({ error, request, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, message } = useErrorText(error);
  const isPremium = useIsPremium();
  const offlineLanguages = useOfflineLanguages();
  const hasPack =
    offlineLanguages.includes(request.source) &&
    offlineLanguages.includes(request.target);
  return (
    <Banner title={title} message={message}>
      <Action
        icon={RotateCcw}
        label={t('common.retry')}
        onPress={() => onRetry({ ...request, forceOffline: false })}
      />
      {isPremium && hasPack && !request.forceOffline && (
        <Action
          icon={CloudOff}
          label={t('translation.useOfflinePack')}
          onPress={() => onRetry({ ...request, forceOffline: true })}
        />
      )}
      {['pack_required', 'pack_damaged'].includes(error.code) && (
        <Action
          icon={CloudDownload}
          label={t('translation.openPacks')}
          onPress={() => navigation.navigate('Packs')}
        />
      )}
      {error.code === 'pack_locked' && !isPremium && (
        <Action
          icon={Sparkles}
          label={t('common.upgrade')}
          onPress={() => navigation.navigate('Paywall', { reason: 'packs' })}
        />
      )}
      {PHRASEBOOK_ERROR_CODES.includes(error.code) && (
        <Action
          icon={DESTINATION_ICONS.Phrases}
          label={t('translation.openPhrases')}
          onPress={() => navigation.navigate('Phrases')}
        />
      )}
    </Banner>
  );
}

function Action(props) {
  return <Button variant="secondary" isCompact {...props} />;
}
