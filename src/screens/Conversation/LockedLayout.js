import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, EmptyState } from '../../components/common';
import { spacing } from '../../theme/tokens';
import { ChatTranscript } from './ChatTranscript';

/** Without Premium there are no new turns, but the earlier ones can be read, replayed and saved. */
export function LockedLayout({ conversation, toolbar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('conversation.locked.title');
  const upgradeButton = (
    <Button
      icon={Sparkles}
      label={t('common.upgrade')}
      onPress={() => navigation.navigate('Paywall', { reason: 'conversation' })}
    />
  );
  return (
    <>
      {toolbar}
      {conversation.turns.length === 0 ? (
        <EmptyState
          icon={Lock}
          title={title}
          message={t('conversation.locked.message')}
        >
          {upgradeButton}
        </EmptyState>
      ) : (
        <>
          <ChatTranscript
            turns={conversation.turns}
            onRetry={conversation.retryTurn}
          />
          <View style={styles.footer}>
            <Banner
              tone="primary"
              icon={Lock}
              title={title}
              message={t('conversation.locked.messageWithTurns')}
            />
            {upgradeButton}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg },
});
