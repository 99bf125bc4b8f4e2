import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/common';
import { useIsShort } from '../../hooks/useIsShort';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme/tokens';
import { ChatTranscript } from './ChatTranscript';
import { GuestNotice, OwnerNotice } from './Notices';
import { InputButton, InputCaption, LanguageButton } from './SpeakerControls';

/** For two people who look at the phone from the same side. */
export function ChatLayout({ conversation, toolbar, onType }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isShort = useIsShort();
  const { turns, speechInput, retryTurn } = conversation;
  return (
    <>
      {toolbar}
      {turns.length === 0 ? (
        <EmptyState
          icon={MessagesSquare}
          title={t('conversation.empty.title')}
          message={t('conversation.empty.message')}
        />
      ) : (
        <ChatTranscript
          turns={turns}
          isReplayDisabled={speechInput.isActive}
          onRetry={retryTurn}
        />
      )}
      <View style={styles.footer}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.notices}
        >
          <OwnerNotice conversation={conversation} onType={onType} />
          <GuestNotice conversation={conversation} onType={onType} />
        </ScrollView>
        <View style={styles.speakers}>
          {['B', 'A'].map(speaker => (
            <View key={speaker} style={styles.speaker}>
              {!isShort && (
                <InputCaption
                  conversation={conversation}
                  speaker={speaker}
                  style={styles.caption}
                />
              )}
              <InputButton
                conversation={conversation}
                speaker={speaker}
                onType={onType}
              />
              <LanguageButton conversation={conversation} speaker={speaker} />
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    notices: { gap: spacing.sm },
    footer: {
      flexShrink: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      borderTopColor: colors.border,
      borderTopWidth: 1,
    },
    speakers: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    speaker: { flex: 1, alignItems: 'center', gap: spacing.lg },
    caption: { textAlign: 'center' },
  });
