import Copy from 'lucide-react-native/icons/copy';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Group,
  Header,
  IconBadge,
  IconButton,
  ListRow,
  Screen,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useHistoryDeletion } from '../../hooks/useHistoryDeletion';
import { useSetting } from '../../hooks/useSetting';
import { useTextActions } from '../../hooks/useTextActions';
import { APP_LANGUAGES, APPEARANCES } from '../../services/settings';
import { spacing } from '../../theme/tokens';
import { ChoiceRow } from './ChoiceRow';
import { NotificationsRow } from './NotificationsRow';
import { SpeechRateRow } from './SpeechRateRow';
import { SubscriptionCard } from './SubscriptionCard';
import { SwitchRow } from './SwitchRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { installId, device } = useServices();
  const { copyText } = useTextActions();
  const { clearHistory } = useHistoryDeletion();
  const [autoSpeak, setAutoSpeak] = useSetting('autoSpeak');

  return (
    <Screen header={<Header title={t('destinations.Settings')} />}>
      <SubscriptionCard />
      <Group title={t('settings.sections.speech')}>
        <SpeechRateRow />
        <SwitchRow
          icon={Volume2}
          title={t('settings.autoSpeak')}
          subtitle={t('settings.autoSpeakHint')}
          value={autoSpeak}
          onValueChange={setAutoSpeak}
        />
      </Group>
      <Group title={t('settings.sections.app')}>
        <ChoiceRow name="appearance" icon={SunMoon} options={APPEARANCES} />
        <ChoiceRow name="appLanguage" icon={Globe} options={APP_LANGUAGES} />
        <NotificationsRow />
      </Group>
      <Group title={t('settings.sections.privacy')}>
        <ListRow
          title={t('settings.installId')}
          subtitle={installId}
          leading={<IconBadge icon={FingerprintPattern} />}
          trailing={
            <IconButton
              icon={Copy}
              label={t('settings.copyInstallId')}
              onPress={() => copyText(installId)}
              style={styles.copyButton}
            />
          }
        />
        <ListRow
          label={t('settings.clearHistory')}
          title={t('settings.clearHistory')}
          titleColor="error"
          leading={<IconBadge icon={Trash2} tone="error" />}
          onPress={clearHistory}
        />
      </Group>
      <Group>
        <ListRow
          hasChevron
          label={t('about.title')}
          title={t('about.title')}
          subtitle={t('about.version', { version: device.getAppVersion() })}
          leading={<IconBadge icon={Info} />}
          onPress={() => navigation.navigate('About')}
        />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  copyButton: { marginHorizontal: -spacing.md },
});
