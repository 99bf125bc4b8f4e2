import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Header,
  IconBadge,
  Screen,
  Text,
} from '../../components/common';
import { LanguagePairBar } from '../../components/LanguagePairBar';
import { useIsOnline } from '../../hooks/useDeviceStatus';
import { useIsPremium } from '../../hooks/useIsPremium';
import { spacing } from '../../theme/tokens';
import { Greeting } from './Greeting';
import { TextTile } from './TextTile';
import { LinkTile, ModeTile, ToolTile } from './Tiles';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <Header
          title={t('common.appName')}
          leading={<IconBadge icon={Languages} tone="filled" size={34} />}
        >
          {!isPremium && (
            <Button
              variant="tinted"
              isCompact
              icon={Sparkles}
              label={t('common.upgrade')}
              onPress={() =>
                navigation.navigate('Paywall', { reason: 'upgrade' })
              }
            />
          )}
        </Header>
      }
    >
      <Greeting />
      <LanguagePairBar />
      {!isOnline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title={t('home.offline.title')}
          message={t('home.offline.message')}
        />
      )}
      <TextTile />
      <View style={styles.grid}>
        <ModeTile route="Voice" />
        <ModeTile route="Camera" />
        <ModeTile route="Conversation" premiumFeature="conversation" />
        <ModeTile route="Photo" />
      </View>
      <Text role="heading" variant="heading">
        {t('home.travelTools')}
      </Text>
      <View style={styles.grid}>
        <ToolTile route="Currency" />
        <ToolTile route="Tip" />
        <ToolTile route="Units" />
        <ToolTile route="Phrases" />
      </View>
      <View style={styles.grid}>
        <LinkTile route="Packs" hasPremiumMark={!isPremium} />
        <LinkTile route="History" />
        <LinkTile route="Settings" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
