import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Group,
  Header,
  IconBadge,
  ListRow,
  Screen,
  Text,
} from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { radii, spacing } from '../../theme/tokens';
import { Statements } from './Statements';

/** The About page. With the route parameter `section`, `privacy` or `terms`, it shows that text alone. */
export function AboutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const section = route.params?.section;

  if (section) {
    return (
      <Screen
        header={<Header title={t(`about.${section}.title`)} dismissal="back" />}
      >
        <Statements section={section} />
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={t('about.title')} dismissal="back" />}>
      <View style={styles.identity}>
        <IconBadge
          icon={Languages}
          tone="filled"
          size={64}
          style={styles.logo}
        />
        <Text variant="display">{t('common.appName')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('about.version', { version: device.getAppVersion() })}
        </Text>
      </View>
      <Statements section="privacy" title={t('about.privacy.title')} />
      <Statements section="credits" title={t('about.credits.title')} />
      <Group>
        <ListRow
          hasChevron
          label={t('about.terms.title')}
          title={t('about.terms.title')}
          leading={<IconBadge icon={FileText} />}
          onPress={() => navigation.push('About', { section: 'terms' })}
        />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  logo: { marginBottom: spacing.sm, borderRadius: radii.card },
});
