import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// Metro's inline requires evaluate this module, and so the library, when a transcript first renders.
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';

import { Text } from '../../components/common';
import { LANGUAGES_BY_CODE } from '../../constants/languages';
import { spacing } from '../../theme/tokens';
import { OwnerTurnNotice } from './Notices';
import { TurnBubble } from './TurnBubble';

disableMaintenanceNotice();

const OWNER = { _id: 'A' };
const renderNothing = () => null;

/** Both sides of `turns` as a chat, with the turns of speaker A on the right. */
export function ChatTranscript({
  turns,
  isReplayDisabled,
  onRetry,
  startsAtFirstTurn = false,
}) {
  const messages = turns.map(turn => ({
    _id: turn.id,
    text: turn.sourceText,
    user: { _id: turn.speaker },
    turn,
  }));
  return (
    <GiftedChat
      messages={startsAtFirstTurn ? messages : messages.reverse()}
      isInverted={!startsAtFirstTurn}
      user={OWNER}
      renderMessage={({ currentMessage }) => (
        <ChatMessage
          turn={currentMessage.turn}
          isReplayDisabled={isReplayDisabled}
          onRetry={onRetry}
        />
      )}
      renderInputToolbar={renderNothing}
      renderFooter={renderNothing}
      isDayAnimationEnabled={false}
      listProps={{ contentContainerStyle: styles.list }}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{ enabled: false }}
    />
  );
}

function ChatMessage({ turn, isReplayDisabled, onRetry }) {
  const { t } = useTranslation();
  const isOutgoing = turn.speaker === 'A';
  // A saved turn has no `status`.
  const isUntranslated =
    !turn.translatedText && (turn.status ?? 'failed') === 'failed';
  const details = [
    LANGUAGES_BY_CODE[turn.sourceLang].nativeName,
    turn.at && dayjs(turn.at).format('HH:mm'),
    isUntranslated && t('conversation.notTranslated'),
  ];
  return (
    <View style={styles.message}>
      <Text
        variant="badge"
        color="textSecondary"
        style={[styles.details, isOutgoing && styles.outgoingDetails]}
      >
        {details.filter(Boolean).join(' · ')}
      </Text>
      <TurnBubble
        turn={turn}
        translationVariant={isUntranslated ? null : 'heading'}
        isOutgoing={isOutgoing}
        isTinted={isOutgoing}
        isReplayDisabled={isReplayDisabled}
      />
      <OwnerTurnNotice turn={turn} onRetry={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 6 },
  message: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  details: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm },
  outgoingDetails: { alignSelf: 'flex-end' },
});
